import {Linking, PermissionsAndroid} from 'react-native';
import Contacts from 'react-native-contacts';
import type {ContactsAdapter, Logger} from '../adapters';
import {hasPhoneNumber, toDeviceContacts} from './contactRecords';

const CONTACTS_URI = 'content://com.android.contacts/contacts';

/** Without the permission, react-native-contacts throws on its own thread and ends the process. */
async function assertReadPermission(): Promise<void> {
  if (!(await PermissionsAndroid.check('android.permission.READ_CONTACTS'))) {
    throw new Error('READ_CONTACTS is not granted');
  }
}

export function createDeviceContacts(logger: Logger): ContactsAdapter {
  return {
    async readContacts() {
      await assertReadPermission();
      return toDeviceContacts(await Contacts.getAll());
    },
    async findContact(phoneNumber) {
      await assertReadPermission();
      // The library matches substrings, so a short code can return unrelated contacts.
      const candidates = toDeviceContacts(
        await Contacts.getContactsByPhoneNumber(phoneNumber),
      );
      return (
        candidates.find(contact => hasPhoneNumber(contact, phoneNumber)) ?? null
      );
    },
    async openContact(contactId) {
      await Linking.openURL(`${CONTACTS_URI}/${contactId}`);
    },
    openNewContactForm(phoneNumber) {
      // Not awaited: the promise settles only if the form returns an activity result.
      Contacts.openContactForm({
        phoneNumbers: [{label: 'mobile', number: phoneNumber}],
      }).catch((error: unknown) =>
        logger.logError('openNewContactForm', error),
      );
      return Promise.resolve();
    },
  };
}
