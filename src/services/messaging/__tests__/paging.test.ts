import {receiveText} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  buildRows,
  START_TIME,
} from '../../../../dev/testing/factories';
import {listMessages, listThreadIds} from '../../../../dev/testing/queries';
import {getCursor, PAGE_SIZE} from '../../../database/paging';

const {friend} = ADDRESSES;

const getShortCode = index => String(20_000 + index);

test('lists threads newest first across pages', async () => {
  const rows = buildRows(PAGE_SIZE * 2 + 5, index => ({
    address: getShortCode(index),
  }));
  const app = await createTestApp({rows});

  expect(await listThreadIds(app)).toEqual(
    rows.map(row => row.address).reverse(),
  );
});

test('lists each thread once when all share a timestamp', async () => {
  const rows = buildRows(PAGE_SIZE * 2, index => ({
    address: getShortCode(index),
    date: START_TIME,
  }));
  const app = await createTestApp({rows});

  expect((await listThreadIds(app)).sort()).toEqual(
    rows.map(row => row.address),
  );
});

test('a new thread does not shift the next page', async () => {
  const app = await createTestApp({
    rows: buildRows(PAGE_SIZE + 1, index => ({address: getShortCode(index)})),
  });
  const {nextCursor} = await app.services.threads.listThreads(
    'inbox',
    'all',
    null,
  );
  await receiveText(app);

  const page = await app.services.threads.listThreads(
    'inbox',
    'all',
    nextCursor,
  );

  expect(page).toMatchObject({
    items: [{thread: {id: getShortCode(0)}}],
    nextCursor: null,
  });
});

test('pages toward newer messages from a message', async () => {
  const app = await createTestApp({rows: buildRows(4)});
  const [, secondMessage] = await listMessages(app);

  const page = await app.services.messages.listThreadMessages(
    friend,
    'newer',
    getCursor(secondMessage),
  );

  expect(page.items.map(message => message.body)).toEqual([
    'Message 2',
    'Message 3',
  ]);
});
