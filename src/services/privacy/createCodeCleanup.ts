import {millisecondsInDay, millisecondsInSecond} from 'date-fns/constants';
import {
  listDeletableCodes,
  listThreadsWithoutUnreadCode,
  type DeletableCode,
} from '../../database/cleanupRepository';
import {setDeletionTime} from '../../database/deletionRepository';
import {TASK_NAMES} from '../../native/taskNames';
import {createCoalescedTask} from '../concurrency/createCoalescedTask';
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
  storeWriter: StoreWriter,
) {
  /** Unlike a deletion by the user, this offers no Undo and spares the notifications of newer messages. */
  async function deleteCodes(codes: DeletableCode[]): Promise<void> {
    if (codes.length === 0 || !canUseSystemStore(await device.refresh())) {
      return;
    }
    const messageIds = codes.map(code => code.messageId);
    const threadIds = codes.map(code => code.threadId);
    await setDeletionTime(database, {messageIds, threadIds}, clock.now());
    for (const id of await listThreadsWithoutUnreadCode(database, threadIds)) {
      await sms.cancelNotification(id, 'codes');
    }
    await storeWriter.flushWrites();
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
      const dueCodes: DeletableCode[] = [];
      for (const code of await listDeletableCodes(database, deleteCodesSince)) {
        const deletionTime = getDeletionTime(code);
        if (deletionTime <= now) {
          dueCodes.push(code);
        } else {
          nextRunAt = Math.min(nextRunAt, deletionTime);
        }
      }
      await deleteCodes(dueCodes);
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
