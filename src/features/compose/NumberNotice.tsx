import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {IconText} from '../../shared/components/IconText';
import {useDeviceState} from '../common/useDeviceState';
import {getNumberNotice} from './getNumberNotice';

export function NumberNotice({address}: {address: string}) {
  const regionCode = useDeviceState(state => state.regionCode);
  const notice = getNumberNotice(address, regionCode);
  return (
    notice && (
      <IconText
        icon={notice.isWarning ? TriangleAlert : Info}
        tone={notice.isWarning ? 'review' : 'neutral'}
        text={notice.text}
      />
    )
  );
}
