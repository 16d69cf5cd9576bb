import type {KeyValueStorage} from '../../src/native/adapters';
import type {FakeContext} from './context';

export function createStorage(
  {notifyChange}: FakeContext,
  initialItems: Record<string, string> = {},
) {
  const items = new Map(Object.entries(initialItems));
  const adapter: KeyValueStorage = {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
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
