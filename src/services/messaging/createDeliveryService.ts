import {listMessagesReceivedAt} from '../../database/messageRepository';
import {getThread, setThreadFlag} from '../../database/threadRepository';
import type {Delivery} from '../../native/NativeTextwardSms';
import {refreshBlockedNumbers} from '../blocking/refreshBlockedNumbers';
import type {CloudService} from '../cloud/createCloudService';
import {createCoalescedTask} from '../concurrency/createCoalescedTask';
import type {ContactService} from '../contacts/createContactService';
import {canUseSystemStore} from '../device/createDeviceService';
import type {NotificationService} from '../notifications/createNotificationService';
import type {ServiceContext} from '../serviceContext';
import type {Ingestion} from '../sync/createIngestion';
import {
  groupAnnouncements,
  type Announcement,
  type IngestedDelivery,
} from './groupAnnouncements';
import {groupBy} from './groupBy';
import {requireRole} from './requireRole';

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

/** Deliveries with the same key are ingested by one call. */
function getIngestionKey(delivery: Delivery): string {
  return JSON.stringify([delivery.table, delivery.date, isUnstored(delivery)]);
}

/** Turns the native delivery journal into classified, announced messages. Needs no UI. */
export function createDeliveryService(
  context: ServiceContext,
  {cloud, contacts, ingestion, notifications}: DeliveryDependencies,
) {
  const {database, device, settings, sms, work} = context;

  function ingestUnstored({date}: Delivery, journal: Delivery[]) {
    return ingestion.ingestUnstored(
      date,
      journal.filter(entry => isUnstored(entry) && entry.date === date),
    );
  }

  /** A missing row was deleted, unless another app is restoring the store. That app needs the role. */
  async function ingestStored({table, date}: Delivery): Promise<void> {
    const batch = await ingestion.ingestDate(table, date);
    if (batch.rowCount === 0 || !batch.wasStoreStable) {
      await requireRole(device);
      await ingestion.ingestDate(table, date);
      await requireRole(device);
    }
  }

  /** Ingestion unarchives by date, which misses a text dated before the thread's newest, as after a clock change. */
  async function unarchiveThread(threadId: string): Promise<void> {
    const thread = await getThread(database, threadId);
    if (thread?.archived) {
      await setThreadFlag(database, [threadId], 'archived', false);
    }
  }

  /** Every delivery of `group` has the same `getIngestionKey`. */
  async function storeDeliveries(
    group: [Delivery, ...Delivery[]],
    journal: Delivery[],
  ): Promise<IngestedDelivery[]> {
    const [first] = group;
    for (const address of new Set(group.map(entry => entry.address ?? ''))) {
      await work.run('refreshSender', () => contacts.refreshSender(address));
    }
    await (isUnstored(first)
      ? ingestUnstored(first, journal)
      : ingestStored(first));
    const candidates = await listMessagesReceivedAt(
      database,
      first.table === 'mms',
      first.date,
    );
    // A delivery's `systemId` is stale after a renumbering, so the date and the sender identify its text.
    return group.map(({deliveryId, address}) => ({
      deliveryId,
      messages: candidates.filter(
        message => message.address === (address ?? ''),
      ),
    }));
  }

  /** Acknowledges last, so that a failure leaves the deliveries to be retried and announced natively. */
  async function announceThread({
    deliveryIds,
    messages,
    shownMessages,
  }: Announcement): Promise<void> {
    const signal = work.getSignal();
    for (const threadId of new Set(messages.map(message => message.threadId))) {
      await unarchiveThread(threadId);
    }
    for (const message of shownMessages) {
      await notifications.announceMessage(message);
    }
    for (const message of messages) {
      await work.run('requestCloudCheck', () => cloud.requestCheck(message));
    }
    // The deletion of local data cancels every notification, so these are posted again afterwards.
    if (!signal.aborted) {
      await sms.acknowledgeDeliveries(deliveryIds);
    }
  }

  return {
    /** Stores every text before the first notification, because Android accepts only a few posts a second. */
    processDeliveries: createCoalescedTask(async () => {
      const signal = work.getSignal();
      await settings.load();
      const canReadStore = canUseSystemStore(await device.refresh());
      const journal = await sms.recoverDeliveries();
      const pendingDeliveries = journal.filter(
        delivery =>
          !delivery.isAcknowledged && (canReadStore || isUnstored(delivery)),
      );
      // Before Onboarding, the database stays empty until a text arrives.
      if (
        settings.store.getState().isOnboarded ||
        pendingDeliveries.length > 0
      ) {
        await work.run('refreshBlockedNumbers', () =>
          refreshBlockedNumbers(context),
        );
      }
      const ingested: IngestedDelivery[] = [];
      for (const group of groupBy(pendingDeliveries, getIngestionKey)) {
        if (signal.aborted) {
          return;
        }
        await work.run('storeDeliveries', async () => {
          ingested.push(...(await storeDeliveries(group, journal)));
        });
      }
      for (const announcement of groupAnnouncements(ingested)) {
        if (signal.aborted) {
          return;
        }
        await work.run('announceThread', () => announceThread(announcement));
      }
    }),

    /** Resolves to whether the system store still refuses a received text. Such a text is kept in the database. */
    async retryUnstoredTexts(): Promise<boolean> {
      const unstored = (await sms.recoverDeliveries()).filter(isUnstored);
      for (const delivery of unstored) {
        await ingestUnstored(delivery, unstored);
      }
      return unstored.length > 0;
    },
  };
}
