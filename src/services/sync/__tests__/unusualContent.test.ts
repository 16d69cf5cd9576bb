import {receiveText} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {BODIES, buildRow, buildRows} from '../../../../dev/testing/factories';
import {listBodies, listMessages} from '../../../../dev/testing/queries';

test('a null body is stored as empty', async () => {
  const app = await createTestApp();

  await receiveText(app, {body: null});

  expect(await listBodies(app)).toEqual(['']);
});

test('a null address is stored in the unknown sender thread', async () => {
  const app = await createTestApp();

  await receiveText(app, {address: null});

  expect(await listBodies(app, '')).toEqual([BODIES.safe]);
});

test.each([
  ['10,000 characters', 'long text '.repeat(1000)],
  ['SQL syntax', `'); DROP TABLE messages; -- "100%" ?`],
  ['text around a NUL character', 'Before\0after'],
  ['emoji and right-to-left text', '👩‍👩‍👧 مرحبا'],
])('a body of %s is stored unchanged', async (_, body) => {
  const app = await createTestApp();

  await receiveText(app, {body});

  expect(await listBodies(app)).toEqual([body]);
});

test.each([
  ['high', 'a\ud83db'],
  ['low', 'a\ude00b'],
])('an unpaired %s surrogate is stored as U+FFFD', async (_, body) => {
  const app = await createTestApp({rows: [buildRow({body})]});

  expect(await listBodies(app)).toEqual(['a\ufffdb']);
});

test.each([
  ['an unpaired surrogate', 'Cut off \ud83d'],
  ['a NUL character', 'Before\0after'],
])('a body with %s keeps its identity after a renumbering', async (_, body) => {
  const app = await createTestApp({rows: buildRows(2, () => ({body}))});
  const [{id}] = await listMessages(app);

  app.phone.store.renumberRows();
  await app.waitUntilIdle();

  expect(await listMessages(app)).toMatchObject([{id}, {}]);
});
