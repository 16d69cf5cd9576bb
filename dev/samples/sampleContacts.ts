import type {DeviceContact} from '../../src/native/adapters';

/** Numbers from 555-0100 to 555-0199 are reserved for fiction. */
export const SAMPLE_NUMBERS = {
  mom: '+12025550112',
  dad: '+12025550113',
  priya: '+14155550126',
  marcus: '+13125550164',
  landlord: '+12025550171',
  layla: '+16465550138',
  dentist: '+12025550190',
};

function createContact(name: string, phoneNumber: string): DeviceContact {
  return {
    contactId: `contact-${name}`,
    name,
    photoUri: null,
    phoneNumbers: [phoneNumber],
  };
}

/** The numbers are spelled as people save them, not as the network delivers them. */
export const SAMPLE_CONTACTS: DeviceContact[] = [
  createContact('Mom', '(202) 555-0112'),
  createContact('Dad', '202-555-0113'),
  createContact('Priya Raman', '+1 415 555 0126'),
  createContact('Marcus Bell', '3125550164'),
  createContact('Landlord', '(202) 555-0171'),
  createContact('Layla Haddad', '+1 646-555-0138'),
  createContact('Alder Street Dental', '(202) 555-0190'),
  createContact('Zoë Martín', '(617) 555-0155'),
];
