import {format} from 'date-fns/format';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useSimulator} from '../SimulatorContext';
import {usePhoneTime} from '../usePhoneTime';

export function SystemBars({onOpenPanel}: {onOpenPanel: () => void}) {
  const {phone} = useSimulator();
  const time = usePhoneTime();

  return (
    <>
      <div className="status-bar">
        {format(time, 'h:mm')}
        {phone.shade.getNotifications().length > 0 && (
          <MessageSquareText size={14} />
        )}
        <span className="status-bar-spacer" />
        <button aria-label="Open phone controls" onClick={onOpenPanel}>
          <SlidersHorizontal size={15} />
        </button>
        {phone.isOnline() ? <Wifi size={16} /> : <WifiOff size={16} />}
        <BatteryFull size={18} />
      </div>
      <div className="gesture-bar" />
    </>
  );
}
