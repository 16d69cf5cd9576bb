import {createSqliteDriver} from '../../../dev/testing/sqliteDriver';
import {listBlockedThreads} from '../blockRepository';
import {createDatabase, type Database} from '../createDatabase';
import {listDraftOnlyThreads} from '../draftRepository';
import {
  getMessage,
  hasPendingSends,
  listCodes,
  listMessagesReceivedAt,
  listThreadMessages,
  listUnreadMessages,
} from '../messageRepository';
import {NEWEST_CURSOR} from '../paging';
import {listUnreadThreadIds} from '../readStateRepository';
import {searchMessages, searchThreads} from '../searchRepository';
import {listLocalHeaders} from '../syncRepository';
import {countThreads, getThread, listThreads} from '../threadRepository';
import {listOutdatedMessages} from '../verdictRepository';

type RunQuery = (database: Database) => Promise<unknown>;

const TABLE_SCAN =
  /^SCAN (messages|threads|thread_summaries|thread_counts|[mts])$/;

/** Resolves to the steps of SQLite's plan for each query that `runQuery` makes. */
async function listPlanSteps(runQuery: RunQuery): Promise<string[]> {
  const database = createDatabase(createSqliteDriver());
  const steps: string[] = [];
  await runQuery({
    ...database,
    async query(sql, parameters) {
      const rows = await database.query<{detail: string}>(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters,
      );
      steps.push(...rows.map(row => row.detail));
      return [];
    },
  });
  return steps;
}

const PAGE_QUERIES: [string, RunQuery][] = [
  ['an inbox page', database => listThreads(database, 'inbox', 'otp', null)],
  [
    'older messages',
    database => listThreadMessages(database, 'A', 'older', NEWEST_CURSOR),
  ],
  [
    'newer messages',
    database => listThreadMessages(database, 'A', 'newer', NEWEST_CURSOR),
  ],
  ['recent codes', database => listCodes(database, 0, null)],
  ['a message search', database => searchMessages(database, ['code'], null)],
  ['unread messages', database => listUnreadMessages(database, 'A', 6)],
];

const OTHER_QUERIES: [string, RunQuery][] = [
  ['tab counts', database => countThreads(database, 'inbox')],
  ['a thread', database => getThread(database, 'A')],
  ['a message', database => getMessage(database, '1')],
  [
    'a sender search',
    database => searchThreads(database, {terms: ['a'], digits: null}),
  ],
  ['drafts', listDraftOnlyThreads],
  ['blocked threads', listBlockedThreads],
  ['unread threads', database => listUnreadThreadIds(database, 'all')],
  ['pending sends', hasPendingSends],
  ['a delivery', database => listMessagesReceivedAt(database, false, 0)],
  ['a header batch', database => listLocalHeaders(database, false, 0, 1)],
  ['outdated verdicts', database => listOutdatedMessages(database, 1, 500)],
];

test.each([...PAGE_QUERIES, ...OTHER_QUERIES])(
  'the query for %s scans no table',
  async (_name, runQuery) => {
    const steps = await listPlanSteps(runQuery);

    expect(steps).not.toEqual([]);
    expect(steps.filter(step => TABLE_SCAN.test(step))).toEqual([]);
  },
);

test.each(PAGE_QUERIES)(
  'the query for %s takes its order from an index',
  async (_name, runQuery) => {
    const steps = await listPlanSteps(runQuery);

    expect(steps.filter(step => step.includes('ORDER BY'))).toEqual([]);
  },
);
