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

// Skips each thread that has summaries. A thread with only outgoing messages is listed under Safe.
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
  WHERE t.id IN (SELECT value FROM json_each(?)
    WHERE NOT EXISTS (SELECT 1 FROM thread_summaries WHERE thread_id = value))`;

// An inserted message changes no summary when its tab already shows a newer message that
// qualifies for the tab in the same way. The parameter is the number of inserted messages.
const DELETE_SUPERSEDED_SUMMARIES = `DELETE FROM thread_summaries WHERE thread_id IN (
  SELECT thread_id FROM (
    SELECT thread_id, direction, displayed_category, timestamp FROM messages ORDER BY id DESC LIMIT ?
  ) inserted
  WHERE NOT EXISTS (
    SELECT 1 FROM thread_summaries s
    WHERE s.thread_id = inserted.thread_id AND s.timestamp > inserted.timestamp
      AND s.tab = iif(inserted.direction = 'in', inserted.displayed_category, 'all')
      AND (s.tab <> 'safe' OR (SELECT direction FROM messages WHERE id = s.message_id) = 'in')))`;

/**
 * Rebuilds the tab rows of `threadIds`. Every transaction that hides, removes or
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

/**
 * Ends a transaction that inserted `messageCount` messages into `threadIds`. It rebuilds
 * only the threads whose tab rows change, which imported history rarely does.
 */
export function buildInsertionSummaryStatements(
  threadIds: Iterable<string>,
  messageCount: number,
): SqlStatement[] {
  return [
    createStatement(DELETE_SUPERSEDED_SUMMARIES, [messageCount]),
    createStatement(INSERT_SUMMARIES, [toJsonList(threadIds)]),
  ];
}
