import {markThreadsRead} from '../../database/readStateRepository';
import {
  countThreads,
  getThread,
  listThreads,
  setThreadFlag,
  type ThreadCursor,
} from '../../database/threadRepository';
import type {InboxTab, ThreadFolder} from '../../domain/thread';
import type {NotificationService} from '../notifications/createNotificationService';
import type {ServiceContext} from '../serviceContext';
import type {StoreWriter} from '../sync/createStoreWriter';

export type ThreadService = ReturnType<typeof createThreadService>;

export function createThreadService(
  {database, work}: ServiceContext,
  notifications: NotificationService,
  storeWriter: StoreWriter,
) {
  return {
    listThreads: (
      folder: ThreadFolder,
      tab: InboxTab,
      cursor: ThreadCursor | null,
    ) => listThreads(database, folder, tab, cursor),

    countThreads: (folder: ThreadFolder) => countThreads(database, folder),

    getThread: (threadId: string) => getThread(database, threadId),

    setArchived: (threadIds: string[], isArchived: boolean) =>
      setThreadFlag(database, threadIds, 'archived', isArchived),

    /** Also cancels the threads' notifications. */
    async markRead(threadIds: string[]): Promise<void> {
      await markThreadsRead(database, threadIds);
      await notifications.cancelThreadNotifications(threadIds);
      await work.run('flushWrites', storeWriter.flushWrites);
    },
  };
}
