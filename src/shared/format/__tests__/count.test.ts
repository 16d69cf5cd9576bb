import {formatCompactCount, formatCount} from '../count';

test('formatCount separates thousands', () => {
  expect(formatCount(1284)).toBe('1,284');
});

test.each([
  [0, '0'],
  [999, '999'],
  [1000, '1k'],
  [1299, '1.2k'],
  [9999, '9.9k'],
  [48_700, '48k'],
])('formatCompactCount shows %d as "%s"', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});
