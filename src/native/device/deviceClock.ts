import type {Clock} from '../adapters';

export const deviceClock: Clock = {
  now: () => Date.now(),
  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
