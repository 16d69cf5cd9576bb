import type {SqlStatement} from '../native/adapters';
import {createStatement, IN_LIST, toJsonList} from './statements';

const NEWEST_MESSAGE = `SELECT id FROM messages INDEXED BY messages_by_thread
  WHERE thread_id = t.id AND delete_after IS NULL
  ORDER BY timestamp DESC, id DESC LIMIT 1`;

const NEWEST_INCOMING_IN_TAB = `SELECT id FROM messages INDEXED BY messages_by_category
  WHERE thread_id = t.id AND displayed_category = tabs.column1
    AND direction = 'in' AND delete_after IS NULL
  ORDER BY timestamp DESC, id DESC LIMIT 1`;

const HAS_INCOMING = `EXISTS (SELECT 1 FROM messages INDEXED BY messages_by_category
  WHERE thread_id = t.id AND direction = 'in' AND delete_after IS NULL)`;

// A thread with only outgoing messages is listed under Safe.
const INSERT_SUMMARIES = `INSERT INTO thread_summaries
  SELECT t.id, tabs.column1,
    CASE WHEN t.is_blocked THEN 'blocked' WHEN t.is_archived THEN 'archived' ELSE 'inbox' END,
    t.is_pinned, m.timestamp, m.id
  FROM threads t
  CROSS JOIN (VALUES ('all'), ('otp'), ('suspicious'), ('review'), ('safe')) tabs
  CROSS JOIN messages m ON m.id = iif(
    tabs.column1 = 'all' OR (tabs.column1 = 'safe' AND NOT ${HAS_INCOMING}),
    (${NEWEST_MESSAGE}),
    (${NEWEST_INCOMING_IN_TAB})
  )
  WHERE t.id ${IN_LIST}`;

/**
 * Rebuilds the tab rows of `threadIds`. Every transaction that adds, hides or
 * recategorizes a message, or moves or pins a thread, must end with these.
 */
export function buildSummaryStatements(
  threadIds: Iterable<string>,
): SqlStatement[] {
  const threadIdList = toJsonList(threadIds);
  if (threadIdList === '[]') {
    return [];
  }
  return [
    createStatement(`DELETE FROM thread_summaries WHERE thread_id ${IN_LIST}`, [
      threadIdList,
    ]),
    createStatement(INSERT_SUMMARIES, [threadIdList]),
  ];
}
