import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {MessageSelection} from '../../database/deletionRepository';
import {UNDO_DURATION_MS} from '../../services/messaging/createDeletionService';
import {showToast} from '../../shared/components/showToast';
import {useServices} from './ServicesContext';
import {useRunAction} from './useRunAction';

/** Returns a function that deletes `selection` and shows `toastText` with Undo. */
export function useDeleteWithUndo() {
  const {t} = useTranslation();
  const {deletion} = useServices();
  const runAction = useRunAction();
  return useCallback(
    async (selection: MessageSelection, toastText: string): Promise<void> => {
      await deletion.deleteMessages(selection);
      showToast({
        text: toastText,
        durationMs: UNDO_DURATION_MS,
        action: {
          label: t('common.undo'),
          onPress: () =>
            runAction('undoDeletion', () => deletion.undoDeletion(selection)),
        },
      });
    },
    [deletion, runAction, t],
  );
}
