import {installCrashHandler} from '../installCrashHandler';

const ERROR = new Error('Uncaught');

function throwUncaughtError(recordCrash) {
  const defaultHandler = jest.fn();
  let handler = defaultHandler;
  installCrashHandler(
    {
      getGlobalHandler: () => handler,
      setGlobalHandler: next => (handler = next),
    },
    recordCrash,
  );
  handler(ERROR, true);
  return defaultHandler;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('records the crash before the default handler runs', async () => {
  const recordCrash = jest.fn().mockResolvedValue(undefined);

  const defaultHandler = throwUncaughtError(recordCrash);
  expect(defaultHandler).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();

  expect(recordCrash).toHaveBeenCalledWith(ERROR, true);
  expect(defaultHandler.mock.calls).toEqual([[ERROR, true]]);
});

test('runs the default handler when recording stalls', async () => {
  const defaultHandler = throwUncaughtError(() => new Promise(() => undefined));

  await jest.runAllTimersAsync();

  expect(defaultHandler).toHaveBeenCalledTimes(1);
});
