import type {KeyValueStorage} from '../../src/native/adapters';
import type {FakeContext} from './context';
import type {ObservableFlag} from './observableFlag';

export function createStorage(
  {notifyChange}: FakeContext,
  diskFull: ObservableFlag,
  initialItems: Record<string, string> = {},
) {
  const items = new Map(Object.entries(initialItems));
  const adapter: KeyValueStorage = {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      if (diskFull.get()) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      items.set(key, value);
      notifyChange();
    },
    async removeItem(key) {
      items.delete(key);
      notifyChange();
    },
  };
  return {adapter, getItems: () => Object.fromEntries(items)};
}
