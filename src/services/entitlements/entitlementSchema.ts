import {z} from 'zod';
import {TIERS} from '../../domain/entitlement/entitlement';

export const ENTITLEMENT_FORMAT_VERSION = 1;

const pendingPurchaseSchema = z.object({
  token: z.string(),
  purchasedAt: z.number(),
  /** The number of failed verifications so far. */
  attemptCount: z.number(),
  nextAttemptAt: z.number(),
});

/** The device's copy of the server's record, with the purchase that awaits verification. */
export const entitlementSchema = z.object({
  tier: z.enum(TIERS).default('basic'),
  trialStartedAt: z.number().nullable().default(null),
  expiresAt: z.number().nullable().default(null),
  verification: z
    .enum(['unverified', 'pending', 'verified', 'failed'])
    .default('unverified'),
  purchaseConfirmedShown: z.boolean().default(false),
  pendingPurchase: pendingPurchaseSchema.nullable().default(null),
  /** The last receipt that the server accepted or rejected. It grants no provisional Pro and no second confirmation. */
  settledReceipt: z
    .object({token: z.string(), isAccepted: z.boolean()})
    .nullable()
    .default(null),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type PendingPurchase = z.infer<typeof pendingPurchaseSchema>;

export function isConfirmationDue(entitlement: Entitlement): boolean {
  return (
    entitlement.settledReceipt?.isAccepted === true &&
    !entitlement.purchaseConfirmedShown
  );
}
