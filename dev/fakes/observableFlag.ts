import type {FakeContext} from './context';
import {createEmitter} from './emitter';

export type ObservableFlag = ReturnType<typeof createObservableFlag>;

/** A boolean that emits on change: the state behind the network and lifecycle adapters. */
export function createObservableFlag(
  {notifyChange}: FakeContext,
  initialValue: boolean,
) {
  let value = initialValue;
  const changes = createEmitter<boolean>();
  return {
    changes,
    get: () => value,
    set(newValue: boolean): void {
      if (newValue !== value) {
        value = newValue;
        changes.emit(value);
        notifyChange();
      }
    },
  };
}
