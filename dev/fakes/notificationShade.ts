import type {
  NotificationChannel,
  NotificationRequest,
  Spec,
} from '../../src/native/NativeTextwardSms';
import {TASK_NAMES} from '../../src/native/taskNames';
import type {FakeContext} from './context';
import type {Device} from './device';
import type {Launcher} from './launcher';
import type {Sender} from './sender';
import type {TaskRunner} from './taskRunner';

interface PostedNotification extends NotificationRequest {
  postedAt: number;
}

/** The sender-only notification for a delivery that JavaScript has not acknowledged. */
interface FallbackNotification {
  deliveryId: string;
  address: string | null;
  postedAt: number;
}

export interface ShadeSnapshot {
  notifications: PostedNotification[];
  fallbacks: FallbackNotification[];
}

export type NotificationShade = ReturnType<typeof createNotificationShade>;

interface Dependencies {
  device: Device;
  runner: TaskRunner;
  sender: Sender;
  launcher: Launcher;
}

type ShadeMethods = Pick<
  Spec,
  | 'postNotification'
  | 'cancelNotification'
  | 'cancelAllNotifications'
  | 'showToast'
>;

export function createNotificationShade(
  {clock, notifyChange}: FakeContext,
  {device, runner, sender, launcher}: Dependencies,
  snapshot: ShadeSnapshot = {notifications: [], fallbacks: []},
) {
  let {notifications, fallbacks} = snapshot;
  let alertCount = 0;
  const toasts: string[] = [];

  function findNotification(threadId: string, channel: NotificationChannel) {
    return notifications.find(
      posted => posted.threadId === threadId && posted.channel === channel,
    );
  }

  function dismissNotification({
    threadId,
    channel,
  }: Pick<NotificationRequest, 'threadId' | 'channel'>): void {
    const dismissed = findNotification(threadId, channel);
    notifications = notifications.filter(posted => posted !== dismissed);
    notifyChange();
  }

  function markThreadRead({threadId}: NotificationRequest): Promise<void> {
    return runner.runTask(TASK_NAMES.markThreadRead, {threadId});
  }

  const methods: ShadeMethods = {
    async postNotification(request) {
      if (request.lines.length === 0) {
        throw new Error('request.lines must not be empty');
      }
      const visible = findNotification(request.threadId, request.channel);
      if (
        !device.getState().areNotificationsEnabled ||
        (request.isUpdateOnly && !visible)
      ) {
        return;
      }
      notifications = [
        {...request, postedAt: clock.now()},
        ...notifications.filter(posted => posted !== visible),
      ];
      alertCount += request.isUpdateOnly ? 0 : 1;
      notifyChange();
    },
    cancelNotification: async (threadId, channel) =>
      dismissNotification({threadId, channel}),
    async cancelAllNotifications() {
      notifications = [];
      fallbacks = [];
      notifyChange();
    },
    async showToast(text) {
      toasts.push(text);
      notifyChange();
    },
  };

  return {
    methods,
    /** Returns the visible notifications, newest first. */
    getNotifications: () => notifications,
    getFallbacks: () => fallbacks,
    /** Counts the posts of the app that made a sound. */
    getAlertCount: () => alertCount,
    /** Returns every system toast so far, oldest first. */
    getToasts: () => [...toasts],
    postFallback(deliveryId: string, address: string | null): void {
      if (device.getState().areNotificationsEnabled) {
        fallbacks = [
          {deliveryId, address, postedAt: clock.now()},
          ...fallbacks,
        ];
        notifyChange();
      }
    },
    dismissFallback(deliveryId: string): void {
      fallbacks = fallbacks.filter(posted => posted.deliveryId !== deliveryId);
      notifyChange();
    },
    dismissNotification,
    tapNotification(notification: NotificationRequest): void {
      const {threadId, messageId} = notification;
      dismissNotification(notification);
      launcher.launchApp({threadId, messageId});
    },
    async pressCopy({copyLabel, messageId}: NotificationRequest) {
      if (copyLabel === null) {
        throw new Error('The notification has no Copy action');
      }
      await runner.runTask(TASK_NAMES.copyCode, {messageId});
    },
    pressMarkRead: markThreadRead,
    async sendReply(notification: NotificationRequest, body: string) {
      if (notification.reply === null) {
        throw new Error('The notification has no Reply action');
      }
      const {address, subscriptionId} = notification.reply;
      await sender.methods.sendMessage({address, body, subscriptionId});
      await markThreadRead(notification);
    },
    getSnapshot: (): ShadeSnapshot => ({notifications, fallbacks}),
  };
}
