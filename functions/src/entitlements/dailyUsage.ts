import {FieldValue} from 'firebase-admin/firestore';
import {z} from 'zod';
import {DAILY_LIMITS, type FunctionName} from '../../../src/domain/api/limits';
import {entitlements} from '../firebase';
import {ApiError} from '../http/ApiError';

/** The `usage` field of an entitlement: call counts by UTC date and function name. */
export const dailyUsageSchema = z
  .record(z.string(), z.record(z.string(), z.number()))
  .default({});

type DailyUsage = z.infer<typeof dailyUsageSchema>;

function getUtcDate(now: number): string {
  return new Date(now).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function assertWithinDailyLimit(
  usage: DailyUsage,
  name: FunctionName,
  now: number,
): void {
  const callCount = usage[getUtcDate(now)]?.[name] ?? 0;
  if (callCount >= DAILY_LIMITS[name]) {
    throw new ApiError(
      'daily_limit_exceeded',
      `${name} allows ${DAILY_LIMITS[name]} calls per UTC day`,
    );
  }
}

/**
 * Counts one call and drops the counts of earlier dates. An increment needs no transaction and
 * loses no count, but calls already in flight can pass the limit together.
 */
export async function recordCall(
  uid: string,
  usage: DailyUsage,
  name: FunctionName,
  now: number,
): Promise<void> {
  const today = getUtcDate(now);
  const deletions = Object.keys(usage)
    .filter(date => date < today)
    .map(date => [date, FieldValue.delete()] as const);
  await entitlements.doc(uid).set(
    {
      usage: {
        ...Object.fromEntries(deletions),
        [today]: {[name]: FieldValue.increment(1)},
      },
    },
    {merge: true},
  );
}
