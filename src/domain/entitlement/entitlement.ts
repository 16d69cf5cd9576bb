import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';

export const TIERS = ['basic', 'trial', 'pro', 'expired'] as const;
export type Tier = (typeof TIERS)[number];

const PROVISIONAL_DURATION_MS = 72 * millisecondsInHour;

interface TierState {
  /** The tier that the server last reported. */
  tier: Tier;
  expiresAt: number | null;
  /** A purchase that the server has neither accepted nor rejected. */
  pendingPurchase: {purchasedAt: number} | null;
}

export function hasProFeatures(tier: Tier): boolean {
  return tier === 'trial' || tier === 'pro';
}

/** Returns the tier that the server would authorize at `now`. */
export function getVerifiedTier(
  {tier, expiresAt}: TierState,
  now: number,
): Tier {
  const hasEnded = expiresAt === null || expiresAt <= now;
  return hasProFeatures(tier) && hasEnded ? 'expired' : tier;
}

/** Returns when provisional Pro ends, or null when it is not in effect at `now`. */
export function getProvisionalEnd(
  {pendingPurchase}: TierState,
  now: number,
): number | null {
  if (pendingPurchase === null) {
    return null;
  }
  const endTime = pendingPurchase.purchasedAt + PROVISIONAL_DURATION_MS;
  return now < endTime ? endTime : null;
}

export function getEffectiveTier(state: TierState, now: number): Tier {
  return getProvisionalEnd(state, now) === null
    ? getVerifiedTier(state, now)
    : 'pro';
}

/** Rounds to the nearest day, which absorbs clock skew against the server, and is at least 1. */
export function countDaysLeft(expiresAt: number, now: number): number {
  return Math.max(Math.round((expiresAt - now) / millisecondsInDay), 1);
}
