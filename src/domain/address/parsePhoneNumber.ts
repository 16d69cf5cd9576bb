import {PhoneNumberUtil, type PhoneNumber} from 'google-libphonenumber';

/** Returns null when `number` has no known country code, or no possible length in any country. */
export function parsePhoneNumber(
  number: string,
  regionCode: string,
): PhoneNumber | null {
  try {
    return PhoneNumberUtil.getInstance().parse(
      number,
      regionCode.toUpperCase(),
    );
  } catch {
    // libphonenumber reports unparseable input only by throwing.
    return null;
  }
}
