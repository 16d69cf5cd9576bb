import type {Clock} from '../../native/adapters';
import {BackendError} from './BackendError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects when `REQUEST_TIMEOUT_MS` passes or `signal` aborts, even if `operation` ignores its own signal. */
export async function runWithTimeout<Result>(
  clock: Clock,
  signal: AbortSignal,
  operation: (operationSignal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (signal.aborted) {
    throw new BackendError('cancelled');
  }
  const controller = new AbortController();
  const abortOperation = () => controller.abort();
  const cancelTimeout = clock.startTimeout(abortOperation, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abortOperation);
  const aborted = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new BackendError(signal.aborted ? 'cancelled' : 'timeout')),
    );
  });
  try {
    return await Promise.race([aborted, operation(controller.signal)]);
  } finally {
    cancelTimeout();
    signal.removeEventListener('abort', abortOperation);
  }
}
