import {PhoneNumberFormat, PhoneNumberUtil} from 'google-libphonenumber';
import {parsePhoneNumber} from './parsePhoneNumber';

const E164_NUMBER = /^\+\d+$/;

/**
 * Formats a number nationally when it has the country code of `regionCode`, else
 * internationally. Any other address is returned unchanged.
 */
export function formatAddress(
  normalizedAddress: string,
  regionCode: string,
): string {
  const phoneNumber = E164_NUMBER.test(normalizedAddress)
    ? parsePhoneNumber(normalizedAddress, regionCode)
    : null;
  if (phoneNumber === null) {
    return normalizedAddress;
  }
  const phoneUtil = PhoneNumberUtil.getInstance();
  const isDomestic =
    phoneNumber.getCountryCode() ===
    phoneUtil.getCountryCodeForRegion(regionCode.toUpperCase());
  return phoneUtil.format(
    phoneNumber,
    isDomestic ? PhoneNumberFormat.NATIONAL : PhoneNumberFormat.INTERNATIONAL,
  );
}
