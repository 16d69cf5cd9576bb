import type {Logger} from '../adapters';

/** Omits `message` and `stack`, which can quote message text, an address or a URL. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return typeof error;
  }
  return 'code' in error && typeof error.code === 'string'
    ? `${error.name} (${error.code})`
    : error.name;
}

export const deviceLogger: Logger = {
  logError(operation, error) {
    console.error(`${operation} failed: ${describeError(error)}`);
  },
};
