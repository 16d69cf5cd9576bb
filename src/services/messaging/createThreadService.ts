import {
  listUnreadThreadIds,
  markThreadsRead,
  markThreadsUnread,
} from '../../database/readStateRepository';
import {
  countThreads,
  getThread,
  getThreads,
  listThreads,
  setThreadFlag,
  setThreadTrusted,
  type ThreadCursor,
} from '../../database/threadRepository';
import type {InboxTab, ThreadFolder} from '../../domain/thread';
import type {NotificationService} from '../notifications/createNotificationService';
import type {ServiceContext} from '../serviceContext';
import type {StoreWriter} from '../sync/createStoreWriter';

export function createThreadService(
  {database, work}: ServiceContext,
  notifications: NotificationService,
  storeWriter: StoreWriter,
) {
  /** Also cancels the threads' notifications. */
  async function markRead(threadIds: string[]): Promise<void> {
    await markThreadsRead(database, threadIds);
    await notifications.cancelThreadNotifications(threadIds);
    await work.run('flushWrites', storeWriter.flushWrites);
  }

  return {
    listThreads: (
      folder: ThreadFolder,
      tab: InboxTab,
      cursor: ThreadCursor | null,
    ) => listThreads(database, folder, tab, cursor),

    countThreads: (folder: ThreadFolder) => countThreads(database, folder),

    getThread: (threadId: string) => getThread(database, threadId),

    getThreads: (threadIds: string[]) => getThreads(database, threadIds),

    /** Archiving also cancels the threads' notifications. */
    async setArchived(threadIds: string[], isArchived: boolean): Promise<void> {
      await setThreadFlag(database, threadIds, 'archived', isArchived);
      if (isArchived) {
        work.start('cancelNotifications', () =>
          notifications.cancelThreadNotifications(threadIds),
        );
      }
    },

    setPinned: (threadIds: string[], isPinned: boolean) =>
      setThreadFlag(database, threadIds, 'isPinned', isPinned),

    setMuted: (threadIds: string[], isMuted: boolean) =>
      setThreadFlag(database, threadIds, 'isMuted', isMuted),

    /** A trusted sender's review messages are displayed as safe. Suspicious ones still warn. */
    setTrusted: (threadId: string, isTrusted: boolean) =>
      setThreadTrusted(database, threadId, isTrusted),

    markRead,

    /** Resolves to the number of threads in `tab` that were unread. */
    async markAllRead(tab: InboxTab): Promise<number> {
      const threadIds = await listUnreadThreadIds(database, tab);
      await markRead(threadIds);
      return threadIds.length;
    },

    async markUnread(threadIds: string[]): Promise<void> {
      await markThreadsUnread(database, threadIds);
      await work.run('flushWrites', storeWriter.flushWrites);
    },
  };
}
