import type {
  KeyValueStorage,
  SqlConnection,
  SqlDriver,
} from '../../../src/native/adapters';
import type {FakePhone} from '../../fakes/fakePhone';

interface Stores {
  sql: Pick<SqlConnection, 'query'>;
  storage: KeyValueStorage;
}

export type StorageFaultName = keyof typeof STORAGE_FAULTS;

const NEWER_VERSION = 999;

/** Points the tab counts at a page of the wrong kind, which SQLite reports as corruption when the Inbox reads it. */
async function corruptDatabase({sql}: Stores): Promise<void> {
  await sql.query('PRAGMA writable_schema = ON');
  await sql.query(
    `UPDATE sqlite_schema SET rootpage = (SELECT rootpage FROM sqlite_schema WHERE name = 'import_state')
     WHERE name = 'thread_counts'`,
  );
}

export const STORAGE_FAULTS = {
  corruptDatabase: {label: 'Damage database', inject: corruptDatabase},
  newerDatabase: {
    label: 'Newer database',
    inject: ({sql}: Stores) =>
      sql.query(`PRAGMA user_version = ${NEWER_VERSION}`),
  },
  corruptSettings: {
    label: 'Damage settings',
    inject: ({storage}: Stores) => storage.setItem('settings', '{'),
  },
  newerSettings: {
    label: 'Newer settings',
    inject: ({storage}: Stores) =>
      storage.setItem(
        'settings',
        JSON.stringify({version: NEWER_VERSION, state: {}}),
      ),
  },
};

/** Rejects each batch with SQLite's own message while the phone's disk is full. */
export function failWritesWhileDiskFull(
  sql: SqlDriver,
  phone: FakePhone,
): SqlDriver {
  return {
    deleteDatabase: sql.deleteDatabase,
    async open() {
      const connection = await sql.open();
      return {
        ...connection,
        executeBatch: statements =>
          phone.isDiskFull()
            ? Promise.reject(new Error('database or disk is full'))
            : connection.executeBatch(statements),
      };
    },
  };
}
