import {useTranslation} from 'react-i18next';
import {Modal} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../common/ServicesContext';
import {FaultScreen} from './FaultScreen';

/** Reports a fault that appears after start-up. The screens stay mounted, so typed text survives. */
export function StorageFaultModal() {
  const {t} = useTranslation();
  const {startup, storageMonitor} = useServices();
  const {fault, isDismissed} = useStore(storageMonitor.store);
  if (fault === null || isDismissed) {
    return null;
  }
  return (
    <Modal
      aria-label={t(`startup.fault.${fault}.title`)}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={storageMonitor.dismissFault}>
      <FaultScreen
        fault={fault}
        onRetry={startup.resumeWork}
        onDismiss={storageMonitor.dismissFault}
      />
    </Modal>
  );
}
