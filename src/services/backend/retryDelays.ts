import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';

/** Entry `n` is the delay after failed attempt `n + 1`. */
export const RETRY_DELAYS_MS = [
  30_000,
  2 * millisecondsInMinute,
  10 * millisecondsInMinute,
] as const;

/** Counts a failed attempt of a job without an attempt limit: after `RETRY_DELAYS_MS` it runs hourly. */
export function postponeJob<Job extends {attemptCount: number}>(
  job: Job,
  now: number,
): Job & {nextAttemptAt: number} {
  return {
    ...job,
    attemptCount: job.attemptCount + 1,
    nextAttemptAt:
      now + (RETRY_DELAYS_MS[job.attemptCount] ?? millisecondsInHour),
  };
}
