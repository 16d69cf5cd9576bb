import type {ContactsAdapter, DeviceContact} from '../../src/native/adapters';
import type {FakeContext} from './context';
import type {Device} from './device';
import {createEmitter} from './emitter';
import {isSameNumber} from './phoneNumbers';

export type ContactScreen =
  | {type: 'contact'; contactId: string}
  | {type: 'newContact'; phoneNumber: string};

export function createContacts(
  {notifyChange}: FakeContext,
  device: Device,
  initialContacts: DeviceContact[] = [],
) {
  let contacts = initialContacts;
  const openedScreens: ContactScreen[] = [];
  const changes = createEmitter();

  async function readContacts(): Promise<DeviceContact[]> {
    if (!device.getState().hasContactsPermission) {
      throw new Error('Reading contacts requires READ_CONTACTS');
    }
    return [...contacts];
  }

  async function openScreen(screen: ContactScreen): Promise<void> {
    openedScreens.push(screen);
    notifyChange();
  }

  const adapter: ContactsAdapter = {
    readContacts,
    findContact: async phoneNumber =>
      (await readContacts()).find(contact =>
        contact.phoneNumbers.some(number => isSameNumber(number, phoneNumber)),
      ) ?? null,
    openContact: contactId => openScreen({type: 'contact', contactId}),
    openNewContactForm: phoneNumber =>
      openScreen({type: 'newContact', phoneNumber}),
  };

  return {
    adapter,
    changes,
    getContacts: () => contacts,
    setContacts(newContacts: DeviceContact[]): void {
      contacts = newContacts;
      changes.emit();
      notifyChange();
    },
    getOpenedScreens: () => [...openedScreens],
  };
}
