import {i18n} from '../i18n/i18n';

const countFormat = new Intl.NumberFormat('en');

/** "1,284" */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** At most four characters below a million, for tabs and badges: "999", "1.2k", "48k". */
export function formatCompactCount(count: number): string {
  if (count < 1000) {
    return String(count);
  }
  const thousandCount =
    count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000);
  return i18n.t('common.compactThousands', {thousandCount});
}
