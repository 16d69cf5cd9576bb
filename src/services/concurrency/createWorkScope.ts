import type {Clock, Logger, Unsubscribe} from '../../native/adapters';

/** Owns the work that outlives the call which started it, so that it can be awaited or stopped. */
export interface WorkScope {
  /** Long-running work takes the signal when it starts and checks it before each write. */
  getSignal(): AbortSignal;
  /** Runs `task` and logs its failure under `operation`. The result never rejects. */
  run(operation: string, task: () => Promise<unknown>): Promise<void>;
  /** Like `run`, for a caller that does not wait. */
  start(operation: string, task: () => Promise<unknown>): void;
  /** Starts `task` after `delayMs`, unless the timer is cancelled or the scope aborted. */
  startAfter(
    delayMs: number,
    operation: string,
    task: () => Promise<unknown>,
  ): Unsubscribe;
  waitUntilIdle(): Promise<void>;
  /** Cancels the timers, aborts the signal and waits for running work. Later work gets a new signal. */
  abort(): Promise<void>;
}

export function createWorkScope(clock: Clock, logger: Logger): WorkScope {
  const runningTasks = new Set<Promise<void>>();
  const timers = new Set<Unsubscribe>();
  let controller = new AbortController();

  async function runLogged(operation: string, task: () => Promise<unknown>) {
    try {
      await task();
    } catch (error) {
      logger.logError(operation, error);
    }
  }

  function run(operation: string, task: () => Promise<unknown>) {
    const running = runLogged(operation, task).finally(() => {
      runningTasks.delete(running);
    });
    runningTasks.add(running);
    return running;
  }

  async function waitUntilIdle() {
    while (runningTasks.size > 0) {
      await Promise.all(runningTasks);
    }
  }

  function cancelTimers() {
    timers.forEach(cancelTimer => cancelTimer());
  }

  return {
    getSignal: () => controller.signal,
    run,
    start: (operation, task) => void run(operation, task),

    startAfter(delayMs, operation, task) {
      const cancelClockTimer = clock.setTimer(() => {
        timers.delete(cancelTimer);
        void run(operation, task);
      }, delayMs);
      function cancelTimer() {
        timers.delete(cancelTimer);
        cancelClockTimer();
      }
      timers.add(cancelTimer);
      return cancelTimer;
    },

    waitUntilIdle,

    async abort() {
      controller.abort();
      cancelTimers();
      await waitUntilIdle();
      cancelTimers();
      controller = new AbortController();
    },
  };
}
