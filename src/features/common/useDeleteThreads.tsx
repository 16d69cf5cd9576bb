import Trash from 'lucide-react-native/icons/trash';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {InboxTab} from '../../domain/thread';
import {
  UNDO_DURATION_MS,
  type ThreadSelection,
} from '../../services/messaging/createDeletionService';
import {requireRole} from '../../services/messaging/requireRole';
import {Dialog} from '../../shared/components/Dialog';
import {showToast} from '../../shared/components/showToast';
import {useServices} from './ServicesContext';
import {useRunAction} from './useRunAction';

interface DeletionRequest {
  selection: ThreadSelection;
  onComplete?: () => void;
}

/**
 * `deleteThreads` deletes threads and offers Undo. When they hold messages that `tab`
 * does not list, it first asks through `deletionDialog`, which the caller must render.
 */
export function useDeleteThreads(tab: InboxTab = 'all') {
  const {t} = useTranslation();
  const {deletion, device} = useServices();
  const runAction = useRunAction();
  const [pendingRequest, setPendingRequest] = useState<DeletionRequest>();

  const deleteSelection = useCallback(
    async ({selection, onComplete}: DeletionRequest) => {
      await deletion.deleteMessages(selection);
      showToast({
        text: t('common.threads.deleted', {count: selection.threadIds.length}),
        durationMs: UNDO_DURATION_MS,
        action: {
          label: t('common.undo'),
          onPress: () =>
            runAction('undoDeletion', () => deletion.undoDeletion(selection)),
        },
      });
      onComplete?.();
    },
    [deletion, runAction, t],
  );

  const deleteThreads = useCallback(
    (threadIds: string[], onComplete?: () => void) =>
      runAction('deleteThreads', async () => {
        const selection = await deletion.selectThreads(threadIds, tab);
        if (selection.exceedsTab) {
          await requireRole(device);
          setPendingRequest({selection, onComplete});
        } else {
          await deleteSelection({selection, onComplete});
        }
      }),
    [deleteSelection, deletion, device, runAction, tab],
  );

  const deletionDialog = pendingRequest && (
    <Dialog
      isVisible
      icon={Trash}
      tone="suspicious"
      title={t('common.threads.confirmDeleteTitle', {
        count: pendingRequest.selection.threadIds.length,
      })}
      message={t('common.threads.confirmDeleteMessage', {
        count: pendingRequest.selection.messageIds.length,
      })}
      confirmLabel={t('common.delete')}
      onCancel={() => setPendingRequest(undefined)}
      onConfirm={() => {
        setPendingRequest(undefined);
        runAction('deleteThreads', () => deleteSelection(pendingRequest));
      }}
    />
  );

  return {deleteThreads, deletionDialog};
}
