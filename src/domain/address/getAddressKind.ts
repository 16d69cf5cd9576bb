import {cleanAddress} from './cleanAddress';

type AddressKind = 'phone' | 'shortCode' | 'senderId' | 'email' | 'unknown';

const MAX_SHORT_CODE_LENGTH = 6;
const NUMBER_CHARACTERS = /^[\d\s+().,/\u2010-\u2015\u2212-]*$/;
const EMAIL_ADDRESS = /^[^\s@]+@[^\s@.]+\.[^\s@]+$/;

/** Classifies a raw or normalized `address` by its shape alone. */
export function getAddressKind(address: string | null): AddressKind {
  const cleanedAddress = cleanAddress(address ?? '');
  if (!NUMBER_CHARACTERS.test(cleanedAddress)) {
    return EMAIL_ADDRESS.test(cleanedAddress) ? 'email' : 'senderId';
  }
  const digitCount = cleanedAddress.replace(/\D/g, '').length;
  if (digitCount === 0) {
    return 'unknown';
  }
  return digitCount <= MAX_SHORT_CODE_LENGTH ? 'shortCode' : 'phone';
}
