import {
  formatClockTime,
  formatDayLabel,
  formatListTime,
  formatRelativeTime,
} from '../time';

const parseLocalTime = text => new Date(text).getTime();

// A Wednesday.
const now = parseLocalTime('2026-03-18T14:30');

test.each([
  ['2026-03-18T21:05', true, '21:05'],
  ['2026-03-18T00:00', true, '0:00'],
  ['2026-03-18T21:05', false, '9:05 PM'],
  ['2026-03-18T00:00', false, '12:00 AM'],
])(
  'formatClockTime shows %s with is24HourClock %s as "%s"',
  (time, is24HourClock, expected) => {
    expect(formatClockTime(parseLocalTime(time), is24HourClock)).toBe(expected);
  },
);

test('formatListTime shows the clock time from the start of today', () => {
  const timestamp = parseLocalTime('2026-03-18T00:00');
  expect(formatListTime(timestamp, now, true)).toBe('0:00');
});

test.each([
  ['2026-03-17T23:59', 'Tue'],
  ['2026-03-12T08:00', 'Thu'],
  ['2026-03-11T20:00', '11 Mar'],
  ['2025-12-31T20:00', '31 Dec 2025'],
  ['2026-03-20T08:00', '20 Mar'],
])('formatListTime shows %s as "%s"', (time, expected) => {
  expect(formatListTime(parseLocalTime(time), now, true)).toBe(expected);
});

test.each([
  ['2026-03-18T00:00', 'Today'],
  ['2026-03-17T23:59', 'Yesterday'],
  ['2026-03-16T08:00', 'Monday'],
  ['2026-03-11T08:00', '11 Mar'],
  ['2025-03-18T08:00', '18 Mar 2025'],
])('formatDayLabel shows %s as "%s"', (time, expected) => {
  expect(formatDayLabel(parseLocalTime(time), now)).toBe(expected);
});

test.each([
  ['2026-03-18T14:31', 'Just now'],
  ['2026-03-18T14:29:01', 'Just now'],
  ['2026-03-18T14:29', '1 min ago'],
  ['2026-03-18T13:31', '59 min ago'],
  ['2026-03-18T13:30', '1 h ago'],
  ['2026-03-17T23:00', 'Yesterday'],
])('formatRelativeTime shows %s as "%s"', (time, expected) => {
  expect(formatRelativeTime(parseLocalTime(time), now)).toBe(expected);
});
