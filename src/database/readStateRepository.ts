import type {InboxTab} from '../domain/thread';
import type {StoreKey} from '../native/NativeTextwardSms';
import type {Database} from './createDatabase';
import {createStatement, IN_LIST, toJsonList} from './statements';

/** A local change that the system store has yet to receive. The `StoreKey` fields identify the store row. */
export interface PendingWrite extends StoreKey {
  messageId: number;
  threadId: string;
}

export const PENDING_WRITE_COLUMNS =
  'id AS messageId, thread_id AS threadId, system_id AS id, timestamp AS date, address';

/** Writes nothing, and so notifies no listener, when the threads have no unread message. */
export async function markThreadsRead(
  database: Database,
  threadIds: string[],
): Promise<void> {
  const unreadCondition = `is_read = 0 AND delete_after IS NULL AND thread_id ${IN_LIST}`;
  const parameters = [toJsonList(threadIds)];
  const unreadRows = await database.query(
    `SELECT 1 FROM messages WHERE ${unreadCondition} LIMIT 1`,
    parameters,
  );
  if (unreadRows.length > 0) {
    await database.write(
      [
        createStatement(
          `UPDATE messages SET is_read = 1, is_read_pending = 1 WHERE ${unreadCondition}`,
          parameters,
        ),
      ],
      {defersCheckpoint: true},
    );
  }
}

/** Marks the newest incoming message of each thread. */
export function markThreadsUnread(
  database: Database,
  threadIds: string[],
): Promise<void> {
  return database.write([
    {
      sql: `UPDATE messages SET is_read = 0, is_read_pending = 1 WHERE id = (
              SELECT id FROM messages INDEXED BY messages_by_thread
              WHERE thread_id = ? AND direction = 'in' AND delete_after IS NULL
              ORDER BY timestamp DESC, id DESC LIMIT 1)`,
      parameterRows: threadIds.map(threadId => [threadId]),
    },
  ]);
}

/** Lists the Inbox threads of `tab` that have an unread message. */
export async function listUnreadThreadIds(
  database: Database,
  tab: InboxTab,
): Promise<string[]> {
  const rows = await database.query<{thread_id: string}>(
    `SELECT DISTINCT m.thread_id FROM messages m INDEXED BY unread_messages
     CROSS JOIN thread_summaries s ON s.thread_id = m.thread_id AND s.tab = ?
     WHERE m.is_read = 0 AND m.delete_after IS NULL AND s.folder = 'inbox'`,
    [tab],
  );
  return rows.map(row => row.thread_id);
}

export function listPendingReadStates(
  database: Database,
  filter: {isMms: boolean; isRead: boolean; afterId: number; limit: number},
): Promise<PendingWrite[]> {
  return database.query<PendingWrite>(
    `SELECT ${PENDING_WRITE_COLUMNS} FROM messages INDEXED BY pending_read_states
     WHERE is_read_pending = 1 AND is_mms = ? AND is_read = ? AND system_id IS NOT NULL
       AND messages.id > ?
     ORDER BY messages.id LIMIT ?`,
    [Number(filter.isMms), Number(filter.isRead), filter.afterId, filter.limit],
  );
}

/** A message whose state has changed again since `isRead` was written stays pending. */
export async function confirmReadStates(
  database: Database,
  writes: PendingWrite[],
  isRead: boolean,
): Promise<void> {
  if (writes.length === 0) {
    return;
  }
  await database.write([
    createStatement(
      `UPDATE messages SET is_read_pending = 0 WHERE id ${IN_LIST} AND is_read = ?`,
      [toJsonList(writes.map(write => write.messageId)), Number(isRead)],
    ),
  ]);
}
