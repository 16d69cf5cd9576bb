import {generateInbox} from '../../../../dev/samples/generateInbox';
import {deleteThread, receiveText} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildRow,
  buildRows,
  MINUTE_MS,
  START_TIME,
} from '../../../../dev/testing/factories';
import {
  listBodies,
  listMessages,
  listSummaries,
  listSystemBodies,
} from '../../../../dev/testing/queries';

/** Applies `changeStore` while the app's process is not running, then launches the app. */
async function changeStoreWhileClosed(app, changeStore) {
  await app.relaunch({hasUi: false});
  changeStore(app.phone.store);
  await app.relaunch();
}

describe('changes by another app', () => {
  test('an insert appears while the app is open', async () => {
    const app = await createTestApp();

    app.phone.store.insertRow(buildRow());
    await app.waitUntilIdle();

    expect(await listBodies(app)).toEqual([BODIES.safe]);
  });

  test('an old row inserted while the app was closed appears at launch', async () => {
    const app = await createTestApp({rows: buildRows(600)});

    await changeStoreWhileClosed(app, store =>
      store.insertRow(buildRow({address: ADDRESSES.colleague, date: 1000})),
    );

    expect(await listBodies(app, ADDRESSES.colleague)).toEqual([BODIES.safe]);
  });

  test('a deletion removes the message', async () => {
    const app = await createTestApp({rows: buildRows(2)});

    app.phone.store.deleteRow(app.phone.store.getRows()[0]);
    await app.waitUntilIdle();

    expect(await listBodies(app)).toEqual(['Message 1']);
  });

  test('marking a message read clears the unread count', async () => {
    const app = await createTestApp({rows: [buildRow({isRead: false})]});

    app.phone.store.updateRow(app.phone.store.getRows()[0], {isRead: true});
    await app.waitUntilIdle();

    expect(await listSummaries(app)).toMatchObject([
      {thread: {unreadCount: 0}},
    ]);
  });

  test('a text stored while the role was lost appears when it returns', async () => {
    const app = await createTestApp();
    app.phone.changeSystemSettings({isRoleHeld: false});
    await receiveText(app);
    expect(await listBodies(app)).toEqual([]);

    app.phone.changeSystemSettings({isRoleHeld: true});
    await app.waitUntilIdle();

    expect(await listBodies(app)).toEqual([BODIES.safe]);
  });
});

describe('reused and renumbered ids', () => {
  test('a row with a reused id is a new message without the old override', async () => {
    const app = await createTestApp({rows: [buildRow({body: 'Old'})]});
    const [oldMessage] = await listMessages(app);
    await app.services.messages.setOverride(oldMessage, 'suspicious');

    await changeStoreWhileClosed(app, store => {
      store.deleteRow(store.getRows()[0]);
      store.insertRow(buildRow({body: 'New', date: START_TIME}));
    });

    expect(await listMessages(app)).toMatchObject([
      {body: 'New', systemId: oldMessage.systemId, userOverride: null},
    ]);
  });

  test('renumbering keeps each message and its override', async () => {
    const app = await createTestApp({rows: buildRows(3)});
    const [message] = await listMessages(app);
    await app.services.messages.setOverride(message, 'suspicious');

    await changeStoreWhileClosed(app, store => store.renumberRows());

    expect(await listMessages(app)).toMatchObject([
      {id: message.id, systemId: 3, userOverride: 'suspicious'},
      {systemId: 2, userOverride: null},
      {systemId: 1, userOverride: null},
    ]);
  });

  test('renumbering a varied inbox adds and removes nothing', async () => {
    const app = await createTestApp(
      generateInbox({messageCount: 1500, threadCount: 80, now: START_TIME}),
    );
    const selectRows = () =>
      app.sql.inspect('SELECT id, body FROM messages ORDER BY id');
    const rowsBefore = selectRows();

    await changeStoreWhileClosed(app, store => store.renumberRows());

    expect(selectRows()).toEqual(rowsBefore);
  });

  test('MMS of one second that exchange ids stay linked to their own rows', async () => {
    const app = await createTestApp({
      rows: [
        buildRow({table: 'mms', body: 'From a friend'}),
        buildRow({
          table: 'mms',
          body: 'From a colleague',
          address: ADDRESSES.colleague,
        }),
      ],
    });
    await changeStoreWhileClosed(app, store => store.renumberRows());

    await deleteThread(app, ADDRESSES.friend);
    await app.advanceTime(MINUTE_MS);

    expect(listSystemBodies(app)).toEqual(['From a colleague']);
  });
});
