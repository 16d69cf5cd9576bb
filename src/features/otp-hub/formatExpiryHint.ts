import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import type {Message} from '../../domain/message';
import {getOtpExpiry} from '../../domain/otp/otpExpiry';
import {formatRelativeTime} from '../../shared/format/time';
import {i18n} from '../../shared/i18n/i18n';

/** "4 min left" or "About 9 min left" while the code is active, else its age. */
export function formatExpiryHint(
  message: Pick<Message, 'timestamp' | 'otpExpirySeconds'>,
  now: number,
): string {
  const {expiresAt, durationMs, isEstimate} = getOtpExpiry(message);
  // `now` is sampled periodically, so it can precede the receipt of a new code.
  const remainingMs = Math.min(expiresAt - now, durationMs);
  const countUnits = (unitMs: number) => Math.round(remainingMs / unitMs);

  if (remainingMs <= 0) {
    return formatRelativeTime(message.timestamp, now);
  }
  if (isEstimate) {
    const count = Math.max(countUnits(millisecondsInMinute), 1);
    return i18n.t('codes.expiry.estimate', {count});
  }
  if (remainingMs < millisecondsInMinute) {
    return i18n.t('codes.expiry.underMinute');
  }
  if (remainingMs < 2 * millisecondsInHour) {
    const count = countUnits(millisecondsInMinute);
    return i18n.t('codes.expiry.minutes', {count});
  }
  return remainingMs < 2 * millisecondsInDay
    ? i18n.t('codes.expiry.hours', {count: countUnits(millisecondsInHour)})
    : i18n.t('codes.expiry.days', {count: countUnits(millisecondsInDay)});
}
