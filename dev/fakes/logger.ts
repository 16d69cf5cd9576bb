import type {Logger} from '../../src/native/adapters';
import type {FakeContext} from './context';

interface LoggedError {
  operation: string;
  error: unknown;
}

export function createLogger({notifyChange}: FakeContext) {
  const errors: LoggedError[] = [];
  const adapter: Logger = {
    logError(operation, error) {
      errors.push({operation, error});
      notifyChange();
    },
  };
  return {adapter, getErrors: () => [...errors]};
}
