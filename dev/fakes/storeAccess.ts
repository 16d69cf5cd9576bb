import type {
  Spec,
  StoreContent,
  StoreHeader,
  StoreKey,
  StoreTable,
} from '../../src/native/NativeTextwardSms';
import type {Device} from './device';
import type {StoreRow} from './messageTable';
import type {SystemStore} from './systemStore';

const MAX_HEADER_COUNT = 1000;
const MAX_CONTENT_COUNT = 500;

type StoreMethods = Pick<
  Spec,
  | 'countMessages'
  | 'readHeaders'
  | 'readContents'
  | 'writeReadState'
  | 'deleteMessages'
>;

function getHeader(row: StoreRow): StoreHeader {
  return {
    id: row.id,
    date: row.date,
    address: row.table === 'mms' ? null : row.address,
    box: row.box,
    isRead: row.isRead,
    isDelivered: row.isDelivered,
    isDownloadPending: row.isDownloadPending,
  };
}

function getContent(row: StoreRow): StoreContent {
  return {
    id: row.id,
    date: row.date,
    address: row.address,
    body: row.isDownloadPending ? null : row.body,
    participants: row.isDownloadPending ? [] : [...row.participants],
    attachmentCount: row.isDownloadPending ? 0 : row.attachmentCount,
    subscriptionId: row.subscriptionId,
  };
}

/** The app's access to the system store, subject to its role and permission. */
export function createStoreAccess(store: SystemStore, device: Device) {
  let remainingReadCount = Infinity;
  const readCounts = {calls: 0, headers: 0, bodies: 0};

  function assertReadable(): void {
    readCounts.calls += 1;
    if (!device.getState().hasSmsPermission) {
      throw new Error('Reading the system store requires READ_SMS');
    }
    if (remainingReadCount === 0) {
      throw new Error('The message provider is unavailable');
    }
    remainingReadCount -= 1;
  }

  function writeRows(
    table: StoreTable,
    keys: StoreKey[],
    writeRow: (row: StoreRow) => void,
  ): number[] {
    if (!device.getState().isRoleHeld) {
      return [];
    }
    return keys.flatMap(key => {
      const row = store.findRow(table, key);
      if (!row) {
        return [];
      }
      writeRow(row);
      return [row.id];
    });
  }

  const methods: StoreMethods = {
    async countMessages() {
      assertReadable();
      return store.countRows();
    },
    async readHeaders(table, beforeDate, beforeId, limit) {
      assertReadable();
      const rows = store
        .getTable(table)
        .readPage(beforeDate, beforeId, Math.min(limit, MAX_HEADER_COUNT));
      readCounts.headers += rows.length;
      return rows.map(getHeader);
    },
    async readContents(table, ids) {
      assertReadable();
      if (ids.length > MAX_CONTENT_COUNT) {
        throw new Error(
          `ids has ${ids.length} entries; the limit is ${MAX_CONTENT_COUNT}`,
        );
      }
      const rows = ids.flatMap(id => store.getTable(table).getRow(id) ?? []);
      readCounts.bodies += rows.length;
      return rows.map(getContent);
    },
    writeReadState: async (table, keys, isRead) =>
      writeRows(table, keys, row => store.updateRow(row, {isRead})),
    deleteMessages: async (table, keys) =>
      writeRows(table, keys, store.deleteRow),
  };

  return {
    methods,
    /** Returns the running totals of read calls and of the headers and bodies that they returned. */
    getReadCounts: () => ({...readCounts}),
    /** Lets `readCount` more reads succeed, then rejects each until `restoreReads`. */
    failReadsAfter(readCount: number): void {
      remainingReadCount = readCount;
    },
    restoreReads(): void {
      remainingReadCount = Infinity;
    },
  };
}
