import Trash from 'lucide-react-native/icons/trash';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {InboxTab} from '../../domain/thread';
import type {ThreadSelection} from '../../services/messaging/createDeletionService';
import {requireRole} from '../../services/messaging/requireRole';
import {Dialog} from '../../shared/components/Dialog';
import {useServices} from './ServicesContext';
import {useDeleteWithUndo} from './useDeleteWithUndo';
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
  const deleteWithUndo = useDeleteWithUndo();
  const [pendingRequest, setPendingRequest] = useState<DeletionRequest>();

  const deleteSelection = useCallback(
    async ({selection, onComplete}: DeletionRequest) => {
      await deleteWithUndo(
        selection,
        t('common.threads.deleted', {count: selection.threadIds.length}),
      );
      onComplete?.();
    },
    [deleteWithUndo, t],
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
