import {deleteThread} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildRow,
  buildRows,
} from '../../../../dev/testing/factories';
import {readAllPages} from '../../../../dev/testing/queries';
import {PAGE_SIZE} from '../../../database/paging';

const {friend} = ADDRESSES;

async function searchBodies({services}, query) {
  const results = await readAllPages(cursor =>
    services.search.searchMessages(query, cursor),
  );
  return results.map(({message}) => message.body);
}

test.each([
  ['CAFE', 'Meet at the café'],
  ['café', 'MEET AT THE CAFE'],
  ['привет', 'ПРИВЕТ всем'],
  ['车站', '明天在车站见面'],
  ['station north', 'North exit of the station'],
  ['%', 'Save 20% today'],
  ['_', 'user_name'],
  ["it's", "it's here"],
  ['"', 'She said "yes"'],
  ['\\', 'C:\\temp'],
  ['*', 'Dial *123'],
])('%s matches only %s', async (query, body) => {
  const app = await createTestApp({
    rows: [buildRow({body}), buildRow({body: 'Unrelated'})],
  });

  expect(await searchBodies(app, query)).toEqual([body]);
});

test.each([
  ['a blank query', '  '],
  ['a 100,000-character word', '车'.repeat(100_000)],
  ['SQL syntax', "' OR 1=1 --"],
  [
    '2,000 words',
    Array.from({length: 2000}, (_, index) => `w${index}`).join(' '),
  ],
])('%s matches nothing', async (_, query) => {
  const app = await createTestApp({rows: [buildRow()]});

  expect(await searchBodies(app, query)).toEqual([]);
  expect(await app.services.search.searchThreads(query)).toEqual([]);
});

test('finds a word at the end of a 10,000-character body', async () => {
  const body = `${'long text '.repeat(1000)}postscript`;
  const app = await createTestApp({rows: [buildRow({body})]});

  expect(await searchBodies(app, 'postscript')).toEqual([body]);
});

test('lists matches newest first across pages', async () => {
  const rows = buildRows(PAGE_SIZE * 2 + 1);
  const app = await createTestApp({rows});

  expect(await searchBodies(app, 'message')).toEqual(
    rows.map(row => row.body).reverse(),
  );
});

test('includes archived threads', async () => {
  const app = await createTestApp({rows: [buildRow()]});
  await app.services.threads.setArchived([friend], true);

  expect(await searchBodies(app, 'lunch')).toEqual([BODIES.safe]);
});

test('excludes deleted messages', async () => {
  const app = await createTestApp({rows: [buildRow()]});
  await deleteThread(app);

  expect(await searchBodies(app, 'lunch')).toEqual([]);
});
