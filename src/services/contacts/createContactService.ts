import isEqual from 'fast-deep-equal';
import {
  findContacts,
  listContacts,
  saveContactChanges,
} from '../../database/contactRepository';
import {getAddressKind} from '../../domain/address/getAddressKind';
import {normalizeAddress} from '../../domain/address/normalizeAddress';
import type {Contact} from '../../domain/thread';
import type {DeviceContact} from '../../native/adapters';
import type {ServiceContext} from '../serviceContext';

export type ContactService = ReturnType<typeof createContactService>;

/** Mirrors the device's contacts into the database, so that queries and headless tasks can join them. */
export function createContactService({
  contacts,
  database,
  device,
  links,
  work,
}: ServiceContext) {
  function toContact(source: DeviceContact, phoneNumber: string): Contact {
    return {
      contactId: source.contactId,
      name: source.name,
      photoUri: source.photoUri,
      normalizedAddress: normalizeAddress(
        phoneNumber,
        device.store.getState().regionCode,
      ),
    };
  }

  function indexByAddress(list: Contact[]): Map<string, Contact> {
    return new Map(
      list
        .filter(contact => contact.normalizedAddress !== '')
        .map(contact => [contact.normalizedAddress, contact]),
    );
  }

  async function saveDifferences(stored: Contact[], current: Contact[]) {
    const storedByAddress = indexByAddress(stored);
    const currentByAddress = indexByAddress(current);
    const changedContacts = [...currentByAddress.values()].filter(
      contact =>
        !isEqual(contact, {...storedByAddress.get(contact.normalizedAddress)}),
    );
    const removedAddresses = [...storedByAddress.keys()].filter(
      address => !currentByAddress.has(address),
    );
    if (changedContacts.length > 0 || removedAddresses.length > 0) {
      await saveContactChanges(database, changedContacts, removedAddresses);
    }
  }

  return {
    /** Without the permission the mirror is emptied. */
    async refreshContacts(): Promise<void> {
      const signal = work.getSignal();
      const sources = device.store.getState().hasContactsPermission
        ? await contacts.readContacts()
        : [];
      const current = sources.flatMap(source =>
        source.phoneNumbers.map(phoneNumber => toContact(source, phoneNumber)),
      );
      if (!signal.aborted) {
        await saveDifferences(await listContacts(database), current);
      }
    },

    /** Picks up a sender who was saved as a contact while the app was not running. */
    async refreshSender(address: string): Promise<void> {
      const {hasContactsPermission, regionCode} = device.store.getState();
      if (!hasContactsPermission || getAddressKind(address) !== 'phone') {
        return;
      }
      const normalizedAddress = normalizeAddress(address, regionCode);
      const stored = await findContacts(database, [normalizedAddress]);
      if (stored.length > 0) {
        return;
      }
      // The device's lookup matches loosely, so the contact is stored under its own numbers.
      const source = await contacts.findContact(normalizedAddress);
      if (source) {
        await saveDifferences(
          [],
          source.phoneNumbers.map(number => toContact(source, number)),
        );
      }
    },

    /** Opens the dialer without placing the call. */
    dialNumber: (normalizedAddress: string) =>
      links.openUrl(`tel:${normalizedAddress}`),

    openContact: (contactId: string) => contacts.openContact(contactId),

    openNewContactForm: (normalizedAddress: string) =>
      contacts.openNewContactForm(normalizedAddress),
  };
}
