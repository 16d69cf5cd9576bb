import type {Thread} from '../domain/thread';
import type {SqlStatement} from '../native/adapters';
import type {Database} from './createDatabase';
import {createStatement, IN_LIST, toJsonList} from './statements';
import {selectThreads} from './threadRepository';
import {
  buildEmptyThreadDeletion,
  buildThreadInsertion,
} from './threadStatements';
import {buildSummaryStatements} from './threadSummaries';

/** `system` mirrors Android's block list; `app` exists only in this database. */
export type BlockSource = 'system' | 'app';

function buildBlockStatements(
  threadIds: string[],
  source: BlockSource | null,
): SqlStatement[] {
  return [
    buildThreadInsertion(threadIds),
    createStatement(
      `UPDATE threads SET is_blocked = ?, is_system_blocked = ? WHERE id ${IN_LIST}`,
      [
        Number(source !== null),
        Number(source === 'system'),
        toJsonList(threadIds),
      ],
    ),
    ...buildSummaryStatements(threadIds),
    buildEmptyThreadDeletion(threadIds),
  ];
}

/** A null `source` unblocks the thread. */
export function setBlockSource(
  database: Database,
  threadId: string,
  source: BlockSource | null,
): Promise<void> {
  return database.write(buildBlockStatements([threadId], source));
}

/** Makes the system-blocked threads equal to `threadIds`. Writes nothing when they already are. */
export async function saveSystemBlockList(
  database: Database,
  threadIds: string[],
): Promise<void> {
  const rows = await database.query<{id: string}>(
    'SELECT id FROM threads WHERE is_blocked = 1 AND is_system_blocked',
  );
  const storedIds = new Set(rows.map(row => row.id));
  const currentIds = new Set(threadIds);
  const addedIds = [...currentIds].filter(id => !storedIds.has(id));
  const removedIds = [...storedIds].filter(id => !currentIds.has(id));
  if (addedIds.length > 0 || removedIds.length > 0) {
    await database.write([
      ...buildBlockStatements(addedIds, 'system'),
      ...buildBlockStatements(removedIds, null),
    ]);
  }
}

/** Lists the most recently active first, then those without messages. */
export function listBlockedThreads(database: Database): Promise<Thread[]> {
  return selectThreads(
    database,
    't.is_blocked = 1 ORDER BY t.newest_timestamp DESC, t.id',
  );
}

/** Stays true after the code is deleted. The messages are searched too, since new rules can find a code in an old text. */
export async function hasSentCode(
  database: Database,
  threadId: string,
): Promise<boolean> {
  const rows = await database.query(
    `SELECT 1 FROM threads WHERE id = ? AND (has_sent_code OR EXISTS (
       SELECT 1 FROM messages WHERE thread_id = threads.id AND otp_code IS NOT NULL))`,
    [threadId],
  );
  return rows.length > 0;
}
