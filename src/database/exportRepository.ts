import type {Message} from '../domain/message';
import type {Database} from './createDatabase';
import {MESSAGE_COLUMNS, toMessage, type MessageRow} from './messageRows';
import {getCursor} from './paging';

export const EXPORT_PAGE_SIZE = 500;

export interface ThreadRecord {
  id: string;
  address: string;
  participants: string[];
  contactName: string | null;
  isArchived: boolean;
  draft: string;
  rules: Record<'isBlocked' | 'isTrusted' | 'isMuted' | 'isPinned', boolean>;
}

interface ThreadRecordRow {
  id: string;
  address: string;
  participants: string | null;
  contact_name: string | null;
  is_archived: number;
  is_blocked: number;
  is_trusted: number;
  is_muted: number;
  is_pinned: number;
  draft_json: string;
}

/** Lists the page after `previous`, oldest first, without messages that await deletion. */
export async function listMessagesAfter(
  database: Database,
  previous: Message | undefined,
): Promise<Message[]> {
  const {timestamp, id} = previous
    ? getCursor(previous)
    : {timestamp: Number.MIN_SAFE_INTEGER, id: 0};
  const rows = await database.query<MessageRow>(
    `SELECT ${MESSAGE_COLUMNS} FROM messages m
     WHERE (m.timestamp, m.id) > (?, ?) AND m.delete_after IS NULL
     ORDER BY m.timestamp, m.id LIMIT ?`,
    [timestamp, id, EXPORT_PAGE_SIZE],
  );
  return rows.map(toMessage);
}

/** Lists the page after `previous` in id order. The unknown sender's id is the empty string. */
export async function listThreadsAfter(
  database: Database,
  previous: ThreadRecord | undefined,
): Promise<ThreadRecord[]> {
  const rows = await database.query<ThreadRecordRow>(
    `SELECT t.id, t.address, t.participants, t.is_archived, t.is_blocked, t.is_trusted,
       t.is_muted, t.is_pinned, json_quote(t.draft) AS draft_json, c.name AS contact_name
     FROM threads t LEFT JOIN contacts c ON c.normalized_address = t.id
     WHERE t.id ${previous ? '>' : '>='} ? ORDER BY t.id LIMIT ?`,
    [previous?.id ?? '', EXPORT_PAGE_SIZE],
  );
  return rows.map(row => ({
    id: row.id,
    address: row.address,
    participants: JSON.parse(row.participants ?? '[]') as string[],
    contactName: row.contact_name,
    isArchived: row.is_archived === 1,
    draft: JSON.parse(row.draft_json) as string,
    rules: {
      isBlocked: row.is_blocked === 1,
      isTrusted: row.is_trusted === 1,
      isMuted: row.is_muted === 1,
      isPinned: row.is_pinned === 1,
    },
  }));
}
