import type {Clock, Unsubscribe} from '../adapters';

function setTimer(callback: () => void, delayMs: number): Unsubscribe {
  const timerId = setTimeout(callback, delayMs);
  return () => clearTimeout(timerId);
}

export const deviceClock: Clock = {
  now: () => Date.now(),
  setTimer,
  startTimeout: setTimer,
};
