import {redactError} from '../redactError';

function buildError(message, frames, name = 'TypeError') {
  return Object.assign(new Error(message), {
    name,
    stack: [`${name}: ${message}`, ...frames].join('\n'),
  });
}

test('keeps the class and the positions of Hermes frames', () => {
  const error = buildError('Your code is 482913', [
    '    at render (address at index.android.bundle:1:73310)',
    '    at apply (native)',
  ]);

  expect(redactError(error)).toEqual({
    errorClass: 'TypeError',
    frames: [{line: 1, column: 73310}],
  });
});

test('ignores a line of the message that looks like a frame', () => {
  expect(
    redactError(buildError('Use it\n at gate:12:482913', [])).frames,
  ).toEqual([]);
});

test('replaces an unknown class', () => {
  expect(redactError(buildError('', [], 'Code482913')).errorClass).toBe(
    'other',
  );
});

test('keeps nothing of a thrown string', () => {
  expect(redactError('Your code is 482913')).toEqual({
    errorClass: 'other',
    frames: [],
  });
});
