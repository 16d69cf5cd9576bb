import {
  readThreadContents,
  setDeletionTime,
  type MessageSelection,
} from '../../database/deletionRepository';
import {listDrafts} from '../../database/draftRepository';
import {isImportComplete} from '../../database/importStateRepository';
import type {InboxTab} from '../../domain/thread';
import {TASK_NAMES} from '../../native/taskNames';
import type {NotificationService} from '../notifications/createNotificationService';
import type {ServiceContext} from '../serviceContext';
import type {StoreWriter} from '../sync/createStoreWriter';
import {MessagingError} from './MessagingError';
import {requireRole} from './requireRole';

export interface ThreadSelection extends MessageSelection {
  /** Whether the threads also hold messages that the tab does not list. */
  exceedsTab: boolean;
}

/** How long Undo is offered. */
export const UNDO_DURATION_MS = 6_000;

// The margin lets an Undo tapped at the last moment win.
const DELETION_DELAY_MS = UNDO_DURATION_MS + 2_000;

export function createDeletionService(
  {clock, database, device, sms, storeMutex, work}: ServiceContext,
  notifications: NotificationService,
  storeWriter: StoreWriter,
) {
  return {
    /**
     * Fixes the messages to delete, so that one which arrives afterwards is spared. Rejects
     * until the import is complete, because older messages would bring the threads back.
     */
    async selectThreads(
      threadIds: string[],
      tab: InboxTab,
    ): Promise<ThreadSelection> {
      if (!(await isImportComplete(database))) {
        // The import cannot finish without the role, so that refusal comes first.
        await requireRole(device);
        throw new MessagingError('importIncomplete');
      }
      const {messageIds, categories} = await readThreadContents(
        database,
        threadIds,
      );
      return {
        threadIds,
        messageIds,
        drafts: await listDrafts(database, threadIds),
        exceedsTab:
          tab !== 'all' && categories.some(category => category !== tab),
      };
    },

    /** Hides the messages now, and deletes them from the system store once Undo is no longer offered. */
    async deleteMessages(selection: MessageSelection): Promise<void> {
      await requireRole(device);
      const deleteAfter = clock.now() + DELETION_DELAY_MS;
      // Backs up the timer, which stops in the background. It precedes the write, in case the process dies.
      await work.run('scheduleDeletion', () =>
        sms.scheduleTask({
          taskName: TASK_NAMES.syncMessages,
          delayMs: DELETION_DELAY_MS,
          requiresNetwork: false,
        }),
      );
      await setDeletionTime(database, selection, deleteAfter);
      work.startAfter(
        DELETION_DELAY_MS,
        'flushWrites',
        storeWriter.flushWrites,
      );
      // Not awaited: a slow cancellation would delay the Undo offer beyond `deleteAfter`.
      work.start('cancelNotifications', () =>
        notifications.cancelThreadNotifications(selection.threadIds),
      );
    },

    undoDeletion: (selection: MessageSelection): Promise<void> =>
      storeMutex.runExclusive(() => setDeletionTime(database, selection, null)),
  };
}
