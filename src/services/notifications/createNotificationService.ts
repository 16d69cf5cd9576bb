import {listUnreadMessages} from '../../database/messageRepository';
import {getThread} from '../../database/threadRepository';
import type {Message} from '../../domain/message';
import type {ServiceContext} from '../serviceContext';
import {buildNotification} from './buildNotification';

export type NotificationService = ReturnType<typeof createNotificationService>;

const CHANNELS = ['codes', 'messages', 'warnings'] as const;
const MAX_LINE_COUNT = 6;

export function createNotificationService({
  database,
  device,
  lifecycle,
  settings,
  sms,
}: ServiceContext) {
  let visibleThreadId: string | null = null;

  function isOnScreen(threadId: string): boolean {
    return threadId === visibleThreadId && lifecycle.isForeground();
  }

  return {
    /** Messages of the visible thread are not announced while the app is in the foreground. */
    setVisibleThread(threadId: string | null): void {
      visibleThreadId = threadId;
    },

    async announceMessage(message: Message): Promise<void> {
      const thread = await getThread(database, message.threadId);
      if (!thread || thread.isMuted || thread.isBlocked) {
        return;
      }
      if (message.read || isOnScreen(thread.id)) {
        return;
      }
      await sms.postNotification(
        buildNotification({
          thread,
          message,
          unreadMessages: await listUnreadMessages(
            database,
            thread.id,
            MAX_LINE_COUNT,
          ),
          content: settings.store.getState().notificationContent,
          regionCode: device.store.getState().regionCode,
          isUpdateOnly: false,
        }),
      );
    },

    async cancelThreadNotifications(threadIds: string[]): Promise<void> {
      await Promise.all(
        threadIds.flatMap(threadId =>
          CHANNELS.map(channel => sms.cancelNotification(threadId, channel)),
        ),
      );
    },
  };
}
