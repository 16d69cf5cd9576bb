import {getMessage, listUnreadMessages} from '../../database/messageRepository';
import {listUnreadThreadIds} from '../../database/readStateRepository';
import {getThread} from '../../database/threadRepository';
import type {Message} from '../../domain/message';
import type {NotificationChannel} from '../../native/NativeTextwardSms';
import type {ServiceContext} from '../serviceContext';
import type {Settings} from '../settings/settingsSchema';
import {buildNotificationRequest, getChannel} from './buildNotificationRequest';

export type NotificationService = ReturnType<typeof createNotificationService>;

const CHANNELS = ['codes', 'messages', 'warnings'] as const;
const MAX_LINE_COUNT = 6;
/** A verdict on an older unread message changes no notification. */
const MAX_UPDATED_MESSAGE_COUNT = 50;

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

  /** With `updatedChannel`, silently replaces the notification that is visible on that channel. */
  async function postNotification(
    {id, threadId}: Message,
    updatedChannel: NotificationChannel | null,
  ): Promise<void> {
    const thread = await getThread(database, threadId);
    if (!thread || thread.isMuted || thread.isBlocked) {
      return;
    }
    const unreadMessages = await listUnreadMessages(
      database,
      threadId,
      MAX_LINE_COUNT,
    );
    // Read last: a message that has been read or deleted meanwhile must not be shown.
    const message = await getMessage(database, id);
    if (!message || message.read || isOnScreen(threadId)) {
      return;
    }
    const request = buildNotificationRequest({
      thread,
      message,
      unreadMessages,
      content: settings.store.getState().notificationContent,
      regionCode: device.store.getState().regionCode,
      isUpdateOnly: updatedChannel !== null,
    });
    await sms.postNotification({
      ...request,
      channel: updatedChannel ?? request.channel,
    });
  }

  async function cancelThreadNotifications(threadIds: string[]): Promise<void> {
    await Promise.all(
      threadIds.flatMap(threadId =>
        CHANNELS.map(channel => sms.cancelNotification(threadId, channel)),
      ),
    );
  }

  return {
    cancelThreadNotifications,

    /** Also cancels the visible notifications, which may show what `content` hides. */
    async setContent(content: Settings['notificationContent']): Promise<void> {
      await settings.update({notificationContent: content});
      if (content !== 'textAndCodes') {
        await cancelThreadNotifications(
          await listUnreadThreadIds(database, 'all'),
        );
      }
    },

    /** Messages of the visible thread are not announced while the app is in the foreground. */
    setVisibleThread(threadId: string | null): void {
      visibleThreadId = threadId;
    },

    announceMessage: (message: Message) => postNotification(message, null),

    /** Shows the new verdict of a message that was announced as `previous`. Alerts only when it became suspicious. */
    async updateMessage(previous: Message): Promise<void> {
      const channel = getChannel(previous);
      const unreadMessages = await listUnreadMessages(
        database,
        previous.threadId,
        MAX_UPDATED_MESSAGE_COUNT,
      );
      const message = unreadMessages.find(({id}) => id === previous.id);
      if (!message) {
        return;
      }
      if (
        message.displayedCategory === 'suspicious' &&
        previous.displayedCategory !== 'suspicious'
      ) {
        const remaining = unreadMessages.find(
          unread => getChannel(unread) === channel,
        );
        await (remaining
          ? postNotification(remaining, channel)
          : sms.cancelNotification(message.threadId, channel));
        return postNotification(message, null);
      }
      // A notification shows the newest message of its channel, and Copy must keep the newest code.
      const shownMessage = unreadMessages.find(
        unread => unread === message || getChannel(unread) === channel,
      );
      if (shownMessage === message) {
        await postNotification(message, channel);
      }
    },
  };
}
