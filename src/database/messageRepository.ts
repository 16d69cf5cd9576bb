import type {Message} from '../domain/message';
import type {ThreadSummary} from '../domain/thread';
import type {SqlValue} from '../native/adapters';
import type {Database} from './createDatabase';
import {queryJsonRows} from './jsonRows';
import {MESSAGE_FIELDS, toMessage, type MessageRow} from './messageRows';
import {
  createPage,
  getCursor,
  NEWEST_CURSOR,
  PAGE_SIZE,
  type Cursor,
  type Page,
} from './paging';
import {
  CONTACT_JOIN,
  THREAD_SUMMARY_FIELDS,
  toThreadSummary,
  type ThreadSummaryRow,
} from './threadRows';

/** Selects the messages that are not awaiting deletion. `clauses` starts with a condition on `m`. */
async function selectMessages(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): Promise<Message[]> {
  const rows = await queryJsonRows<MessageRow>(
    database,
    `SELECT json_object(${MESSAGE_FIELDS}) AS json FROM messages m
     WHERE m.delete_after IS NULL AND ${clauses}`,
    parameters,
  );
  return rows.map(toMessage);
}

/** Pages through the messages that match `condition` across threads, newest first, walking `index`. */
export async function selectMessagePage(
  database: Database,
  filter: {index: string; condition: string; parameters: SqlValue[]},
  cursor: Cursor | null,
): Promise<Page<ThreadSummary>> {
  const {timestamp, id} = cursor ?? NEWEST_CURSOR;
  const rows = await queryJsonRows<ThreadSummaryRow>(
    database,
    `SELECT json_object(${THREAD_SUMMARY_FIELDS}) AS json
     FROM messages m INDEXED BY ${filter.index}
     CROSS JOIN threads t ON t.id = m.thread_id
     ${CONTACT_JOIN}
     WHERE ${filter.condition} AND m.delete_after IS NULL AND (m.timestamp, m.id) < (?, ?)
     ORDER BY m.timestamp DESC, m.id DESC LIMIT ${PAGE_SIZE + 1}`,
    [...filter.parameters, timestamp, id],
  );
  return createPage(rows.map(toThreadSummary), item => getCursor(item.message));
}

export async function getMessage(
  database: Database,
  messageId: string,
): Promise<Message | null> {
  const [message] = await selectMessages(database, 'm.id = ?', [
    Number(messageId),
  ]);
  return message ?? null;
}

/** Pages away from `cursor`, which is excluded: newest first for `older`, oldest first for `newer`. */
export async function listThreadMessages(
  database: Database,
  threadId: string,
  direction: 'older' | 'newer',
  cursor: Cursor,
): Promise<Page<Message>> {
  const [comparison, order] =
    direction === 'older' ? ['<', 'DESC'] : ['>', 'ASC'];
  const messages = await selectMessages(
    database,
    `m.thread_id = ? AND (m.timestamp, m.id) ${comparison} (?, ?)
     ORDER BY m.timestamp ${order}, m.id ${order} LIMIT ${PAGE_SIZE + 1}`,
    [threadId, cursor.timestamp, cursor.id],
  );
  return createPage(messages, getCursor);
}

/** Lists the newest unread messages of a thread, newest first. */
export function listUnreadMessages(
  database: Database,
  threadId: string,
  limit: number,
): Promise<Message[]> {
  return selectMessages(
    database,
    'm.thread_id = ? AND m.is_read = 0 ORDER BY m.timestamp DESC, m.id DESC LIMIT ?',
    [threadId, limit],
  );
}

/** Lists the incoming messages of one table received at exactly `timestamp`, oldest first. */
export function listMessagesReceivedAt(
  database: Database,
  isMms: boolean,
  timestamp: number,
): Promise<Message[]> {
  return selectMessages(
    database,
    `m.timestamp = ? AND m.is_mms = ? AND m.direction = 'in' ORDER BY m.id`,
    [timestamp, Number(isMms)],
  );
}

/** Lists the codes received since `minTimestamp`, without suspicious messages and blocked senders. */
export function listCodes(
  database: Database,
  minTimestamp: number,
  cursor: Cursor | null,
): Promise<Page<ThreadSummary>> {
  return selectMessagePage(
    database,
    {
      index: 'messages_with_code',
      condition: `m.otp_code IS NOT NULL AND m.timestamp >= ?
        AND m.displayed_category <> 'suspicious' AND NOT t.is_blocked`,
      parameters: [minTimestamp],
    },
    cursor,
  );
}

/** Returns the SIM of the thread's newest message that names one, or -1. */
export async function getThreadSubscriptionId(
  database: Database,
  threadId: string,
): Promise<number> {
  const [row] = await database.query<{subscription_id: number}>(
    `SELECT subscription_id FROM messages WHERE thread_id = ? AND subscription_id >= 0
     ORDER BY timestamp DESC, id DESC LIMIT 1`,
    [threadId],
  );
  return row?.subscription_id ?? -1;
}

export async function hasPendingSends(database: Database): Promise<boolean> {
  const rows = await database.query(
    `SELECT 1 FROM messages WHERE status = 'sending' LIMIT 1`,
  );
  return rows.length > 0;
}

export async function countMessages(database: Database): Promise<number> {
  const [row] = await database.query<{message_count: number}>(
    `SELECT (SELECT count(*) FROM messages)
       - (SELECT count(*) FROM messages WHERE delete_after IS NOT NULL) AS message_count`,
  );
  return row?.message_count ?? 0;
}
