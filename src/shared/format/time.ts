import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {i18n} from '../i18n/i18n';

const DAYS_PER_WEEK = 7;
const MINUTES_PER_HOUR = 60;

function isWithinPastWeek(dayCount: number): boolean {
  return dayCount > 0 && dayCount < DAYS_PER_WEEK;
}

function formatShortDate(timestamp: number, now: number): string {
  return isSameYear(timestamp, now)
    ? format(timestamp, 'd MMM')
    : formatDate(timestamp);
}

/** "21:40" or "9:40 PM" */
export function formatClockTime(
  timestamp: number,
  is24HourClock: boolean,
): string {
  return format(timestamp, is24HourClock ? 'H:mm' : 'h:mm a');
}

/** "3 Mar 2026" */
export function formatDate(timestamp: number): string {
  return format(timestamp, 'd MMM yyyy');
}

/** The clock time today, "Sat" within a week, else "3 Mar" or "3 Mar 2025". */
export function formatListTime(
  timestamp: number,
  now: number,
  is24HourClock: boolean,
): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) {
    return formatClockTime(timestamp, is24HourClock);
  }
  return isWithinPastWeek(dayCount)
    ? format(timestamp, 'EEE')
    : formatShortDate(timestamp, now);
}

/** "Today", "Yesterday", "Saturday" within a week, else "3 Mar" or "3 Mar 2025". */
export function formatDayLabel(timestamp: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) {
    return i18n.t('common.time.today');
  }
  if (dayCount === 1) {
    return i18n.t('common.time.yesterday');
  }
  return isWithinPastWeek(dayCount)
    ? format(timestamp, 'EEEE')
    : formatShortDate(timestamp, now);
}

/** "Just now", "5 min ago", "2 h ago" on the same day, else the day label. */
export function formatRelativeTime(timestamp: number, now: number): string {
  const minuteCount = differenceInMinutes(now, timestamp);
  if (minuteCount < 1) {
    return i18n.t('common.time.justNow');
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return i18n.t('common.time.minutesAgo', {count: minuteCount});
  }
  if (differenceInCalendarDays(now, timestamp) === 0) {
    return i18n.t('common.time.hoursAgo', {
      count: differenceInHours(now, timestamp),
    });
  }
  return formatDayLabel(timestamp, now);
}
