import {createStore} from 'zustand/vanilla';
import {getStorageFault, type StorageFault} from '../../database/storageFault';
import type {Adapters, KeyValueStorage, SqlDriver} from '../../native/adapters';

export type StorageMonitor = ReturnType<typeof createStorageMonitor>;

interface StorageStatus {
  fault: StorageFault | null;
  /** Whether the user chose to keep reading despite `fault`. */
  isDismissed: boolean;
}

/** Wraps the storage adapters, so that the fault of any failed call is recorded. */
export function createStorageMonitor(
  adapters: Pick<Adapters, 'sql' | 'storage'>,
) {
  const store = createStore<StorageStatus>(() => ({
    fault: null,
    isDismissed: false,
  }));

  function recordAndRethrow(error: unknown): never {
    const fault = getStorageFault(error);
    const previousFault = store.getState().fault;
    if (
      fault !== null &&
      fault !== previousFault &&
      previousFault !== 'corrupt'
    ) {
      store.setState({fault, isDismissed: false});
    }
    throw error;
  }

  const sql: SqlDriver = {
    deleteDatabase: () => adapters.sql.deleteDatabase(),
    async open() {
      const connection = await adapters.sql.open().catch(recordAndRethrow);
      return {
        query: <Row>(...parameters: Parameters<typeof connection.query>) =>
          connection.query<Row>(...parameters).catch(recordAndRethrow),
        executeBatch: statements =>
          connection.executeBatch(statements).catch(recordAndRethrow),
        close: () => connection.close(),
      };
    },
  };

  const storage: KeyValueStorage = {
    getItem: key => adapters.storage.getItem(key),
    setItem: (key, value) =>
      adapters.storage.setItem(key, value).catch(recordAndRethrow),
    removeItem: key => adapters.storage.removeItem(key),
  };

  return {
    adapters: {sql, storage},
    store,
    dismissFault: () => store.setState({isDismissed: true}),
    /** A fault that persists is recorded again when the next call fails. */
    clearFault: () => store.setState(store.getInitialState()),
  };
}
