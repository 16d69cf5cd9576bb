import {
  deleteThread,
  receiveText,
  waitForever,
} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildRow,
  buildRows,
  HOUR_MS,
  MINUTE_MS,
  START_TIME,
} from '../../../../dev/testing/factories';
import {createInterceptedApp} from '../../../../dev/testing/faults/createInterceptedApp';
import {listSystemBodies} from '../../../../dev/testing/queries';

test('a deletion completes without the UI when the process dies just after hiding the thread', async () => {
  const app = await createInterceptedApp({rows: [buildRow()]});
  app.services.onDataChange(() => {
    app.beforeNextCall('scheduleTask', waitForever);
  });
  void deleteThread(app);
  await app.waitUntilIdle();

  await app.relaunch({hasUi: false});
  await app.advanceTime(MINUTE_MS);

  expect(listSystemBodies(app)).toEqual([]);
});

test('Undo is offered without waiting for the notifications to be cancelled', async () => {
  const app = await createInterceptedApp({rows: [buildRow()]});
  app.beforeNextCall('cancelNotification', waitForever);

  await expect(deleteThread(app)).resolves.toMatchObject({
    threadIds: [ADDRESSES.friend],
  });
});

test('Undo does not restore a draft that was sent', async () => {
  const app = await createTestApp({rows: [buildRow()], hasUi: false});
  const text = {address: ADDRESSES.friend, body: 'On my way'};
  await app.services.drafts.saveDraft(text.address, text.body);
  app.sql.setBatchesFailing(true);
  await app.services.sending.sendMessage(text);
  app.sql.setBatchesFailing(false);
  const selection = await deleteThread(app);
  await app.services.sync.syncMessages();

  await app.services.deletion.undoDeletion(selection);

  expect(await app.services.drafts.getDraft(text.address)).toBe('');
});

test('a text that is deleted while an earlier one is being announced is not shown', async () => {
  const app = await createInterceptedApp();
  app.beforeNextCall('postNotification', () =>
    deleteThread(app, ADDRESSES.colleague),
  );

  await Promise.all(
    [ADDRESSES.friend, ADDRESSES.colleague].map(address =>
      app.phone.receiveSms({address, body: BODIES.safe}),
    ),
  );

  expect(app.phone.shade.getNotifications()).toMatchObject([
    {threadId: ADDRESSES.friend},
  ]);
});

test('a text is left unacknowledged when the work scope aborts during its announcement', async () => {
  const app = await createInterceptedApp();
  app.beforeNextCall('postNotification', () => void app.services.work.abort());

  await receiveText(app);

  expect(app.phone.journal.getDeliveries()).toMatchObject([
    {isAcknowledged: false},
  ]);
});

test('a text is shown when the clock was set back behind many unread ones', async () => {
  const app = await createTestApp({
    rows: buildRows(10, () => ({isRead: false, date: START_TIME + HOUR_MS})),
  });

  await receiveText(app, {body: 'Newest'});

  expect(app.phone.shade.getNotifications()).toMatchObject([
    {lines: [{text: 'Newest'}]},
  ]);
});
