import {
  getMessage,
  getThreadSubscriptionId,
  hasPendingSends,
} from '../../database/messageRepository';
import {normalizeAddress} from '../../domain/address/normalizeAddress';
import {validateRecipient} from '../../domain/address/validateRecipient';
import type {Message} from '../../domain/message';
import {MAX_BODY_LENGTH} from '../../domain/sms/countSegments';
import type {Unsubscribe} from '../../native/adapters';
import type {StoreKey} from '../../native/NativeTextwardSms';
import {canUseSystemStore} from '../device/createDeviceService';
import type {ServiceContext} from '../serviceContext';
import type {Ingestion} from '../sync/createIngestion';
import {MessagingError} from './MessagingError';
import {requireRole} from './requireRole';

export type SendService = ReturnType<typeof createSendService>;

interface OutgoingText {
  address: string;
  body: string;
  /** Defaults to the SIM that the thread last used. */
  subscriptionId?: number;
}

/** How long a send may go without a result before it is shown as failed. */
export const SEND_TIMEOUT_MS = 5 * 60_000;

export function createSendService(
  {database, device, sms, work}: ServiceContext,
  ingestion: Ingestion,
) {
  let cancelTimeoutCheck: Unsubscribe | null = null;

  function scheduleTimeoutCheck(): void {
    cancelTimeoutCheck?.();
    cancelTimeoutCheck = work.startAfter(
      SEND_TIMEOUT_MS,
      'failInterruptedSends',
      failInterruptedSends,
    );
  }

  /** A send without a result is never repeated automatically, because it may have left the phone. */
  async function failInterruptedSends(): Promise<void> {
    if (canUseSystemStore(await device.refresh())) {
      await sms.failInterruptedSends(SEND_TIMEOUT_MS);
      if (await hasPendingSends(database)) {
        scheduleTimeoutCheck();
      }
    }
  }

  /** Never rejects: the text is on its way, and an error would invite a second send. */
  function trackSend(date: number): Promise<void> {
    scheduleTimeoutCheck();
    return work.run('ingestSentMessage', () =>
      ingestion.ingestDate('sms', date),
    );
  }

  function getStoreKey(message: Message): StoreKey {
    if (message.systemId === null) {
      throw new Error(`Message ${message.id} has no systemId`);
    }
    const {systemId, timestamp, address} = message;
    return {id: systemId, date: timestamp, address};
  }

  return {
    failInterruptedSends,

    getThreadSubscriptionId: (threadId: string) =>
      getThreadSubscriptionId(database, threadId),

    /** Resolves to the thread id. A rejection means that nothing was sent, so the caller keeps the text. */
    async sendMessage(text: OutgoingText): Promise<string> {
      if (text.body.trim() === '') {
        throw new MessagingError('emptyBody');
      }
      if (text.body.length > MAX_BODY_LENGTH) {
        throw new MessagingError('bodyTooLong');
      }
      await requireRole(device);
      const {regionCode} = device.store.getState();
      const recipient = validateRecipient(text.address, regionCode);
      if (!recipient.isValid) {
        throw new MessagingError('invalidRecipient');
      }
      const threadId = normalizeAddress(recipient.address, regionCode);
      const key = await sms.sendMessage({
        address: recipient.address,
        body: text.body,
        subscriptionId:
          text.subscriptionId ??
          (await getThreadSubscriptionId(database, threadId)),
      });
      await trackSend(key.date);
      return threadId;
    },

    async retrySend(message: Message): Promise<void> {
      await requireRole(device);
      // After a renumbering, `message.systemId` names no row or another text.
      await ingestion.ingestDate('sms', message.timestamp);
      const current = await getMessage(database, message.id);
      if (current) {
        await sms.retrySend(getStoreKey(current));
        await trackSend(current.timestamp);
      }
    },

    async retryMmsDownload(message: Message): Promise<void> {
      await requireRole(device);
      await sms.retryMmsDownload(getStoreKey(message));
    },
  };
}
