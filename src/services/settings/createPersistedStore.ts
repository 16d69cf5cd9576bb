import {Mutex} from 'async-mutex';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {NewerFormatError} from '../../database/storageFault';
import type {KeyValueStorage} from '../../native/adapters';

export interface PersistedStore<State> {
  /** Holds the schema's defaults until `load` resolves. */
  store: StoreApi<State>;
  /** Reads the stored value once. Rejects, keeping it, when it is unreadable or from a later release. */
  load(): Promise<void>;
  /** Changes `store` only after the write succeeds. */
  update(changes: Partial<State>): Promise<void>;
  /** Removes the stored value and returns to the defaults. */
  reset(): Promise<void>;
}

const envelopeSchema = z.object({version: z.number(), state: z.unknown()});

/** A zustand store saved under `key` as `{version, state}`. Every field of `schema` needs a default. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  {
    key,
    version,
    schema,
  }: {key: string; version: number; schema: z.ZodType<State>},
): PersistedStore<State> {
  const store = createStore(() => schema.parse({}));
  const mutex = new Mutex();
  let isLoaded = false;

  async function loadState() {
    if (isLoaded) {
      return;
    }
    const json = await storage.getItem(key);
    if (json !== null) {
      const envelope = envelopeSchema.parse(JSON.parse(json));
      if (envelope.version > version) {
        throw new NewerFormatError(key, envelope.version, version);
      }
      store.setState(schema.parse(envelope.state));
    }
    isLoaded = true;
  }

  return {
    store,
    load: () => mutex.runExclusive(loadState),
    update: changes =>
      mutex.runExclusive(async () => {
        await loadState();
        const state = {...store.getState(), ...changes};
        await storage.setItem(key, JSON.stringify({version, state}));
        store.setState(state);
      }),
    reset: () =>
      mutex.runExclusive(async () => {
        await storage.removeItem(key);
        store.setState(store.getInitialState());
        isLoaded = true;
      }),
  };
}
