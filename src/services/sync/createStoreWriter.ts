import {
  listDueDeletions,
  purgeHiddenMessages,
} from '../../database/deletionRepository';
import {
  confirmReadStates,
  listPendingReadStates,
  type PendingWrite,
} from '../../database/readStateRepository';
import {readBodies} from '../../database/syncRepository';
import type {StoreKey, StoreTable} from '../../native/NativeTextwardSms';
import {createCoalescedTask} from '../concurrency/createCoalescedTask';
import {canUseSystemStore} from '../device/createDeviceService';
import type {ServiceContext} from '../serviceContext';
import {getStorableBody} from './getStorableBody';
import {BATCH_SIZE, STORE_TABLES} from './readHeaderBatch';

export type StoreWriter = ReturnType<typeof createStoreWriter>;

interface WriteQueue {
  table: StoreTable;
  listPending(afterId: number): Promise<PendingWrite[]>;
  /** Resolves to the system ids that were written. */
  writeToStore(keys: StoreKey[]): Promise<number[]>;
  confirmWrites(writes: PendingWrite[]): Promise<void>;
}

/**
 * Copies local read states and due deletions to the system store. A write that
 * the store refuses stays pending, and is retried after sync has rematched its id.
 */
export function createStoreWriter({
  clock,
  database,
  device,
  sms,
  storeMutex,
}: ServiceContext) {
  /** A renumbering can give a key to another message of the same date, so the contents are compared too. */
  async function listCurrentWrites(table: StoreTable, writes: PendingWrite[]) {
    const bodies = await readBodies(
      database,
      writes.map(write => write.messageId),
    );
    const contents = await sms.readContents(
      table,
      writes.map(write => write.id),
    );
    const contentsById = new Map(contents.map(row => [row.id, row]));
    return writes.filter(({id, messageId, address}) => {
      const content = contentsById.get(id);
      return (
        content !== undefined &&
        (content.address ?? '') === address &&
        getStorableBody(content.body) === bodies.get(messageId)
      );
    });
  }

  /** Resolves to the last message id handled, or null when the queue is exhausted. */
  async function flushBatch(queue: WriteQueue, afterId: number) {
    const pending = await queue.listPending(afterId);
    // After an id is reused, two local rows can hold it, and the result could not tell them apart.
    const writesById = new Map<number, PendingWrite>();
    for (const write of pending) {
      if (writesById.has(write.id)) {
        break;
      }
      writesById.set(write.id, write);
    }
    const batch = [...writesById.values()];
    const lastWrite = batch[batch.length - 1];
    if (lastWrite === undefined) {
      return null;
    }
    const writes = await listCurrentWrites(queue.table, batch);
    const writtenIds = new Set(
      await queue.writeToStore(
        writes.map(({id, date, address}) => ({id, date, address})),
      ),
    );
    await queue.confirmWrites(writes.filter(({id}) => writtenIds.has(id)));
    return lastWrite.messageId;
  }

  async function flushQueue(queue: WriteQueue): Promise<void> {
    let lastId: number | null = 0;
    while (lastId !== null) {
      const afterId: number = lastId;
      lastId = await storeMutex.runExclusive(() => flushBatch(queue, afterId));
    }
  }

  function createReadQueue(table: StoreTable, isRead: boolean): WriteQueue {
    return {
      table,
      listPending: afterId =>
        listPendingReadStates(database, {
          isMms: table === 'mms',
          isRead,
          afterId,
          limit: BATCH_SIZE,
        }),
      writeToStore: keys => sms.writeReadState(table, keys, isRead),
      confirmWrites: writes => confirmReadStates(database, writes, isRead),
    };
  }

  function createDeletionQueue(table: StoreTable): WriteQueue {
    return {
      table,
      listPending: afterId =>
        listDueDeletions(database, {
          isMms: table === 'mms',
          now: clock.now(),
          afterId,
          limit: BATCH_SIZE,
        }),
      writeToStore: keys => sms.deleteMessages(table, keys),
      confirmWrites: writes =>
        purgeHiddenMessages(database, {
          messageIds: writes.map(write => write.messageId),
          threadIds: writes.map(write => write.threadId),
        }),
    };
  }

  return {
    flushWrites: createCoalescedTask(async () => {
      if (!canUseSystemStore(await device.refresh())) {
        return;
      }
      for (const table of STORE_TABLES) {
        await flushQueue(createReadQueue(table, true));
        await flushQueue(createReadQueue(table, false));
        await flushQueue(createDeletionQueue(table));
      }
    }),
  };
}
