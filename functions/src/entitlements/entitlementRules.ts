import {
  TRIAL_DURATION_MS,
  type EntitlementDocument,
} from '../../../src/domain/api/entitlement';

/** Whether a trial or subscription is running at `now`. */
export function isEntitled(
  {tier, trialStartedAt, expiresAt}: EntitlementDocument,
  now: number,
): boolean {
  if (tier === 'pro') {
    return expiresAt !== null && now < expiresAt;
  }
  return trialStartedAt !== null && now < trialStartedAt + TRIAL_DURATION_MS;
}

/** The entitlement of a user without a receipt: their trial, running or ended, else Basic. */
export function createUnpaidEntitlement(
  trialStartedAt: number | null,
): EntitlementDocument {
  return {
    tier: trialStartedAt === null ? 'basic' : 'trial',
    trialStartedAt,
    expiresAt:
      trialStartedAt === null ? null : trialStartedAt + TRIAL_DURATION_MS,
    receiptId: null,
  };
}
