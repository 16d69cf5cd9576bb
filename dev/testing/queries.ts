import {NEWEST_CURSOR, type Page} from '../../src/database/paging';
import type {ThreadCursor} from '../../src/database/threadRepository';
import type {Message} from '../../src/domain/message';
import type {
  InboxTab,
  ThreadFolder,
  ThreadSummary,
} from '../../src/domain/thread';
import type {TestApp} from './createTestApp';
import {ADDRESSES} from './factories';

export async function readAllPages<Item, Cursor>(
  readPage: (cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: Cursor | null = null;
  do {
    const page: Page<Item, Cursor> = await readPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}

export function listSummaries(
  {services}: TestApp,
  tab: InboxTab = 'all',
  folder: ThreadFolder = 'inbox',
): Promise<ThreadSummary[]> {
  return readAllPages((cursor: ThreadCursor | null) =>
    services.threads.listThreads(folder, tab, cursor),
  );
}

export async function listThreadIds(
  app: TestApp,
  tab?: InboxTab,
  folder?: ThreadFolder,
): Promise<string[]> {
  const summaries = await listSummaries(app, tab, folder);
  return summaries.map(({thread}) => thread.id);
}

/** Lists a whole thread, oldest first. */
export async function listMessages(
  {services}: TestApp,
  threadId = ADDRESSES.friend,
): Promise<Message[]> {
  const messages = await readAllPages((cursor: typeof NEWEST_CURSOR | null) =>
    services.messages.listThreadMessages(
      threadId,
      'older',
      cursor ?? NEWEST_CURSOR,
    ),
  );
  return messages.reverse();
}

export async function listBodies(
  app: TestApp,
  threadId?: string,
): Promise<string[]> {
  const messages = await listMessages(app, threadId);
  return messages.map(message => message.body);
}

export function listSystemBodies({phone}: TestApp): (string | null)[] {
  return phone.store.getRows().map(row => row.body);
}

/** Counts every row of the `messages` table, hidden ones included. */
export function countMessageRows({sql}: TestApp): number {
  return sql.inspect('SELECT id FROM messages').length;
}
