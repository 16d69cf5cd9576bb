import {generateInbox} from '../../../../dev/samples/generateInbox';
import {receiveText} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildRow,
  buildRows,
  HOUR_MS,
  START_TIME,
} from '../../../../dev/testing/factories';
import {
  listMessages,
  listSummaries,
  listThreadIds,
} from '../../../../dev/testing/queries';
import {PAGE_SIZE, getCursor} from '../../../database/paging';

const {friend, colleague, bank} = ADDRESSES;

describe('tabs', () => {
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
});

describe('paging', () => {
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
});

describe('archive', () => {
  async function createArchivedThread(row = buildRow()) {
    const app = await createTestApp({rows: [row]});
    await app.services.threads.setArchived([friend], true);
    return app;
  }

  test('moves the thread to the archived list, where sync leaves it', async () => {
    const app = await createArchivedThread();

    await app.relaunch();

    expect(await listThreadIds(app)).toEqual([]);
    expect(await listThreadIds(app, 'all', 'archived')).toEqual([friend]);
  });

  test('can be undone', async () => {
    const app = await createArchivedThread();

    await app.services.threads.setArchived([friend], false);

    expect(await listThreadIds(app)).toEqual([friend]);
  });

  test('a new message unarchives its thread', async () => {
    const app = await createArchivedThread();

    await receiveText(app);

    expect(await listThreadIds(app)).toEqual([friend]);
  });

  test('a new message unarchives a thread that holds a future-dated message', async () => {
    const app = await createArchivedThread(
      buildRow({date: START_TIME + HOUR_MS}),
    );

    await receiveText(app);

    expect(await listThreadIds(app)).toEqual([friend]);
  });

  test('older history does not unarchive its thread', async () => {
    const app = await createArchivedThread();

    app.phone.store.insertRow(buildRow({date: 1000}));
    await app.waitUntilIdle();

    expect(await listThreadIds(app)).toEqual([]);
  });
});

describe('read state', () => {
  const UNREAD_ROWS = [
    buildRow({isRead: false}),
    buildRow({isRead: false, table: 'mms'}),
  ];
  const listSystemReadStates = app =>
    app.phone.store.getRows().map(row => row.isRead);

  test('marking a thread read leaves other threads unread', async () => {
    const app = await createTestApp({
      rows: [...UNREAD_ROWS, buildRow({address: colleague, isRead: false})],
    });

    await app.services.threads.markRead([friend]);

    expect(await app.services.threads.getThread(friend)).toMatchObject({
      unreadCount: 0,
    });
    expect(await app.services.threads.getThread(colleague)).toMatchObject({
      unreadCount: 1,
    });
  });

  test('is written to both tables of the system store', async () => {
    const app = await createTestApp({rows: UNREAD_ROWS});

    await app.services.threads.markRead([friend]);

    expect(listSystemReadStates(app)).toEqual([true, true]);
  });

  test('set without the role, it reaches the system store when the role returns', async () => {
    const app = await createTestApp({rows: UNREAD_ROWS});
    app.phone.changeSystemSettings({isRoleHeld: false});
    await app.services.threads.markRead([friend]);
    expect(listSystemReadStates(app)).toEqual([false, false]);

    app.phone.changeSystemSettings({isRoleHeld: true});
    await app.waitUntilIdle();

    expect(listSystemReadStates(app)).toEqual([true, true]);
  });
});
