import {PhoneNumberUtil} from 'google-libphonenumber';
import type {Contact} from 'react-native-contacts';
import type {DeviceContact} from '../adapters';

/** `ContactsContract.Profile.MIN_ID`. react-native-contacts lists the device owner's profile among the contacts. */
const MIN_PROFILE_ID = 2 ** 63 - 2 ** 31;

export function toDeviceContacts(records: Contact[]): DeviceContact[] {
  return records.flatMap(record => {
    const phoneNumbers = record.phoneNumbers.map(({number}) => number);
    const [firstNumber] = phoneNumbers;
    const isProfile = Number(record.recordID) >= MIN_PROFILE_ID;
    if (firstNumber === undefined || isProfile) {
      return [];
    }
    return {
      contactId: record.recordID,
      name: record.displayName ?? firstNumber,
      photoUri: record.hasThumbnail ? record.thumbnailPath : null,
      phoneNumbers,
    };
  });
}

/** True when one of the contact's numbers is the whole of `phoneNumber`, in any format. */
export function hasPhoneNumber(
  contact: DeviceContact,
  phoneNumber: string,
): boolean {
  const {EXACT_MATCH, NSN_MATCH} = PhoneNumberUtil.MatchType;
  return contact.phoneNumbers.some(
    savedNumber =>
      savedNumber === phoneNumber ||
      [EXACT_MATCH, NSN_MATCH].includes(
        PhoneNumberUtil.getInstance().isNumberMatch(phoneNumber, savedNumber),
      ),
  );
}
