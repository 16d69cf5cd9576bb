import {foldText} from '../domain/text/foldText';
import type {SqlStatement} from '../native/adapters';
import {createStatement, IN_LIST, toJsonList} from './statements';

/** Creates each missing thread, so that a rule or a draft can precede its first message. */
export function buildThreadInsertion(threadIds: string[]): SqlStatement {
  return {
    sql: `INSERT OR IGNORE INTO threads (id, address, search_text, newest_timestamp)
          VALUES (?, ?, ?, 0)`,
    parameterRows: threadIds.map(id => [id, id, foldText(id)]),
  };
}

/** Deletes each thread that has no message, rule or draft, and whose sender never sent a code. */
export function buildEmptyThreadDeletion(threadIds: string[]): SqlStatement {
  return createStatement(
    `DELETE FROM threads WHERE id ${IN_LIST}
       AND NOT (is_muted OR is_blocked OR is_trusted OR has_sent_code) AND draft = ''
       AND NOT EXISTS (SELECT 1 FROM messages WHERE thread_id = threads.id)`,
    [toJsonList(threadIds)],
  );
}
