import {RECOVERY_DELAY_MS} from '../../../../dev/fakes/receiver';
import {
  deleteThread,
  receiveText,
  resumeApp,
} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  HOUR_MS,
  MINUTE_MS,
  OTP_CODE,
} from '../../../../dev/testing/factories';
import {
  countMessageRows,
  listBodies,
  listMessages,
  listSystemBodies,
} from '../../../../dev/testing/queries';
import {TASK_NAMES} from '../../../native/taskNames';

test('a text is stored, classified and announced with no UI mounted', async () => {
  const app = await createTestApp({hasUi: false});

  await receiveText(app, {body: BODIES.otp});

  expect(await listMessages(app)).toMatchObject([
    {otpCode: OTP_CODE, read: false},
  ]);
  expect(app.phone.shade.getNotifications()).toMatchObject([
    {channel: 'codes'},
  ]);
});

test('a processed text leaves no journal entry and no fallback notification', async () => {
  const app = await createTestApp();

  await receiveText(app);

  expect(app.phone.journal.getDeliveries()).toEqual([]);
  expect(app.phone.shade.getFallbacks()).toEqual([]);
});

test('running the task twice stores and announces a text once', async () => {
  const app = await createTestApp({hasUi: false});
  await receiveText(app);

  await app.phone.runner.runTask(TASK_NAMES.processDeliveries);

  expect(countMessageRows(app)).toBe(1);
  expect(app.phone.shade.getAlertCount()).toBe(1);
});

test('texts that arrive at the same instant are each announced', async () => {
  const app = await createTestApp();
  const addresses = Object.values(ADDRESSES);

  await Promise.all(
    addresses.map(address =>
      app.phone.receiveSms({address, body: BODIES.safe}),
    ),
  );

  const threadIds = app.phone.shade
    .getNotifications()
    .map(({threadId}) => threadId);
  expect(threadIds.sort()).toEqual(addresses.sort());
});

test('a text that JavaScript missed is announced at the next launch', async () => {
  const app = await createTestApp();
  app.phone.detachApp();
  await receiveText(app);

  await app.relaunch();

  expect(app.phone.shade.getNotifications()).toHaveLength(1);
  expect(app.phone.shade.getFallbacks()).toEqual([]);
});

describe('when the database cannot be written', () => {
  async function receiveWithFullDisk() {
    const app = await createTestApp({hasUi: false});
    app.sql.setBatchesFailing(true);
    await receiveText(app);
    return app;
  }

  test('the fallback notification announces the text', async () => {
    const app = await receiveWithFullDisk();

    expect(app.phone.shade.getFallbacks()).toHaveLength(1);
  });

  test('the recovery task stores the text later', async () => {
    const app = await receiveWithFullDisk();

    app.sql.setBatchesFailing(false);
    await app.advanceTime(RECOVERY_DELAY_MS);

    expect(await listBodies(app)).toEqual([BODIES.safe]);
  });
});

describe('when the insert into the system store fails', () => {
  async function receiveUnstoredText(body = BODIES.safe) {
    const app = await createTestApp();
    app.phone.store.setInsertFailing(true);
    await receiveText(app, {body});
    return app;
  }

  test('the text is shown and announced', async () => {
    const app = await receiveUnstoredText();

    expect(await listMessages(app)).toMatchObject([
      {body: BODIES.safe, systemId: null},
    ]);
    expect(app.phone.shade.getNotifications()).toHaveLength(1);
  });

  test.each([BODIES.safe, 'Cut off \ud83d'])(
    'sync neither removes nor duplicates the text %j',
    async body => {
      const app = await receiveUnstoredText(body);
      await app.advanceTime(HOUR_MS);

      await app.relaunch();

      expect(countMessageRows(app)).toBe(1);
    },
  );

  test('the insert is retried and linked to the same message', async () => {
    const app = await receiveUnstoredText();
    const [{id}] = await listMessages(app);

    app.phone.store.setInsertFailing(false);
    await resumeApp(app);

    expect(listSystemBodies(app)).toEqual([BODIES.safe]);
    expect(await listMessages(app)).toMatchObject([{id, systemId: 1}]);
  });

  test('a deleted text stays deleted after the retry', async () => {
    const app = await receiveUnstoredText();
    await deleteThread(app);
    await app.advanceTime(MINUTE_MS);

    app.phone.store.setInsertFailing(false);
    await resumeApp(app);

    expect(listSystemBodies(app)).toEqual([]);
    expect(countMessageRows(app)).toBe(0);
  });
});

test('a retried MMS download replaces its placeholder', async () => {
  const app = await createTestApp();
  await app.phone.receiveMms({
    address: ADDRESSES.friend,
    body: 'Look',
    isDownloadPending: true,
  });
  const [placeholder] = await listMessages(app);
  await app.advanceTime(MINUTE_MS);

  await app.services.sending.retryMmsDownload(placeholder);
  await app.waitUntilIdle();

  expect(await listMessages(app)).toMatchObject([
    {body: 'Look', isDownloadPending: false},
  ]);
});
