import {PhoneNumberUtil} from 'google-libphonenumber';
import {cleanAddress} from './cleanAddress';
import {getAddressKind} from './getAddressKind';
import {normalizeAddress} from './normalizeAddress';
import {parsePhoneNumber} from './parsePhoneNumber';

type RecipientError = 'empty' | 'tooShort' | 'tooLong' | 'invalid';

type RecipientValidation =
  {isValid: true; address: string} | {isValid: false; error: RecipientError};

const MIN_SHORT_CODE_LENGTH = 3;
/** The 15 digits of E.164 after the longest common international prefix. */
const MAX_NUMBER_LENGTH = 19;
const {ValidationResult} = PhoneNumberUtil;

/**
 * Accepts a short code, or a number of possible length, and returns it normalized. Number
 * ranges are not checked, because operators open new ones faster than the metadata ships.
 */
export function validateRecipient(
  input: string,
  regionCode: string,
): RecipientValidation {
  const cleanedInput = cleanAddress(input);
  const address = normalizeAddress(cleanedInput, regionCode);
  const error = findRecipientError(cleanedInput, address, regionCode);
  return error ? {isValid: false, error} : {isValid: true, address};
}

function findRecipientError(
  input: string,
  address: string,
  regionCode: string,
): RecipientError | null {
  if (input === '') {
    return 'empty';
  }
  switch (getAddressKind(input)) {
    case 'shortCode':
      // With a plus sign, the digits are the start of an international number.
      return input.includes('+') || address.length < MIN_SHORT_CODE_LENGTH
        ? 'tooShort'
        : null;
    case 'phone':
      return findPhoneNumberError(address, regionCode);
    default:
      return 'invalid';
  }
}

function findPhoneNumberError(
  number: string,
  regionCode: string,
): RecipientError | null {
  if (number.length > MAX_NUMBER_LENGTH) {
    return 'tooLong';
  }
  const phoneNumber = parsePhoneNumber(number, regionCode);
  if (phoneNumber === null) {
    // A national number cannot be checked when the device reports no region.
    return number.startsWith('+') || regionCode !== '' ? 'invalid' : null;
  }
  switch (
    PhoneNumberUtil.getInstance().isPossibleNumberWithReason(phoneNumber)
  ) {
    case ValidationResult.IS_POSSIBLE:
      return null;
    case ValidationResult.IS_POSSIBLE_LOCAL_ONLY:
      return number.startsWith('+') ? 'tooShort' : null;
    case ValidationResult.TOO_SHORT:
    case ValidationResult.INVALID_LENGTH:
      return 'tooShort';
    case ValidationResult.TOO_LONG:
      return 'tooLong';
    default:
      return 'invalid';
  }
}
