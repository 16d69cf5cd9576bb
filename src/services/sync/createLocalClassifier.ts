import {findContacts} from '../../database/contactRepository';
import {classifyMessageLocally} from '../../domain/classifyMessageLocally';
import type {Verdict} from '../../domain/verdict';
import type {ServiceContext} from '../serviceContext';

interface IncomingText {
  body: string;
  address: string;
  normalizedAddress: string;
}

/** Looks up which of `normalizedAddresses` are contacts once, and returns a classifier for their messages. */
export async function createLocalClassifier(
  {database, device}: ServiceContext,
  normalizedAddresses: string[],
): Promise<(message: IncomingText) => Verdict> {
  const {hasContactsPermission} = device.store.getState();
  const contacts = await findContacts(database, normalizedAddresses);
  const knownAddresses = new Set(
    contacts.map(contact => contact.normalizedAddress),
  );
  return ({body, address, normalizedAddress}) =>
    classifyMessageLocally({
      text: body,
      sender: address === '' ? null : address,
      isKnownSender: hasContactsPermission
        ? knownAddresses.has(normalizedAddress)
        : null,
    });
}
