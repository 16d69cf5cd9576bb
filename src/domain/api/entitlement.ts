import {millisecondsInDay} from 'date-fns/constants';
import {z} from 'zod';
import {MAX_RECEIPT_LENGTH} from './limits';

export const ENTITLEMENTS_COLLECTION = 'entitlements';
export const TRIAL_DURATION_MS = 14 * millisecondsInDay;

/**
 * `entitlements/{uid}`, and the response of `startTrial` and `verifyPurchase`.
 * A missing document or field means Basic. Times are epoch milliseconds.
 */
export const entitlementDocumentSchema = z.object({
  /** The last grant; it is not rewritten when `expiresAt` passes. */
  tier: z.enum(['basic', 'trial', 'pro']).default('basic'),
  trialStartedAt: z.number().nullable().default(null),
  expiresAt: z.number().nullable().default(null),
  receiptId: z.string().nullable().default(null),
});

export type EntitlementDocument = z.infer<typeof entitlementDocumentSchema>;

export const startTrialRequestSchema = z.object({});

export const verifyPurchaseRequestSchema = z.object({
  token: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});

export type VerifyPurchaseRequest = z.infer<typeof verifyPurchaseRequestSchema>;
