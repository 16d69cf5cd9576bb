import type {Category} from '../domain/verdict';
import type {SqlStatement} from '../native/adapters';
import type {Database} from './createDatabase';
import {
  buildDraftStatements,
  CLEAR_SENT_DRAFTS,
  type Draft,
} from './draftRepository';
import {PENDING_WRITE_COLUMNS, type PendingWrite} from './readStateRepository';
import {createStatement, IN_LIST, toJsonList} from './statements';
import {buildEmptyThreadDeletion} from './threadStatements';
import {buildSummaryStatements} from './threadSummaries';

/** A fixed set of messages with the threads that hold them. */
export interface MessageSelection {
  messageIds: number[];
  threadIds: string[];
  /** The drafts that are deleted and restored with whole threads. */
  drafts?: Draft[];
}

/** Lists the visible messages of `threadIds`, and their distinct categories. An outgoing message counts as safe. */
export async function readThreadContents(
  database: Database,
  threadIds: string[],
): Promise<{messageIds: number[]; categories: Category[]}> {
  // One row of JSON arrays is read several times faster than a row per message.
  const [row] = await database.query<{ids: string; categories: string}>(
    `SELECT json_group_array(id) AS ids,
       json_group_array(DISTINCT iif(direction = 'in', displayed_category, 'safe')) AS categories
     FROM messages WHERE delete_after IS NULL AND thread_id ${IN_LIST}`,
    [toJsonList(threadIds)],
  );
  return {
    messageIds: JSON.parse(row?.ids ?? '[]') as number[],
    categories: JSON.parse(row?.categories ?? '[]') as Category[],
  };
}

/**
 * Hides the messages until they are deleted from the system store, which happens
 * after `deleteAfter`; null restores them. A hidden row stops sync from importing it again.
 */
export function setDeletionTime(
  database: Database,
  {messageIds, threadIds, drafts = []}: MessageSelection,
  deleteAfter: number | null,
): Promise<void> {
  return database.write(
    [
      createStatement(
        `UPDATE messages SET delete_after = ? WHERE id ${IN_LIST}`,
        [deleteAfter, toJsonList(messageIds)],
      ),
      ...buildDraftStatements(
        deleteAfter === null
          ? drafts
          : drafts.map(draft => ({...draft, body: ''})),
      ),
      CLEAR_SENT_DRAFTS,
      ...buildSummaryStatements(threadIds),
    ],
    {defersCheckpoint: true},
  );
}

export function listDueDeletions(
  database: Database,
  filter: {isMms: boolean; now: number; afterId: number; limit: number},
): Promise<PendingWrite[]> {
  return database.query<PendingWrite>(
    `SELECT ${PENDING_WRITE_COLUMNS} FROM messages INDEXED BY pending_deletions
     WHERE delete_after <= ? AND is_mms = ? AND system_id IS NOT NULL AND messages.id > ?
     ORDER BY messages.id LIMIT ?`,
    [filter.now, Number(filter.isMms), filter.afterId, filter.limit],
  );
}

async function eraseMessages(
  database: Database,
  {messageIds, threadIds}: MessageSelection,
  summaryStatements: SqlStatement[],
): Promise<void> {
  if (messageIds.length === 0) {
    return;
  }
  await database.write([
    createStatement(`DELETE FROM messages WHERE id ${IN_LIST}`, [
      toJsonList(messageIds),
    ]),
    ...summaryStatements,
    buildEmptyThreadDeletion(threadIds),
  ]);
  // secure_delete clears the main file only; the WAL keeps old pages until it is truncated.
  await database.query('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Removes the rows, and each emptied thread that holds no rule or draft, leaving no text in the files. */
export function purgeMessages(
  database: Database,
  selection: MessageSelection,
): Promise<void> {
  return eraseMessages(
    database,
    selection,
    buildSummaryStatements(selection.threadIds),
  );
}

/** Like `purgeMessages`, for hidden rows. No summary names them, and a rebuild would read each remaining one. */
export function purgeHiddenMessages(
  database: Database,
  selection: MessageSelection,
): Promise<void> {
  return eraseMessages(database, selection, []);
}
