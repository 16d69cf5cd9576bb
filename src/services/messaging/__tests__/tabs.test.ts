import {generateInbox} from '../../../../dev/samples/generateInbox';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildRow,
  buildRows,
  START_TIME,
} from '../../../../dev/testing/factories';
import {
  listMessages,
  listSummaries,
  listThreadIds,
} from '../../../../dev/testing/queries';

const {friend, bank} = ADDRESSES;

const BANK_ROWS = buildRows(3, index => ({
  address: bank,
  body: [BODIES.otp, BODIES.suspicious, BODIES.safe][index],
}));

test('a thread is counted in each tab for which it has an incoming message', async () => {
  const app = await createTestApp({rows: [...BANK_ROWS, ...buildRows(2)]});

  expect(await app.services.threads.countThreads('inbox')).toEqual({
    all: 2,
    otp: 1,
    suspicious: 1,
    review: 0,
    safe: 2,
  });
});

test('a row shows the latest message of its tab', async () => {
  const app = await createTestApp({rows: BANK_ROWS});

  expect(await listSummaries(app, 'otp')).toMatchObject([
    {message: {body: BODIES.otp}},
  ]);
});

test('a thread with only outgoing messages is Safe', async () => {
  const app = await createTestApp({rows: [buildRow({box: 'sent'})]});

  expect(await listThreadIds(app, 'safe')).toEqual([friend]);
});

test('a reply does not make a suspicious thread Safe', async () => {
  const app = await createTestApp({
    rows: [buildRow({body: BODIES.suspicious}), buildRow({box: 'sent'})],
  });

  expect(await listThreadIds(app, 'safe')).toEqual([]);
});

test.each([
  ['suspicious', [BODIES.safe, BODIES.suspicious]],
  ['safe', [BODIES.suspicious, BODIES.safe]],
  [null, []],
])('after a reply, lastIncomingCategory is %s', async (expected, bodies) => {
  const app = await createTestApp({
    rows: [
      ...buildRows(bodies.length, index => ({body: bodies[index]})),
      buildRow({box: 'sent'}),
    ],
  });

  const thread = await app.services.threads.getThread(friend);

  expect(thread.lastIncomingCategory).toBe(expected);
});

test('an override moves the thread to its tab', async () => {
  const app = await createTestApp({
    rows: [buildRow({body: BODIES.suspicious})],
  });
  const [message] = await listMessages(app);

  await app.services.messages.setOverride(message, 'safe');

  expect(await app.services.threads.countThreads('inbox')).toMatchObject({
    suspicious: 0,
    safe: 1,
  });
});

test('undoing an override restores the local verdict', async () => {
  const app = await createTestApp({
    rows: [buildRow({body: BODIES.suspicious})],
  });
  const [message] = await listMessages(app);
  await app.services.messages.setOverride(message, 'safe');

  await app.services.messages.setOverride(message, null);

  expect(await listSummaries(app, 'suspicious')).toMatchObject([
    {message: {categorySource: 'local'}},
  ]);
});

test.each(['all', 'otp', 'suspicious', 'review', 'safe'])(
  'the count of the %s tab equals the length of its list',
  async tab => {
    const app = await createTestApp(
      generateInbox({messageCount: 1100, threadCount: 120, now: START_TIME}),
    );

    const counts = await app.services.threads.countThreads('inbox');

    expect(counts[tab]).toBeGreaterThan(0);
    expect(await listThreadIds(app, tab)).toHaveLength(counts[tab]);
  },
);
