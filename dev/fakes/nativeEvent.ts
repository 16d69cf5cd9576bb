import type {CodegenTypes} from 'react-native';
import type {Emitter} from './emitter';

type Subscription = ReturnType<CodegenTypes.EventEmitter<void>>;

/** Exposes `emitter` as a TurboModule event, which is delivered asynchronously. */
export function createNativeEvent<Value>(
  emitter: Emitter<Value>,
): CodegenTypes.EventEmitter<Value> {
  return handler => {
    const remove = emitter.subscribe(value =>
      Promise.resolve(value).then(handler),
    );
    // The declared type lists legacy members that a TurboModule subscription lacks.
    return {remove} as Subscription;
  };
}
