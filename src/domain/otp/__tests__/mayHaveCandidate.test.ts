import {mayHaveCandidate} from '../mayHaveCandidate';

const MAX_CODE_POINT = 0x1ffff;

test('accepts a code in the digits of every script', () => {
  const digits = Array.from({length: MAX_CODE_POINT}, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  ).filter(character => /\p{Nd}/u.test(character));

  expect(digits.filter(digit => !mayHaveCandidate(digit.repeat(4)))).toEqual(
    [],
  );
});

test('rejects a text with only a time and a small amount', () => {
  expect(mayHaveCandidate('See you at 10:30, it costs $12.50')).toBe(false);
});
