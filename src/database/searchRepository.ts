import type {Contact, ThreadSummary} from '../domain/thread';
import {CONTACT_COLUMNS} from './contactRepository';
import type {Database} from './createDatabase';
import {queryJsonRows} from './jsonRows';
import {selectMessagePage} from './messageRepository';
import type {Cursor, Page} from './paging';
import {
  CONTACT_JOIN,
  THREAD_SUMMARY_FIELDS,
  toThreadSummary,
  type ThreadSummaryRow,
} from './threadRows';

/** Folded terms that must all occur in a name, and the digits to find in a number, if any. */
export interface SenderQuery {
  terms: string[];
  digits: string | null;
}

const MAX_SENDER_MATCHES = 20;

/** Keeps a pattern under SQLite's limit of 50,000 bytes. */
const MAX_TERM_LENGTH = 10_000;

// LIKE scans text faster than instr.
function buildTermsCondition(column: string, terms: string[]): string {
  return (
    terms.map(() => `${column} LIKE ? ESCAPE '\\'`).join(' AND ') || 'TRUE'
  );
}

/** Escapes the wildcards, so that `term` stays plain text. */
function toPattern(term: string): string {
  return `%${term.slice(0, MAX_TERM_LENGTH).replace(/[%_\\]/g, '\\$&')}%`;
}

/** Matches the rows whose `textColumn` has every term, or whose `addressColumn` has the digits. */
function buildSenderFilter(
  textColumn: string,
  addressColumn: string,
  {terms, digits}: SenderQuery,
): {condition: string; parameters: string[]} {
  const condition = buildTermsCondition(textColumn, terms);
  const parameters = terms.map(toPattern);
  return digits === null
    ? {condition, parameters}
    : {
        condition: `${condition} OR instr(${addressColumn}, ?)`,
        parameters: [...parameters, digits],
      };
}

export function searchMessages(
  database: Database,
  terms: string[],
  cursor: Cursor | null,
): Promise<Page<ThreadSummary>> {
  return selectMessagePage(
    database,
    {
      index: 'messages_by_time',
      condition: buildTermsCondition('m.search_text', terms),
      parameters: terms.map(toPattern),
    },
    cursor,
  );
}

/** Lists the most recently active threads whose address, or whose member's contact name, matches. */
export async function searchThreads(
  database: Database,
  query: SenderQuery,
): Promise<ThreadSummary[]> {
  const {terms} = query;
  const addressFilter = buildSenderFilter('search_text', 'threads.id', query);
  // The first EXISTS is evaluated once. When no contact matches, it saves a lookup per thread.
  const rows = await queryJsonRows<ThreadSummaryRow>(
    database,
    `WITH named AS MATERIALIZED (
       SELECT normalized_address FROM contacts WHERE ${buildTermsCondition('search_text', terms)}
     ), matched AS (
       SELECT s.thread_id, s.message_id FROM threads INDEXED BY threads_by_activity
       CROSS JOIN thread_summaries s ON s.thread_id = threads.id AND s.tab = 'all'
       WHERE ${addressFilter.condition} OR (EXISTS (SELECT 1 FROM named) AND (
         threads.id IN named
         OR (participants IS NOT NULL AND EXISTS (
           SELECT 1 FROM json_each(participants) WHERE value IN named))))
       ORDER BY newest_timestamp DESC LIMIT ${MAX_SENDER_MATCHES}
     )
     SELECT json_object(${THREAD_SUMMARY_FIELDS}) AS json
     FROM matched
     CROSS JOIN threads t ON t.id = matched.thread_id
     CROSS JOIN messages m ON m.id = matched.message_id
     ${CONTACT_JOIN}
     ORDER BY m.timestamp DESC`,
    [...terms.map(toPattern), ...addressFilter.parameters],
  );
  return rows.map(toThreadSummary);
}

/** Without terms, lists the most recently texted contacts, then the rest by name. */
export function searchContacts(
  database: Database,
  query: SenderQuery,
): Promise<Contact[]> {
  const {condition, parameters} = buildSenderFilter(
    'c.search_text',
    'c.normalized_address',
    query,
  );
  return database.query<Contact>(
    `SELECT ${CONTACT_COLUMNS}
     FROM contacts c LEFT JOIN threads t ON t.id = c.normalized_address
     WHERE ${condition}
     ORDER BY t.newest_timestamp DESC, c.search_text LIMIT ${MAX_SENDER_MATCHES}`,
    parameters,
  );
}
