import {
  PhoneNumberFormat,
  PhoneNumberUtil,
  type PhoneNumber,
} from 'google-libphonenumber';
import {cleanAddress} from './cleanAddress';
import {getAddressKind} from './getAddressKind';
import {normalizeSenderId} from './normalizeSenderId';
import {parsePhoneNumber} from './parsePhoneNumber';

const {IS_POSSIBLE} = PhoneNumberUtil.ValidationResult;

/** Indian service numbers have up to 8 digits, and are unreachable with a country code. */
const MAX_SERVICE_NUMBER_LENGTH = 8;

/**
 * Returns the thread key of `address`; empty when it is missing. The function is idempotent,
 * and the key has no comma, which separates the participants in the key of a group.
 * `regionCode` is the ISO 3166 country in which national numbers are read.
 */
export function normalizeAddress(
  address: string | null,
  regionCode: string,
): string {
  const cleanedAddress = cleanAddress((address ?? '').replaceAll(',', ' '));
  switch (getAddressKind(cleanedAddress)) {
    case 'phone':
      return normalizePhoneNumber(cleanedAddress, regionCode);
    case 'shortCode':
      return cleanedAddress.replace(/\D/g, '');
    case 'senderId':
      return normalizeSenderId(cleanedAddress);
    case 'email':
      return cleanedAddress.toLowerCase();
    case 'unknown':
      return '';
  }
}

/** A number that cannot be completed to E.164 keeps its digits, so a reply still reaches it. */
function normalizePhoneNumber(number: string, regionCode: string): string {
  const prefix = /^\D*\+/.test(number) ? '+' : '';
  const dialString = prefix + number.replace(/\D/g, '');
  const phoneNumber = parsePhoneNumber(dialString, regionCode);
  return phoneNumber && isCompleteNumber(phoneNumber, dialString)
    ? PhoneNumberUtil.getInstance().format(phoneNumber, PhoneNumberFormat.E164)
    : dialString;
}

function isCompleteNumber(
  phoneNumber: PhoneNumber,
  dialString: string,
): boolean {
  const phoneUtil = PhoneNumberUtil.getInstance();
  return dialString.length <= MAX_SERVICE_NUMBER_LENGTH
    ? phoneUtil.isValidNumber(phoneNumber)
    : phoneUtil.isPossibleNumberWithReason(phoneNumber) === IS_POSSIBLE;
}
