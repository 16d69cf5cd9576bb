import type {
  InboxTab,
  Thread,
  ThreadFolder,
  ThreadSummary,
} from '../domain/thread';
import type {SqlValue} from '../native/adapters';
import type {Database} from './createDatabase';
import {queryJsonRows} from './jsonRows';
import {
  createPage,
  getCursor,
  NEWEST_CURSOR,
  PAGE_SIZE,
  type Cursor,
  type Page,
} from './paging';
import {createStatement, IN_LIST, toJsonList} from './statements';
import {
  CONTACT_JOIN,
  THREAD_FIELDS,
  THREAD_SUMMARY_FIELDS,
  toThread,
  toThreadSummary,
  type ThreadRow,
  type ThreadSummaryRow,
} from './threadRows';
import {buildSummaryStatements} from './threadSummaries';

export interface ThreadCursor extends Cursor {
  isPinned: boolean;
}

type TabCounts = Record<InboxTab, number>;

const FLAG_COLUMNS = {
  archived: 'is_archived',
  isPinned: 'is_pinned',
  isMuted: 'is_muted',
} as const;

type ThreadFlag = keyof typeof FLAG_COLUMNS;

/** Lists pinned threads first, then newest first. */
export async function listThreads(
  database: Database,
  folder: ThreadFolder,
  tab: InboxTab,
  cursor: ThreadCursor | null,
): Promise<Page<ThreadSummary, ThreadCursor>> {
  const {isPinned, timestamp, id} = cursor ?? {
    ...NEWEST_CURSOR,
    isPinned: true,
  };
  const rows = await queryJsonRows<ThreadSummaryRow>(
    database,
    `SELECT json_object(${THREAD_SUMMARY_FIELDS}) AS json
     FROM thread_summaries s
     CROSS JOIN threads t ON t.id = s.thread_id
     CROSS JOIN messages m ON m.id = s.message_id
     ${CONTACT_JOIN}
     WHERE s.folder = ? AND s.tab = ? AND (s.is_pinned, s.timestamp, s.message_id) < (?, ?, ?)
     ORDER BY s.is_pinned DESC, s.timestamp DESC, s.message_id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [folder, tab, Number(isPinned), timestamp, id],
  );
  return createPage(rows.map(toThreadSummary), ({thread, message}) => ({
    ...getCursor(message),
    isPinned: thread.isPinned,
  }));
}

export async function countThreads(
  database: Database,
  folder: ThreadFolder,
): Promise<TabCounts> {
  const rows = await database.query<{tab: InboxTab; thread_count: number}>(
    'SELECT tab, thread_count FROM thread_counts WHERE folder = ?',
    [folder],
  );
  const counts = {all: 0, otp: 0, suspicious: 0, review: 0, safe: 0};
  for (const row of rows) {
    counts[row.tab] = row.thread_count;
  }
  return counts;
}

/** `clauses` starts with a condition on `t`. */
export async function selectThreads(
  database: Database,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Thread[]> {
  const rows = await queryJsonRows<ThreadRow>(
    database,
    `SELECT json_object('thread_id', t.id, ${THREAD_FIELDS}) AS json
     FROM threads t ${CONTACT_JOIN} WHERE ${clauses}`,
    parameters,
  );
  return rows.map(toThread);
}

export function getThreads(
  database: Database,
  threadIds: string[],
): Promise<Thread[]> {
  return selectThreads(database, `t.id ${IN_LIST}`, [toJsonList(threadIds)]);
}

export async function getThread(
  database: Database,
  threadId: string,
): Promise<Thread | null> {
  const [thread] = await selectThreads(database, 't.id = ?', [threadId]);
  return thread ?? null;
}

export function setThreadFlag(
  database: Database,
  threadIds: string[],
  flag: ThreadFlag,
  value: boolean,
): Promise<void> {
  return database.write([
    createStatement(
      `UPDATE threads SET ${FLAG_COLUMNS[flag]} = ? WHERE id ${IN_LIST}`,
      [Number(value), toJsonList(threadIds)],
    ),
    ...buildSummaryStatements(threadIds),
  ]);
}

export function setThreadTrusted(
  database: Database,
  threadId: string,
  isTrusted: boolean,
): Promise<void> {
  const parameters = [Number(isTrusted), threadId];
  return database.write([
    createStatement(
      'UPDATE threads SET is_trusted = ? WHERE id = ?',
      parameters,
    ),
    createStatement(
      'UPDATE messages SET is_sender_trusted = ? WHERE thread_id = ?',
      parameters,
    ),
    ...buildSummaryStatements([threadId]),
  ]);
}
