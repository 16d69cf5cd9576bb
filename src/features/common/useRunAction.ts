import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {MessagingError} from '../../services/messaging/MessagingError';
import {showToast} from '../../shared/components/showToast';
import {useServices} from './ServicesContext';

/**
 * Returns a function that starts `action` for the user. A failure is logged under
 * the constant `operation` and shown as a toast. Follow-up steps belong in `action`.
 */
export function useRunAction() {
  const {t} = useTranslation();
  const {logger} = useServices();
  return useCallback(
    (operation: string, action: () => Promise<unknown>): void => {
      action().catch((error: unknown) => {
        logger.logError(operation, error);
        showToast({
          tone: 'suspicious',
          text:
            error instanceof MessagingError
              ? t(`common.messagingError.${error.code}`)
              : t('common.actionFailed'),
        });
      });
    },
    [logger, t],
  );
}
