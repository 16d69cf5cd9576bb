import {
  entitlementDocumentSchema,
  startTrialRequestSchema,
} from '../../../src/domain/api/entitlement';
import {
  createUnpaidEntitlement,
  isEntitled,
} from '../entitlements/entitlementRules';
import {entitlements, firestore} from '../firebase';
import {ApiError} from '../http/ApiError';
import {createEndpoint} from '../http/createEndpoint';

export const startTrial = createEndpoint({
  name: 'startTrial',
  requestSchema: startTrialRequestSchema,
  handleCall: ({uid, now}) =>
    firestore.runTransaction(async transaction => {
      const snapshot = await transaction.get(entitlements.doc(uid));
      const current = entitlementDocumentSchema.parse(snapshot.data() ?? {});
      // A retry after a lost response gets the running trial, not a refusal.
      if (isEntitled(current, now)) {
        return current;
      }
      if (current.trialStartedAt !== null) {
        throw new ApiError(
          'trial_already_used',
          'This account has used its trial',
        );
      }
      const trial = createUnpaidEntitlement(now);
      transaction.set(snapshot.ref, trial, {merge: true});
      return trial;
    }),
});
