import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildRow,
  START_TIME,
} from '../../../../dev/testing/factories';
import {listSummaries} from '../../../../dev/testing/queries';

const {friend, colleague, stranger} = ADDRESSES;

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

test('a read state is written to both tables of the system store', async () => {
  const app = await createTestApp({rows: UNREAD_ROWS});

  await app.services.threads.markRead([friend]);

  expect(listSystemReadStates(app)).toEqual([true, true]);
});

test('a read state set without the role reaches the system store when the role returns', async () => {
  const app = await createTestApp({rows: UNREAD_ROWS});
  app.phone.changeSystemSettings({isRoleHeld: false});
  await app.services.threads.markRead([friend]);
  expect(listSystemReadStates(app)).toEqual([false, false]);

  app.phone.changeSystemSettings({isRoleHeld: true});
  await app.waitUntilIdle();

  expect(listSystemReadStates(app)).toEqual([true, true]);
});

test('markUnread writes the newest incoming message to the system store', async () => {
  const app = await createTestApp({
    rows: [
      buildRow(),
      buildRow({body: 'Newest incoming', date: START_TIME - 2}),
      buildRow({box: 'sent', date: START_TIME - 1}),
    ],
  });
  await app.services.threads.markUnread([friend]);
  expect(app.phone.store.getRows().filter(row => !row.isRead)).toMatchObject([
    {body: 'Newest incoming'},
  ]);
});

test('markAllRead leaves the threads of other tabs unread', async () => {
  const app = await createTestApp({
    rows: [
      buildRow({isRead: false}),
      buildRow({isRead: false, address: stranger, body: BODIES.suspicious}),
    ],
  });
  await app.services.threads.markAllRead('suspicious');
  const summaries = await listSummaries(app);
  expect(summaries.filter(({thread}) => thread.unreadCount > 0)).toMatchObject([
    {thread: {id: friend}},
  ]);
});
