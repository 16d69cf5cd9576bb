import {formatExpiryHint} from '../formatExpiryHint';

const timestamp = new Date(2026, 2, 12, 12).getTime();

test.each([
  [300, 60, '4 min left'],
  [300, 250, 'Under 1 min left'],
  [300, -40, '5 min left'],
  [300, 300, '5 min ago'],
  [86_400, 3_600, '23 h left'],
  [259_200, 60, '3 days left'],
  [null, 60, 'About 9 min left'],
  [null, 595, 'About 1 min left'],
])(
  'formats a validity of %s s after %s s as "%s"',
  (otpExpirySeconds, ageSeconds, expected) => {
    const now = timestamp + ageSeconds * 1000;
    expect(formatExpiryHint({timestamp, otpExpirySeconds}, now)).toBe(expected);
  },
);
