import {getAddressKind} from '../address/getAddressKind';
import {memoize} from '../memoize';
import type {ClassificationInput} from '../verdict';

/**
 * What the sender says about a message. Carriers vet the owner of a `registered` sender.
 * `unverified` is a sender name, which anyone can choose, or a sender that is not recorded.
 */
export type SenderRole =
  'contact' | 'phone' | 'email' | 'registered' | 'unverified';

/** A short code, or an Indian header such as VM-HDFCBK. */
const REGISTERED_SENDER = /^(?:\d{3,6}$|[A-Z]{2}-[A-Z\d]{6})/i;

const getNonContactRole = memoize((sender): SenderRole => {
  if (REGISTERED_SENDER.test(sender)) {
    return 'registered';
  }
  const addressKind = getAddressKind(sender);
  return addressKind === 'phone' || addressKind === 'email'
    ? addressKind
    : 'unverified';
});

export function getSenderRole({
  sender,
  isKnownSender,
}: ClassificationInput): SenderRole {
  if (sender === null) {
    return 'unverified';
  }
  return isKnownSender ? 'contact' : getNonContactRole(sender);
}

/** Whether the sender is a phone number or e-mail address that is not a known contact. */
export function isStranger(senderRole: SenderRole): boolean {
  return senderRole === 'phone' || senderRole === 'email';
}
