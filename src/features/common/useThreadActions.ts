import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {InboxTab} from '../../domain/thread';
import type {MenuAction} from '../../shared/components/ActionMenu';
import {useServices} from './ServicesContext';
import {THREAD_ACTION_ICONS, type ThreadAction} from './threadActions';
import {useArchiveThreads} from './useArchiveThreads';
import {useDeleteThreads} from './useDeleteThreads';
import {useRunAction} from './useRunAction';

/** `runThreadAction` is stable between renders. The caller must render `deletionDialog`. */
export function useThreadActions(tab: InboxTab) {
  const {t} = useTranslation();
  const {threads} = useServices();
  const runAction = useRunAction();
  const archiveThreads = useArchiveThreads();
  const {deleteThreads, deletionDialog} = useDeleteThreads(tab);

  const runThreadAction = useCallback(
    (action: ThreadAction, threadIds: string[], onComplete?: () => void) => {
      function runUpdate(update: () => Promise<void>): void {
        runAction(action, async () => {
          await update();
          onComplete?.();
        });
      }
      const handlers: Record<ThreadAction, () => void> = {
        pin: () => runUpdate(() => threads.setPinned(threadIds, true)),
        unpin: () => runUpdate(() => threads.setPinned(threadIds, false)),
        mute: () => runUpdate(() => threads.setMuted(threadIds, true)),
        unmute: () => runUpdate(() => threads.setMuted(threadIds, false)),
        markRead: () => runUpdate(() => threads.markRead(threadIds)),
        markUnread: () => runUpdate(() => threads.markUnread(threadIds)),
        archive: () => archiveThreads(threadIds, true, onComplete),
        unarchive: () => archiveThreads(threadIds, false, onComplete),
        delete: () => deleteThreads(threadIds, onComplete),
      };
      handlers[action]();
    },
    [archiveThreads, deleteThreads, runAction, threads],
  );

  function createMenuAction(
    action: ThreadAction,
    threadIds: string[],
    onComplete?: () => void,
  ): MenuAction {
    return {
      label: t(`common.threadAction.${action}`),
      icon: THREAD_ACTION_ICONS[action],
      isDanger: action === 'delete',
      onPress: () => runThreadAction(action, threadIds, onComplete),
    };
  }

  return {runThreadAction, createMenuAction, deletionDialog};
}
