import {foldText} from '../domain/text/foldText';
import type {Contact} from '../domain/thread';
import type {Database} from './createDatabase';
import {
  createBulkStatements,
  createStatement,
  IN_LIST,
  toJsonList,
} from './statements';

/** The fields of `Contact`, for a query that aliases `contacts` as `c`. */
export const CONTACT_COLUMNS = `c.contact_id AS contactId, c.name, c.photo_uri AS photoUri,
  c.normalized_address AS normalizedAddress`;

const SELECT_CONTACTS = `SELECT ${CONTACT_COLUMNS} FROM contacts c`;

export function listContacts(database: Database): Promise<Contact[]> {
  return database.query<Contact>(SELECT_CONTACTS);
}

export function findContacts(
  database: Database,
  normalizedAddresses: Iterable<string>,
): Promise<Contact[]> {
  return database.query<Contact>(
    `${SELECT_CONTACTS} WHERE normalized_address ${IN_LIST}`,
    [toJsonList(normalizedAddresses)],
  );
}

/** Also marks the senders' local verdicts as outdated, since some risk signals skip contacts. */
export function saveContactChanges(
  database: Database,
  changedContacts: Contact[],
  removedAddresses: string[],
): Promise<void> {
  const addressList = toJsonList([
    ...changedContacts.map(contact => contact.normalizedAddress),
    ...removedAddresses,
  ]);
  return database.write([
    createStatement(
      `DELETE FROM contacts WHERE normalized_address ${IN_LIST}`,
      [addressList],
    ),
    ...createBulkStatements(
      valuesClause => `INSERT INTO contacts ${valuesClause}`,
      changedContacts.map(contact => [
        contact.normalizedAddress,
        contact.contactId,
        contact.name,
        contact.photoUri,
        foldText(contact.name),
      ]),
    ),
    createStatement(
      `UPDATE messages SET rules_version = 0
       WHERE thread_id IN (SELECT id FROM threads WHERE id ${IN_LIST} OR participants IS NOT NULL)
         AND direction = 'in' AND normalized_address ${IN_LIST}`,
      [addressList, addressList],
    ),
  ]);
}
