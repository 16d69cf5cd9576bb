import type {Unsubscribe} from '../../src/native/adapters';

export interface Emitter<Value> {
  subscribe(listener: (value: Value) => unknown): Unsubscribe;
  emit(value: Value): void;
  removeAllListeners(): void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => unknown>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
    removeAllListeners: () => listeners.clear(),
  };
}
