import {createManualClock} from '../../fakes/clocks';

/** A manual clock whose date can be changed, as in system settings, without affecting its timers. */
export function createAdjustableClock(startTime: number) {
  const monotonicClock = createManualClock(startTime);
  let offsetMs = 0;
  return {
    ...monotonicClock,
    now: () => monotonicClock.now() + offsetMs,
    getNextDueTime: () => monotonicClock.getNextDueTime() + offsetMs,
    getMonotonicTime: monotonicClock.now,
    setBack(durationMs: number): void {
      offsetMs -= durationMs;
    },
    resetOffset(): void {
      offsetMs = 0;
    },
  };
}
