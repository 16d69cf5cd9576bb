import type {Transaction} from 'firebase-admin/firestore';
import {defineString} from 'firebase-functions/params';
import {
  entitlementDocumentSchema,
  verifyPurchaseRequestSchema,
  type EntitlementDocument,
} from '../../../src/domain/api/entitlement';
import {
  createUnpaidEntitlement,
  isEntitled,
} from '../entitlements/entitlementRules';
import {verifyReceipt, type Receipt} from '../entitlements/verifyReceipt';
import {entitlements, firestore} from '../firebase';
import {createEndpoint} from '../http/createEndpoint';

const receiptPublicKey = defineString('RECEIPT_PUBLIC_KEY', {
  description:
    'The base64url Ed25519 key that signs receipts. Leave it empty to refuse every receipt.',
  default: '',
});

export const verifyPurchase = createEndpoint({
  name: 'verifyPurchase',
  requestSchema: verifyPurchaseRequestSchema,
  async handleCall({uid, body}) {
    const receipt = await verifyReceipt(body.token, receiptPublicKey.value());
    return firestore.runTransaction(transaction =>
      assignReceipt(transaction, uid, receipt),
    );
  },
});

/** Makes `uid` the only holder of `receipt`. Every account keeps its `trialStartedAt`. */
async function assignReceipt(
  transaction: Transaction,
  uid: string,
  receipt: Receipt,
): Promise<EntitlementDocument> {
  const holders = await transaction.get(
    entitlements.where('receiptId', '==', receipt.receiptId),
  );
  const snapshot = await transaction.get(entitlements.doc(uid));
  const current = entitlementDocumentSchema.parse(snapshot.data() ?? {});
  // An older receipt must not shorten a subscription that outlasts it.
  if (current.tier === 'pro' && isEntitled(current, receipt.expiresAt)) {
    return current;
  }
  for (const holder of holders.docs.filter(({id}) => id !== uid)) {
    const {trialStartedAt} = entitlementDocumentSchema.parse(holder.data());
    transaction.update(holder.ref, createUnpaidEntitlement(trialStartedAt));
  }
  const pro: EntitlementDocument = {
    ...current,
    tier: 'pro',
    receiptId: receipt.receiptId,
    // A running trial may outlast the receipt.
    expiresAt: Math.max(receipt.expiresAt, current.expiresAt ?? 0),
  };
  transaction.set(snapshot.ref, pro, {merge: true});
  return pro;
}
