import type {Unsubscribe} from '../../native/adapters';
import type {TaskName} from '../../native/taskNames';
import {createCoalescedTask} from '../concurrency/createCoalescedTask';
import type {ServiceContext} from '../serviceContext';

interface UploadQueueOptions<Job> {
  /** The headless task that calls `processJobs`. */
  taskName: TaskName;
  /** Reads the stored job that is due first, or null when no job may be sent. */
  getNextJob: () => Promise<Job | null>;
  /** Must end or postpone `job`, unless the phone is offline or `signal` has aborted. */
  attemptJob: (job: Job, signal: AbortSignal) => Promise<void>;
}

/** Prevents a busy loop when Android reports a connection that does not reach the internet. */
const OFFLINE_RETRY_DELAY_MS = 30_000;

/** Runs stored jobs one at a time while the phone is online, and schedules the next run. */
export function createUploadQueue<Job extends {nextAttemptAt: number}>(
  {clock, lifecycle, network, sms, work}: ServiceContext,
  {taskName, getNextJob, attemptJob}: UploadQueueOptions<Job>,
) {
  let cancelTimer: Unsubscribe | null = null;

  /** The timer is exact in the foreground; the task covers the background and process death. */
  async function scheduleRun(delayMs: number): Promise<void> {
    cancelTimer?.();
    if (lifecycle.isForeground()) {
      cancelTimer = work.startAfter(delayMs, taskName, processJobs);
    }
    await sms.scheduleTask({taskName, delayMs, requiresNetwork: true});
  }

  const processJobs = createCoalescedTask(async (): Promise<void> => {
    const signal = work.getSignal();
    while (!signal.aborted) {
      const job = await getNextJob();
      if (job === null) {
        return;
      }
      const delayMs = job.nextAttemptAt - clock.now();
      if (delayMs > 0) {
        return scheduleRun(delayMs);
      }
      if (!(await network.isOnline())) {
        return scheduleRun(OFFLINE_RETRY_DELAY_MS);
      }
      await attemptJob(job, signal);
    }
  });

  return {
    processJobs,
    /** Call after storing a job. Makes no request itself. */
    requestRun: () => scheduleRun(0),
  };
}
