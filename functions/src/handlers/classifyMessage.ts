import {createHmac} from 'node:crypto';
import {defineSecret} from 'firebase-functions/params';
import {
  classifyMessageRequestSchema,
  type ClassifyMessageRequest,
  type ClassifyMessageResponse,
} from '../../../src/domain/api/classifyMessage';
import {classifyMessageInCloud} from '../classifier/classifyMessageInCloud';
import {isEntitled} from '../entitlements/entitlementRules';
import {cloudRequests} from '../firebase';
import {ApiError} from '../http/ApiError';
import {createEndpoint} from '../http/createEndpoint';

const messageHashSecret = defineSecret('MESSAGE_HASH_SECRET');

export const classifyMessage = createEndpoint({
  name: 'classifyMessage',
  requestSchema: classifyMessageRequestSchema,
  secrets: [messageHashSecret],
  async handleCall({
    uid,
    body,
    entitlement,
    now,
  }): Promise<ClassifyMessageResponse> {
    if (!isEntitled(entitlement, now)) {
      throw new ApiError(
        'not_entitled',
        'Cloud checks need a running trial or subscription',
      );
    }
    const messageHash = hashMessage(uid, body);
    // The hash is the document id, so a retry rewrites the same record.
    await cloudRequests
      .doc(messageHash)
      .set({userId: uid, messageHash, createdAt: now});
    return classifyMessageInCloud(body);
  },
});

/** The secret prevents guessing a templated text, and `uid` prevents matching texts across users. */
function hashMessage(
  uid: string,
  {sender, text}: ClassifyMessageRequest,
): string {
  return createHmac('sha256', messageHashSecret.value())
    .update(JSON.stringify([uid, sender, text]))
    .digest('hex');
}
