import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../shared/components/Dialog';
import {ListRow} from '../../shared/components/ListRow';
import {useServices} from '../common/ServicesContext';
import {useRunAction} from '../common/useRunAction';
import {useSettings} from '../common/useSettings';

/** Switching on asks first, because these deletions have no Undo. */
export function DeleteCodesRow() {
  const {t} = useTranslation();
  const {codeCleanup} = useServices();
  const runAction = useRunAction();
  const isOn = useSettings(settings => settings.deleteCodesSince !== null);
  const [isConfirming, setIsConfirming] = useState(false);

  function setEnabled(isEnabled: boolean) {
    setIsConfirming(false);
    runAction('setCodeCleanup', () => codeCleanup.setEnabled(isEnabled));
  }

  return (
    <>
      <ListRow
        icon={Timer}
        title={t('settings.deleteCodes.title')}
        detail={t(`settings.deleteCodes.${isOn ? 'detailOn' : 'detailOff'}`)}
        toggle={{
          value: isOn,
          onValueChange: value =>
            value ? setIsConfirming(true) : setEnabled(false),
        }}
      />
      <Dialog
        isVisible={isConfirming}
        icon={Timer}
        title={t('settings.deleteCodes.confirmTitle')}
        message={t('settings.deleteCodes.confirmMessage')}
        confirmLabel={t('settings.deleteCodes.confirm')}
        onConfirm={() => setEnabled(true)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
