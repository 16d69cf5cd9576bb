const {format} = require('node:util');
const {ScrollView} = require('react-native');

/** bottom-sheet passes the dependency arrays that only Reanimated's web build reads. */
const LIBRARY_WARNING =
  '[Reanimated] Dependencies should only be used on the web';

// The test renderer creates no native view, and the sheet needs the tag of its scroll view.
ScrollView.prototype._nativeTag = 1;

let consoleMessages = [];

function recordMessage(...values) {
  const message = format(...values);
  if (!message.startsWith(LIBRARY_WARNING)) {
    consoleMessages.push(new Error(message).stack);
  }
}

// Timers run only when a test advances them, so no result depends on the machine's load.
// The fake phone and the SQL driver wait on the real microtask and immediate queues.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  consoleMessages = [];
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
});

// A warning, such as React's about a missing key or `act`, fails the test that caused it.
afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
