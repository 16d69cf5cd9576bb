import type {Thread} from '../domain/thread';
import type {SqlStatement} from '../native/adapters';
import type {Database} from './createDatabase';
import {createStatement, IN_LIST, toJsonList} from './statements';
import {selectThreads} from './threadRepository';
import {
  buildEmptyThreadDeletion,
  buildThreadInsertion,
} from './threadStatements';

export interface Draft {
  threadId: string;
  /** Empty when the thread has no draft. */
  body: string;
  savedAt: number;
}

/**
 * Clears each draft that has been sent since it was saved. It runs in the transaction
 * that stores the sent message, so it also covers a process that died during the send.
 */
export const CLEAR_SENT_DRAFTS = createStatement(
  `UPDATE threads INDEXED BY threads_with_draft SET draft = ''
   WHERE draft <> '' AND EXISTS (
     SELECT 1 FROM messages WHERE thread_id = threads.id AND timestamp >= draft_saved_at
       AND direction = 'out' AND body = draft)`,
);

export function buildDraftStatements(drafts: Draft[]): SqlStatement[] {
  const threadIds = drafts.map(draft => draft.threadId);
  return [
    buildThreadInsertion(threadIds),
    {
      sql: 'UPDATE threads SET draft = ?, draft_saved_at = ? WHERE id = ?',
      parameterRows: drafts.map(({threadId, body, savedAt}) => [
        body,
        savedAt,
        threadId,
      ]),
    },
    buildEmptyThreadDeletion(threadIds),
  ];
}

/** Notifies no change listener, because it runs on every keystroke. */
export function saveDraft(database: Database, draft: Draft): Promise<void> {
  return database.write(buildDraftStatements([draft]), {isSilent: true});
}

export function listDrafts(
  database: Database,
  threadIds: string[],
): Promise<Draft[]> {
  return database.query<Draft>(
    `SELECT id AS threadId, draft AS body, draft_saved_at AS savedAt
     FROM threads WHERE id ${IN_LIST} AND draft <> ''`,
    [toJsonList(threadIds)],
  );
}

/** Lists the threads that have a draft but no message, and so are in no tab; newest first. */
export function listDraftOnlyThreads(database: Database): Promise<Thread[]> {
  return selectThreads(
    database,
    `t.draft <> '' AND NOT t.is_blocked
       AND NOT EXISTS (SELECT 1 FROM thread_summaries WHERE thread_id = t.id)
     ORDER BY t.draft_saved_at DESC`,
  );
}
