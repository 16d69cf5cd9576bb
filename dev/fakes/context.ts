import type {Clock} from '../../src/native/adapters';

/** The dependencies that all parts of one fake phone share. */
export interface FakeContext {
  clock: Clock;
  /** Calls the listeners of `FakePhone.subscribe`. */
  notifyChange(): void;
}
