import {millisecondsInDay, millisecondsInSecond} from 'date-fns/constants';
import {
  listDeletableCodes,
  listThreadsWithoutUnreadCode,
  type DeletableCode,
} from '../../database/cleanupRepository';
import {setDeletionTime} from '../../database/deletionRepository';
import {TASK_NAMES} from '../../native/taskNames';
import {createCoalescedTask} from '../concurrency/createCoalescedTask';
import type {ContactService} from '../contacts/createContactService';
import {canUseSystemStore} from '../device/createDeviceService';
import type {ServiceContext} from '../serviceContext';
import type {StoreWriter} from '../sync/createStoreWriter';

export type CodeCleanup = ReturnType<typeof createCodeCleanup>;

const CODE_RETENTION_MS = millisecondsInDay;

/** A code that states a longer validity is kept until it expires. */
function getDeletionTime({timestamp, otpExpirySeconds}: DeletableCode): number {
  const validityMs = (otpExpirySeconds ?? 0) * millisecondsInSecond;
  return timestamp + Math.max(CODE_RETENTION_MS, validityMs);
}

/** Deletes code messages a day after receipt, while `settings.deleteCodesSince` is set. */
export function createCodeCleanup(
  {clock, database, device, settings, sms, work}: ServiceContext,
  contacts: ContactService,
  storeWriter: StoreWriter,
) {
  /** Unlike a deletion by the user, this offers no Undo and keeps the notifications of newer messages. */
  async function deleteCodes(codes: DeletableCode[]): Promise<void> {
    const messageIds = codes.map(code => code.messageId);
    const threadIds = codes.map(code => code.threadId);
    await setDeletionTime(database, {messageIds, threadIds}, clock.now());
    for (const id of await listThreadsWithoutUnreadCode(database, threadIds)) {
      await sms.cancelNotification(id, 'codes');
    }
    await storeWriter.flushWrites();
  }

  async function deleteDueCodes(
    minTimestamp: number,
    now: number,
  ): Promise<void> {
    const signal = work.getSignal();
    if (!canUseSystemStore(await device.refresh())) {
      return;
    }
    // A sender may have been saved as a contact while the app was not running.
    await contacts.refreshContacts();
    const codes = await listDeletableCodes(database, minTimestamp);
    if (!signal.aborted) {
      await deleteCodes(codes.filter(code => getDeletionTime(code) <= now));
    }
  }

  const deleteExpiredCodes = createCoalescedTask(async () => {
    await settings.load();
    const {deleteCodesSince} = settings.store.getState();
    if (deleteCodesSince === null) {
      return;
    }
    const now = clock.now();
    // A code that arrives after this run is due after this time, so receipt needs no scheduling.
    let nextRunAt = now + CODE_RETENTION_MS;
    await work.run('deleteCodes', async () => {
      const codes = await listDeletableCodes(database, deleteCodesSince);
      const deletionTimes = codes.map(getDeletionTime);
      nextRunAt = Math.min(
        nextRunAt,
        ...deletionTimes.filter(time => time > now),
      );
      if (deletionTimes.some(time => time <= now)) {
        await deleteDueCodes(deleteCodesSince, now);
      }
    });
    await sms.scheduleTask({
      taskName: TASK_NAMES.deleteExpiredCodes,
      delayMs: nextRunAt - now,
      requiresNetwork: false,
    });
  });

  return {
    deleteExpiredCodes,

    /** Codes received before the latest enabling are never deleted. */
    async setEnabled(isEnabled: boolean): Promise<void> {
      await settings.update({deleteCodesSince: isEnabled ? clock.now() : null});
      await (isEnabled
        ? deleteExpiredCodes()
        : sms.cancelTask(TASK_NAMES.deleteExpiredCodes));
    },
  };
}
