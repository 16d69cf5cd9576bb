import {useCallback} from 'react';
import {getStorageFault} from '../../database/storageFault';
import {MessagingError} from '../../services/messaging/MessagingError';
import {showToast} from '../../shared/components/showToast';
import {i18n} from '../../shared/i18n/i18n';
import {useServices} from './ServicesContext';

function describeError(error: unknown): string {
  if (error instanceof MessagingError) {
    return i18n.t(`common.messagingError.${error.code}`);
  }
  return getStorageFault(error) === 'diskFull'
    ? i18n.t('common.diskFull')
    : i18n.t('common.actionFailed');
}

/**
 * Returns a function that starts `action` for the user. A failure is logged under
 * the constant `operation` and shown as a toast. Follow-up steps belong in `action`.
 */
export function useRunAction() {
  const {logger} = useServices();
  return useCallback(
    (operation: string, action: () => Promise<unknown>): void => {
      action().catch((error: unknown) => {
        logger.logError(operation, error);
        showToast({tone: 'suspicious', text: describeError(error)});
      });
    },
    [logger],
  );
}
