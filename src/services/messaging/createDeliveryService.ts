import {listMessagesReceivedAt} from '../../database/messageRepository';
import {getThread, setThreadFlag} from '../../database/threadRepository';
import type {Message} from '../../domain/message';
import type {Delivery} from '../../native/NativeTextwardSms';
import {refreshBlockedNumbers} from '../blocking/refreshBlockedNumbers';
import type {CloudService} from '../cloud/createCloudService';
import {createCoalescedTask} from '../concurrency/createCoalescedTask';
import type {ContactService} from '../contacts/createContactService';
import {canUseSystemStore} from '../device/createDeviceService';
import type {NotificationService} from '../notifications/createNotificationService';
import type {ServiceContext} from '../serviceContext';
import type {Ingestion} from '../sync/createIngestion';
import {getStorableBody} from '../sync/matchMessages';

export type DeliveryService = ReturnType<typeof createDeliveryService>;

interface DeliveryDependencies {
  cloud: CloudService;
  contacts: ContactService;
  ingestion: Ingestion;
  notifications: NotificationService;
}

function isUnstored(delivery: Delivery): boolean {
  return delivery.systemId === null;
}

function isDeliveredBy(delivery: Delivery, message: Message): boolean {
  return delivery.systemId === null
    ? message.address === (delivery.address ?? '') &&
        message.body === getStorableBody(delivery.body)
    : message.systemId === delivery.systemId;
}

/** Turns the native delivery journal into classified, announced messages. Needs no UI. */
export function createDeliveryService(
  context: ServiceContext,
  {cloud, contacts, ingestion, notifications}: DeliveryDependencies,
) {
  const {database, device, settings, sms, work} = context;

  async function ingestDelivery(delivery: Delivery, journal: Delivery[]) {
    if (isUnstored(delivery)) {
      await ingestion.ingestUnstored(
        delivery.date,
        journal.filter(
          entry => isUnstored(entry) && entry.date === delivery.date,
        ),
      );
    } else {
      await ingestion.ingestDate(delivery.table, delivery.date);
    }
  }

  /** Ingestion unarchives by date, which misses a text dated before the thread's newest, as after a clock change. */
  async function unarchiveThread(threadId: string): Promise<void> {
    const thread = await getThread(database, threadId);
    if (thread?.archived) {
      await setThreadFlag(database, [threadId], 'archived', false);
    }
  }

  /** Acknowledges last, so that a failure leaves the delivery to be retried and announced natively. */
  async function announceDelivery(delivery: Delivery, journal: Delivery[]) {
    await work.run('refreshSender', () =>
      contacts.refreshSender(delivery.address ?? ''),
    );
    await ingestDelivery(delivery, journal);
    const candidates = await listMessagesReceivedAt(
      database,
      delivery.table === 'mms',
      delivery.date,
    );
    // After a renumbering no id matches, and the date alone identifies the message.
    const message =
      candidates.find(candidate => isDeliveredBy(delivery, candidate)) ??
      candidates[candidates.length - 1];
    if (message) {
      await unarchiveThread(message.threadId);
      await notifications.announceMessage(message);
      await work.run('requestCloudCheck', () => cloud.requestCheck(message));
    }
    await sms.acknowledgeDeliveries([delivery.deliveryId]);
  }

  return {
    processDeliveries: createCoalescedTask(async () => {
      await settings.load();
      const canReadStore = canUseSystemStore(await device.refresh());
      const journal = await sms.recoverDeliveries();
      await work.run('refreshBlockedNumbers', () =>
        refreshBlockedNumbers(context),
      );
      for (const delivery of journal) {
        if (
          !delivery.isAcknowledged &&
          (canReadStore || isUnstored(delivery))
        ) {
          await work.run('announceDelivery', () =>
            announceDelivery(delivery, journal),
          );
        }
      }
    }),

    /** Resolves to whether the system store still refuses a received text. Such a text is kept in the database. */
    async retryUnstoredTexts(): Promise<boolean> {
      const unstored = (await sms.recoverDeliveries()).filter(isUnstored);
      for (const delivery of unstored) {
        await ingestDelivery(delivery, unstored);
      }
      return unstored.length > 0;
    },
  };
}
