import {resumeApp} from '../../../../dev/testing/actions';
import {
  ADDRESSES,
  BODIES,
  buildRow,
  MINUTE_MS,
  START_TIME,
} from '../../../../dev/testing/factories';
import {createInterceptedApp} from '../../../../dev/testing/faults/createInterceptedApp';
import {
  listBodies,
  listMessages,
  listSystemBodies,
} from '../../../../dev/testing/queries';

const {friend, colleague} = ADDRESSES;

describe('when same-date rows exchange ids without notice', () => {
  async function createRenumberedApp(rows) {
    const app = await createInterceptedApp({rows, hasUi: false});
    app.phone.store.renumberRows();
    return app;
  }

  test('a deletion removes the selected text only', async () => {
    const app = await createRenumberedApp([
      buildRow({body: 'Delete'}),
      buildRow({body: 'Keep'}),
    ]);
    const [selected] = await listMessages(app);

    await app.services.deletion.deleteMessages({
      messageIds: [Number(selected.id)],
      threadIds: [friend],
    });
    await app.advanceTime(MINUTE_MS);

    expect(listSystemBodies(app)).toEqual(['Keep']);
  });

  test('a read state reaches the opened thread only', async () => {
    const app = await createRenumberedApp(
      [friend, colleague].map(address =>
        buildRow({address, table: 'mms', isRead: false}),
      ),
    );

    await app.services.threads.markRead([friend]);
    await app.relaunch();

    expect(app.phone.store.getRows().filter(row => row.isRead)).toMatchObject([
      {address: friend},
    ]);
  });

  test('a retry sends the selected text only', async () => {
    const app = await createRenumberedApp([
      buildRow({body: 'Retry', box: 'failed'}),
      buildRow({body: 'Abandoned', box: 'failed'}),
    ]);
    const [selected] = await listMessages(app);

    await app.services.sending.retrySend(selected);

    expect(app.phone.sender.getTransmissions()).toMatchObject([
      {body: 'Retry'},
    ]);
  });
});

test('a text that takes over the id and date of a deleted one is stored', async () => {
  const app = await createInterceptedApp({hasUi: false});
  await app.phone.receiveMms({address: friend, body: 'Deleted'});
  app.phone.store.replaceRows([]);

  await app.phone.receiveMms({address: friend, body: 'Received'});
  await app.relaunch();

  expect(await listBodies(app)).toEqual(['Received']);
});

test('a text is announced when the store is renumbered while it is read', async () => {
  const app = await createInterceptedApp({rows: [buildRow()], hasUi: false});
  app.beforeNextCall('readContents', app.phone.store.renumberRows);

  await app.phone.receiveSms({address: friend, body: BODIES.otp});

  expect(app.phone.shade.getNotifications()).toMatchObject([
    {channel: 'codes'},
  ]);
});

test.each([
  ['its own date', []],
  ['the date of a stored text', [buildRow({date: START_TIME})]],
])(
  'a text with %s is announced after a restore that interrupted its ingestion',
  async (_name, rows) => {
    const app = await createInterceptedApp({rows, hasUi: false});
    let backupRows;
    app.beforeNextCall('readHeaders', () => {
      app.phone.changeSystemSettings({isRoleHeld: false});
      backupRows = app.phone.store.getSnapshot();
      app.phone.store.replaceRows([]);
    });
    await app.phone.receiveSms({address: friend, body: BODIES.otp});

    app.phone.store.replaceRows(backupRows);
    app.phone.changeSystemSettings({isRoleHeld: true});
    await app.relaunch();

    expect(app.phone.shade.getNotifications()).toMatchObject([
      {channel: 'codes'},
    ]);
  },
);

test('an override survives a restore that empties and refills the store during a scan', async () => {
  const app = await createInterceptedApp({rows: [buildRow()]});
  const [message] = await listMessages(app);
  await app.services.messages.setOverride(message, 'suspicious');
  // Sync calls recoverDeliveries after failInterruptedSends, just before its scan, and getDeviceState just after it.
  app.beforeNextCall('failInterruptedSends', () =>
    app.beforeNextCall('recoverDeliveries', () => {
      app.phone.detachApp();
      app.phone.store.replaceRows([]);
      app.beforeNextCall('getDeviceState', () =>
        app.phone.store.replaceRows([buildRow()]),
      );
    }),
  );

  await resumeApp(app);

  expect(await listMessages(app)).toMatchObject([{userOverride: 'suspicious'}]);
});
