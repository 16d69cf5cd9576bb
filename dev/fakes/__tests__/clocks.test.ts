import {REQUEST_TIMEOUT_MS} from '../../../src/services/backend/runWithTimeout';
import {createOffsetClock} from '../clocks';

const TEN_MINUTES_MS = 600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startTimerAndAdvance(delayMs: number) {
  const clock = createOffsetClock();
  const callback = jest.fn();
  clock.setTimer(callback, delayMs);
  clock.advance(TEN_MINUTES_MS);
  jest.advanceTimersByTime(1);
  return callback;
}

test('advancing the offset clock fires a timer that becomes due', () => {
  expect(startTimerAndAdvance(60_000)).toHaveBeenCalledTimes(1);
});

test('advancing the offset clock does not time out a request', () => {
  expect(startTimerAndAdvance(REQUEST_TIMEOUT_MS)).not.toHaveBeenCalled();
});

test('a request still times out in real time', () => {
  const callback = startTimerAndAdvance(REQUEST_TIMEOUT_MS);

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(callback).toHaveBeenCalledTimes(1);
});
