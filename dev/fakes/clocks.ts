import type {Clock, Unsubscribe} from '../../src/native/adapters';
import {deviceClock} from '../../src/native/device/deviceClock';

interface Timer {
  dueTime: number;
  callback: () => void;
}

export interface ManualClock extends Clock {
  /** Moves the time forward and fires each due timer at its own time, synchronously. */
  advance(durationMs: number): void;
  /** Returns the due time of the earliest timer, or `Infinity` when there is none. */
  getNextDueTime(): number;
}

interface OffsetClock extends Clock {
  /** Adds `durationMs` to the offset and fires the timers that become due. Timeouts keep running in real time. */
  advance(durationMs: number): void;
  getOffsetMs(): number;
}

/** `setTimeout` fires at once when its delay exceeds a signed 32-bit integer. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Creates a clock that moves only through `advance`. */
export function createManualClock(startTime: number): ManualClock {
  let currentTime = startTime;
  let timers: Timer[] = [];

  function setTimer(callback: () => void, delayMs: number): Unsubscribe {
    const timer = {dueTime: currentTime + Math.max(delayMs, 0), callback};
    timers = [...timers, timer].sort((a, b) => a.dueTime - b.dueTime);
    return () => {
      timers = timers.filter(other => other !== timer);
    };
  }

  return {
    now: () => currentTime,
    setTimer,
    startTimeout: setTimer,
    advance(durationMs) {
      const endTime = currentTime + durationMs;
      while (timers[0] && timers[0].dueTime <= endTime) {
        const timer = timers[0];
        timers = timers.slice(1);
        currentTime = timer.dueTime;
        timer.callback();
      }
      currentTime = endTime;
    },
    getNextDueTime: () => timers[0]?.dueTime ?? Infinity,
  };
}

/** Creates a clock that runs in real time, `initialOffsetMs` ahead of the system clock. */
export function createOffsetClock(initialOffsetMs = 0): OffsetClock {
  let offsetMs = initialOffsetMs;
  const timeouts = new Map<Timer, ReturnType<typeof setTimeout>>();
  const now = () => Date.now() + offsetMs;

  function cancelTimer(timer: Timer): void {
    const timeout = timeouts.get(timer);
    if (timeout !== undefined) {
      clearTimeout(timeout);
      timeouts.delete(timer);
    }
  }

  function startTimer(timer: Timer): void {
    cancelTimer(timer);
    const delayMs = Math.min(timer.dueTime - now(), MAX_TIMEOUT_MS);
    const timeout = setTimeout(() => {
      if (timer.dueTime > now()) {
        startTimer(timer);
        return;
      }
      timeouts.delete(timer);
      timer.callback();
    }, delayMs);
    timeouts.set(timer, timeout);
  }

  return {
    now,
    setTimer(callback, delayMs) {
      const timer = {dueTime: now() + delayMs, callback};
      startTimer(timer);
      return () => cancelTimer(timer);
    },
    startTimeout: deviceClock.startTimeout,
    advance(durationMs) {
      offsetMs += durationMs;
      [...timeouts.keys()]
        .sort((a, b) => a.dueTime - b.dueTime)
        .forEach(startTimer);
    },
    getOffsetMs: () => offsetMs,
  };
}
