import type {
  StoreChange,
  StoreKey,
  StoreTable,
} from '../../src/native/NativeTextwardSms';
import type {FakeContext} from './context';
import {createEmitter} from './emitter';
import {MessageTable, type StoreRow} from './messageTable';

/** Omitted fields default to a read SMS in the inbox, dated now. */
export type StoreRowInput = Pick<StoreRow, 'address' | 'body'> &
  Partial<Omit<StoreRow, 'id'>>;

type StoreRowUpdate = Partial<Omit<StoreRow, 'table' | 'id' | 'date'>>;

export type SystemStore = ReturnType<typeof createSystemStore>;

export const DEFAULT_SUBSCRIPTION_ID = 1;
const TABLE_NAMES: StoreTable[] = ['sms', 'mms'];

export function getStoreKey(row: StoreRow): StoreKey {
  return {id: row.id, date: row.date, address: row.address ?? ''};
}

function createTables(rows: StoreRow[]): Record<StoreTable, MessageTable> {
  return {
    sms: new MessageTable(rows.filter(row => row.table === 'sms')),
    mms: new MessageTable(rows.filter(row => row.table === 'mms')),
  };
}

/** Android's message provider. Its methods check no role or permission, like the writes of another app. */
export function createSystemStore(
  {clock, notifyChange}: FakeContext,
  initialRows: StoreRow[] = [],
) {
  let tables = createTables(initialRows.map(row => ({...row})));
  let isInsertFailing = false;
  const changes = createEmitter<StoreChange>();

  function emitChange(table: StoreTable, id: number | null): void {
    changes.emit({table, id});
    notifyChange();
  }

  function createRow(input: StoreRowInput, id: number): StoreRow {
    const table = input.table ?? 'sms';
    const date = input.date ?? clock.now();
    return {
      table,
      id,
      // The MMS table stores whole seconds.
      date: table === 'mms' ? Math.floor(date / 1000) * 1000 : date,
      address: input.address,
      body: input.body,
      box: input.box ?? 'inbox',
      isRead: input.isRead ?? true,
      isDelivered: input.isDelivered ?? false,
      isDownloadPending: input.isDownloadPending ?? false,
      participants: input.participants ?? [],
      attachmentCount: input.attachmentCount ?? 0,
      subscriptionId: input.subscriptionId ?? DEFAULT_SUBSCRIPTION_ID,
    };
  }

  function getRows(): StoreRow[] {
    return tables.sms.getRows().concat(tables.mms.getRows());
  }

  function insertRow(input: StoreRowInput): StoreRow {
    const table = tables[input.table ?? 'sms'];
    const row = createRow(input, table.getNextId());
    table.insertRow(row);
    emitChange(row.table, row.id);
    return row;
  }

  function replaceRows(inputs: StoreRowInput[]): void {
    const lastIds = {sms: 0, mms: 0};
    tables = createTables(
      inputs.map(input => createRow(input, ++lastIds[input.table ?? 'sms'])),
    );
    TABLE_NAMES.forEach(table => emitChange(table, null));
  }

  return {
    changes,
    getTable: (table: StoreTable) => tables[table],
    /** Returns the SMS rows, then the MMS rows, each oldest first. */
    getRows,
    countRows: () => tables.sms.getRows().length + tables.mms.getRows().length,
    findRow(table: StoreTable, key: StoreKey): StoreRow | undefined {
      const row = tables[table].getRow(key.id);
      const isMatch =
        row?.date === key.date &&
        (table === 'mms' || (row.address ?? '') === key.address);
      return isMatch ? row : undefined;
    },
    insertRow,
    /** The app's own insert: returns null while `setInsertFailing` is on. */
    tryInsertRow: (input: StoreRowInput) =>
      isInsertFailing ? null : insertRow(input),
    setInsertFailing(isFailing: boolean): void {
      isInsertFailing = isFailing;
    },
    updateRow(row: StoreRow, update: StoreRowUpdate): void {
      Object.assign(row, update);
      emitChange(row.table, row.id);
    },
    deleteRow(row: StoreRow): void {
      if (tables[row.table].getRow(row.id) !== row) {
        throw new Error(`Row ${row.id} is not in table ${row.table}`);
      }
      tables[row.table].deleteRow(row);
      emitChange(row.table, row.id);
    },
    /** Replaces both tables, assigning ids from 1 in the order of `inputs`. */
    replaceRows,
    /** Assigns new ids, newest row first, as a restore from a backup does. */
    renumberRows: () => replaceRows(getRows().reverse()),
    getSnapshot: () => getRows().map(row => ({...row})),
  };
}
