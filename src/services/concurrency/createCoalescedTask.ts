import {Mutex} from 'async-mutex';

/**
 * Wraps `task` so that runs never overlap and calls made during a run share one
 * further run. A call settles with a run that started after it.
 */
export function createCoalescedTask<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  const mutex = new Mutex();
  let queuedRun: Promise<Result> | null = null;
  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
