import {createOffsetClock} from '../clocks';

const DELAY_MS = 15_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startAndAdvance(methodName: 'setTimer' | 'startTimeout') {
  const clock = createOffsetClock();
  const callback = jest.fn();
  clock[methodName](callback, DELAY_MS);
  clock.advance(2 * DELAY_MS);
  jest.advanceTimersByTime(1);
  return callback;
}

test('advancing the offset clock fires a timer that becomes due', () => {
  expect(startAndAdvance('setTimer')).toHaveBeenCalledTimes(1);
});

test('advancing the offset clock does not fire a timeout', () => {
  expect(startAndAdvance('startTimeout')).not.toHaveBeenCalled();
});

test('a timeout of the offset clock fires in real time', () => {
  const callback = startAndAdvance('startTimeout');

  jest.advanceTimersByTime(DELAY_MS);

  expect(callback).toHaveBeenCalledTimes(1);
});
