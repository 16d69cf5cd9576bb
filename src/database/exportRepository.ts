import type {Message} from '../domain/message';
import type {Database} from './createDatabase';
import {buildFields, queryJsonRows} from './jsonRows';
import {MESSAGE_FIELDS, toMessage, type MessageRow} from './messageRows';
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
  draft: string;
}

const THREAD_RECORD_COLUMNS: (keyof ThreadRecordRow)[] = [
  'id',
  'address',
  'participants',
  'is_archived',
  'is_blocked',
  'is_trusted',
  'is_muted',
  'is_pinned',
  'draft',
];

/** Lists the page after `previous`, oldest first, without messages that await deletion. */
export async function listMessagesAfter(
  database: Database,
  previous: Message | undefined,
): Promise<Message[]> {
  const {timestamp, id} = previous
    ? getCursor(previous)
    : {timestamp: Number.MIN_SAFE_INTEGER, id: 0};
  const rows = await queryJsonRows<MessageRow>(
    database,
    `SELECT json_object(${MESSAGE_FIELDS}) AS json FROM messages m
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
  const rows = await queryJsonRows<ThreadRecordRow>(
    database,
    `SELECT json_object(${buildFields('t', THREAD_RECORD_COLUMNS)}, 'contact_name', c.name) AS json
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
    draft: row.draft,
    rules: {
      isBlocked: row.is_blocked === 1,
      isTrusted: row.is_trusted === 1,
      isMuted: row.is_muted === 1,
      isPinned: row.is_pinned === 1,
    },
  }));
}
