import {deviceLogger} from '../deviceLogger';

const MESSAGE_TEXT = 'Your code is 482913';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['an error', new TypeError(MESSAGE_TEXT), 'TypeError'],
  [
    'a native rejection',
    Object.assign(new Error(MESSAGE_TEXT), {code: 'E_SEND'}),
    'Error (E_SEND)',
  ],
  ['a thrown string', MESSAGE_TEXT, 'string'],
])('logs %s without its text', (_description, error, expectedDescription) => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  deviceLogger.logError('sendMessage', error);

  expect(consoleError.mock.calls).toEqual([
    [`sendMessage failed: ${expectedDescription}`],
  ]);
});
