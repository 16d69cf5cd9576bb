import type {Spec} from '../../src/native/NativeTextwardSms';
import {TASK_NAMES} from '../../src/native/taskNames';
import type {BlockList} from './blockList';
import type {FakeContext} from './context';
import type {DeliveryJournal} from './deliveryJournal';
import type {Device} from './device';
import type {NotificationShade} from './notificationShade';
import {DEFAULT_SUBSCRIPTION_ID, type SystemStore} from './systemStore';
import type {TaskRunner} from './taskRunner';
import type {TaskScheduler} from './taskScheduler';

export interface IncomingSms {
  address: string | null;
  body: string | null;
  subscriptionId?: number;
}

export interface IncomingMms extends IncomingSms {
  /** Every other party of a group, the sender included. */
  participants?: string[];
  attachmentCount?: number;
  /** When true, the content stays unreadable until `retryMmsDownload`. */
  isDownloadPending?: boolean;
}

export const RECOVERY_DELAY_MS = 30_000;

interface Dependencies {
  store: SystemStore;
  device: Device;
  blockList: BlockList;
  journal: DeliveryJournal;
  shade: NotificationShade;
  runner: TaskRunner;
  scheduler: TaskScheduler;
}

/** The SMS and MMS broadcast receivers. Each promise resolves when the broadcast finishes. */
export function createReceiver(
  {clock}: FakeContext,
  {store, device, blockList, journal, shade, runner, scheduler}: Dependencies,
) {
  async function processDelivery(deliveryId: string): Promise<void> {
    await runner.runTask(TASK_NAMES.processDeliveries);
    const incomplete = journal
      .getDeliveries()
      .find(delivery => delivery.deliveryId === deliveryId);
    if (!incomplete) {
      return;
    }
    if (!incomplete.isAcknowledged) {
      shade.postFallback(deliveryId, incomplete.address);
    }
    await scheduler.methods.scheduleTask({
      taskName: TASK_NAMES.processDeliveries,
      delayMs: RECOVERY_DELAY_MS,
      requiresNetwork: false,
    });
  }

  async function receiveSms(message: IncomingSms): Promise<void> {
    if (blockList.isBlocked(message.address)) {
      return;
    }
    if (!device.getState().isRoleHeld) {
      // The app that holds the role stores the message.
      store.insertRow({...message, isRead: false});
      return;
    }
    await processDelivery(
      journal.addSms({
        address: message.address,
        body: message.body,
        date: clock.now(),
        subscriptionId: message.subscriptionId ?? DEFAULT_SUBSCRIPTION_ID,
      }),
    );
  }

  async function receiveMms(message: IncomingMms): Promise<void> {
    if (blockList.isBlocked(message.address)) {
      return;
    }
    const row = store.insertRow({...message, table: 'mms', isRead: false});
    if (device.getState().isRoleHeld) {
      await processDelivery(journal.addMms(row));
    }
  }

  const methods: Pick<Spec, 'retryMmsDownload'> = {
    async retryMmsDownload(key) {
      const row = store.findRow('mms', key);
      if (!row?.isDownloadPending || !device.getState().isRoleHeld) {
        return;
      }
      // The MMS library stores the content as a new row, then deletes the notification row.
      const retrievedRow = store.insertRow({
        ...row,
        date: clock.now(),
        isRead: false,
        isDownloadPending: false,
      });
      store.deleteRow(row);
      journal.addMms(retrievedRow);
      await scheduler.methods.scheduleTask({
        taskName: TASK_NAMES.processDeliveries,
        delayMs: 0,
        requiresNetwork: false,
      });
    },
  };

  return {methods, receiveSms, receiveMms};
}
