import type {Thread, ThreadSummary} from '../domain/thread';
import type {Category} from '../domain/verdict';
import {buildFields} from './jsonRows';
import {MESSAGE_FIELDS, toMessage, type MessageRow} from './messageRows';

export interface ThreadRow {
  thread_id: string;
  thread_address: string;
  participants: string | null;
  display_name: string | null;
  contact_id: string | null;
  photo_uri: string | null;
  last_message_id: number | null;
  last_incoming_category: Category | null;
  unread_count: number;
  is_archived: number;
  is_pinned: number;
  is_muted: number;
  is_blocked: number;
  is_trusted: number;
  draft: string;
}

export type ThreadSummaryRow = ThreadRow & MessageRow;

/** Joins the contact of thread `t` as `c`. */
export const CONTACT_JOIN =
  'LEFT JOIN contacts c ON c.normalized_address = t.id';

const THREAD_COLUMNS: (keyof ThreadRow)[] = [
  'participants',
  'is_archived',
  'is_pinned',
  'is_muted',
  'is_blocked',
  'is_trusted',
  'draft',
];

/** The `json_object` arguments of `ThreadRow` except `thread_id`, for `threads t` with `CONTACT_JOIN`. */
export const THREAD_FIELDS = `${buildFields('t', THREAD_COLUMNS)},
  'thread_address', t.address, 'contact_id', c.contact_id, 'photo_uri', c.photo_uri,
  'display_name', iif(t.participants IS NULL, c.name, (
    SELECT group_concat(coalesce(member.name, participant.value), ', ')
    FROM json_each(t.participants) participant
    LEFT JOIN contacts member ON member.normalized_address = participant.value
  )),
  'last_message_id', (SELECT message_id FROM thread_summaries WHERE thread_id = t.id AND tab = 'all'),
  'last_incoming_category', (SELECT displayed_category FROM messages INDEXED BY messages_by_thread
    WHERE thread_id = t.id AND direction = 'in' AND delete_after IS NULL
    ORDER BY timestamp DESC, id DESC LIMIT 1),
  'unread_count', (SELECT count(*) FROM messages INDEXED BY unread_messages
    WHERE thread_id = t.id AND is_read = 0 AND delete_after IS NULL)`;

/** The `json_object` arguments of `ThreadSummaryRow`. */
export const THREAD_SUMMARY_FIELDS = `${THREAD_FIELDS}, ${MESSAGE_FIELDS}`;

export function toThread(row: ThreadRow): Thread {
  return {
    id: row.thread_id,
    address: row.thread_address,
    participants:
      row.participants === null
        ? []
        : (JSON.parse(row.participants) as string[]),
    displayName: row.display_name,
    contactId: row.contact_id,
    photoUri: row.photo_uri,
    lastMessageId:
      row.last_message_id === null ? null : String(row.last_message_id),
    lastIncomingCategory: row.last_incoming_category,
    unreadCount: row.unread_count,
    archived: row.is_archived === 1,
    isPinned: row.is_pinned === 1,
    isMuted: row.is_muted === 1,
    isBlocked: row.is_blocked === 1,
    isTrusted: row.is_trusted === 1,
    draft: row.draft,
  };
}

export function toThreadSummary(row: ThreadSummaryRow): ThreadSummary {
  return {thread: toThread(row), message: toMessage(row)};
}
