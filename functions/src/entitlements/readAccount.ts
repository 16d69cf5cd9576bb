import {z} from 'zod';
import {entitlementDocumentSchema} from '../../../src/domain/api/entitlement';
import {entitlements} from '../firebase';
import {dailyUsageSchema} from './dailyUsage';

const accountSchema = z.object({
  ...entitlementDocumentSchema.shape,
  usage: dailyUsageSchema,
});

/** Returns the entitlement and call counts of `uid` with one document read. */
export async function readAccount(uid: string) {
  const snapshot = await entitlements.doc(uid).get();
  const {usage, ...entitlement} = accountSchema.parse(snapshot.data() ?? {});
  return {entitlement, usage};
}
