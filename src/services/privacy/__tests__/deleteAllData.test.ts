import {readdirSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {deleteThread, receiveText} from '../../../../dev/testing/actions';
import {
  createTrialApp,
  getNewestMessage,
} from '../../../../dev/testing/cloudActions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildContact,
  buildRow,
  buildRows,
  HOUR_MS,
  OTP_CODE,
} from '../../../../dev/testing/factories';
import {
  countMessageRows,
  listBodies,
  listSystemBodies,
} from '../../../../dev/testing/queries';
import {setUpDatabasePath} from '../../../../dev/testing/setUpDatabasePath';
import {SIGN_IN_DELAY_MS} from '../../startup/createBackendSync';

const getDatabasePath = setUpDatabasePath();
const neverSettle = () => new Promise(() => undefined);

async function deleteAllData(app) {
  await app.services.startup.deleteAllData();
  await app.waitUntilIdle();
}

function createExport(app, onProgress = () => undefined) {
  const {signal} = new AbortController();
  return app.services.exports.createExport({signal, onProgress});
}

/** Everything that the app has stored, without the system store and the phone's contacts. */
async function readStoredText({phone}) {
  const directory = dirname(getDatabasePath());
  const snapshot = {...phone.getSnapshot(), rows: [], contacts: []};
  return [
    ...readdirSync(directory).map(name =>
      readFileSync(join(directory, name), 'latin1'),
    ),
    ...(await Promise.all(phone.files.listPaths().map(phone.files.readText))),
    JSON.stringify(snapshot),
  ].join('\n');
}

test('leaves no text, code, name or address in any file or stored key', async () => {
  const app = await createTrialApp({
    databasePath: getDatabasePath(),
    rows: [buildRow({body: 'Meet at the lighthouse'})],
    contacts: [buildContact('Wilhelmina')],
  });
  await app.services.settings.update({reportsEnabled: true});
  app.phone.setOnline(false);
  await receiveText(app, {body: BODIES.otp});
  await app.services.reports.submitReport(await getNewestMessage(app), {
    suggestedCategory: 'safe',
    note: 'marzipan',
  });
  await app.services.drafts.saveDraft(ADDRESSES.friend, 'unsent apology');
  await app.services.clipboard.copyCode(OTP_CODE);
  await app.phone.adapters.files.appendText('download.1.dat', 'raw picture');
  await createExport(app);
  const secrets = [
    'lighthouse',
    'Wilhelmina',
    'marzipan',
    'unsent apology',
    'raw picture',
    OTP_CODE,
    ADDRESSES.friend,
  ];
  const textBefore = await readStoredText(app);

  await deleteAllData(app);

  const textAfter = await readStoredText(app);
  expect(secrets.filter(text => textBefore.includes(text))).toEqual(secrets);
  expect(secrets.filter(text => textAfter.includes(text))).toEqual([]);
});

test('keeps the system store, and imports nothing before Onboarding', async () => {
  const app = await createTestApp({rows: [buildRow()]});

  await deleteAllData(app);
  await app.relaunch();

  expect(listSystemBodies(app)).toEqual([BODIES.safe]);
  expect(countMessageRows(app)).toBe(0);
});

test('imports again after Onboarding', async () => {
  const app = await createTestApp({rows: [buildRow()]});
  await deleteAllData(app);
  expect(app.services.sync.importStore.getState().status).toBe('pending');

  await app.services.settings.update({isOnboarded: true});
  await app.waitUntilIdle();

  expect(await listBodies(app)).toEqual([BODIES.safe]);
});

test('keeps only the storage keys of the account', async () => {
  const app = await createTrialApp();
  await app.phone.adapters.storage.setItem('firebase:authUser:key', '{}');
  await app.services.settings.update({crashReportsEnabled: true});
  await app.services.diagnostics.recordCrash(new Error('crash'), false);

  await deleteAllData(app);

  expect(Object.keys(app.phone.storage.getItems()).sort()).toEqual([
    'account.entitlement',
    'firebase:authUser:key',
  ]);
});

test('cancels scheduled tasks', async () => {
  const app = await createTestApp();
  await app.services.codeCleanup.setEnabled(true);
  await app.services.clipboard.scheduleClear();

  await deleteAllData(app);

  expect(app.phone.scheduler.getScheduledTasks()).toEqual([]);
});

test('completes a deletion whose Undo is still offered', async () => {
  const app = await createTestApp({rows: [buildRow()]});
  await deleteThread(app);

  await deleteAllData(app);

  expect(listSystemBodies(app)).toEqual([]);
});

test('writes a pending read state to the system store', async () => {
  const app = await createTestApp({rows: [buildRow({isRead: false})]});
  app.phone.device.updateState({isRoleHeld: false});
  await app.services.threads.markRead([ADDRESSES.friend]);
  app.phone.device.updateState({isRoleHeld: true});

  await deleteAllData(app);

  expect(app.phone.store.getRows()).toMatchObject([{isRead: true}]);
});

test('works on a full disk', async () => {
  const app = await createTestApp({rows: [buildRow()]});
  app.phone.setDiskFull(true);

  await deleteAllData(app);

  expect(countMessageRows(app)).toBe(0);
  expect(app.phone.storage.getItems()).toEqual({});
});

test('logs no error for the sign-in that it cancels', async () => {
  const app = await createTestApp({hasBackend: true});
  app.backend.holdCalls('readEntitlement');
  await app.advanceTime(SIGN_IN_DELAY_MS);

  await deleteAllData(app);

  expect(app.phone.logger.getErrors()).toEqual([]);
});

describe('work in flight writes nothing back:', () => {
  test('an import', async () => {
    const app = await createTestApp({
      rows: buildRows(3000),
      isOnboarded: false,
    });
    await app.services.device.becomeDefaultApp();
    const firstBatch = new Promise(resolve =>
      app.services.sync.importStore.subscribe(
        ({importedCount}) => importedCount > 0 && resolve(),
      ),
    );
    await app.services.settings.update({isOnboarded: true});
    await firstBatch;

    await deleteAllData(app);

    expect(countMessageRows(app)).toBe(0);
    expect(app.services.sync.importStore.getState().status).toBe('pending');
  });

  test('a cloud check', async () => {
    const app = await createTrialApp();
    app.backend.setVerdict({category: 'suspicious', riskScore: 90});
    const releaseCalls = app.backend.holdCalls('classifyMessage');
    await receiveText(app);

    await deleteAllData(app);
    releaseCalls();
    await app.advanceTime(HOUR_MS);

    expect(countMessageRows(app)).toBe(0);
    expect(app.phone.shade.getNotifications()).toEqual([]);
  });

  test('an export', async () => {
    const app = await createTestApp({rows: buildRows(1500)});
    let wipe;

    const path = await createExport(app, ({exportedCount}) => {
      wipe ??= exportedCount > 0 ? deleteAllData(app) : undefined;
    });
    await wipe;

    expect(path).toBeNull();
    expect(app.phone.files.listPaths()).toEqual([]);
  });

  test('a draft save', async () => {
    const app = await createTestApp({rows: [buildRow()]});

    await Promise.all([
      app.services.drafts.saveDraft(ADDRESSES.friend, 'On my way'),
      deleteAllData(app),
    ]);

    expect(app.sql.inspect('SELECT id FROM threads')).toEqual([]);
  });

  test('a contact refresh', async () => {
    const app = await createTestApp();
    app.phone.contacts.setContacts([buildContact('Noor')]);

    await deleteAllData(app);

    expect(app.sql.inspect('SELECT name FROM contacts')).toEqual([]);
  });
});

describe('a text is stored and announced when it arrives', () => {
  function expectAnnounced(app) {
    expect(countMessageRows(app)).toBe(1);
    expect(app.phone.shade.getNotifications()).toMatchObject([
      {threadId: ADDRESSES.bank, channel: 'codes'},
    ]);
  }

  test.each([
    ['sms', 'cancelAllNotifications'],
    ['files', 'deleteDirectory'],
    ['files', 'clearCache'],
    ['storage', 'removeItem'],
  ])('during %s.%s', async (adapterName, methodName) => {
    const app = await createTestApp({rows: [buildRow()]});
    const adapter = app.phone.adapters[adapterName];
    const method = adapter[methodName];
    jest.spyOn(adapter, methodName).mockImplementationOnce(async (...args) => {
      void app.phone.receiveSms({address: ADDRESSES.bank, body: BODIES.otp});
      await app.waitUntilIdle();
      return method(...args);
    });

    await deleteAllData(app);

    expectAnnounced(app);
  });

  test('afterwards', async () => {
    const app = await createTestApp({rows: [buildRow()]});
    await deleteAllData(app);

    await receiveText(app, {address: ADDRESSES.bank, body: BODIES.otp});

    expectAnnounced(app);
  });

  test('after a kill half-way, with no UI', async () => {
    const app = await createTestApp({rows: [buildRow()]});
    jest
      .spyOn(app.phone.adapters.files, 'clearCache')
      .mockImplementationOnce(neverSettle);
    void app.services.startup.deleteAllData();
    await app.waitUntilIdle();
    await app.relaunch({hasUi: false});

    await receiveText(app, {address: ADDRESSES.bank, body: BODIES.otp});
    await app.relaunch();

    expectAnnounced(app);
  });
});

test.each([
  ['sms', 'cancelAllNotifications'],
  ['files', 'clearCache'],
  ['sms', 'cancelTask'],
  ['storage', 'removeItem'],
])(
  'the next start finishes a wipe killed in %s.%s',
  async (adapterName, methodName) => {
    const app = await createTestApp({rows: [buildRow()]});
    await app.phone.adapters.files.appendText('download.1.dat', 'raw picture');
    jest
      .spyOn(app.phone.adapters[adapterName], methodName)
      .mockImplementationOnce(neverSettle);
    void app.services.startup.deleteAllData();
    await app.waitUntilIdle();

    await app.relaunch();

    expect(countMessageRows(app)).toBe(0);
    expect(app.phone.files.listPaths()).toEqual([]);
    expect(app.phone.storage.getItems()).toEqual({});
    expect(app.services.startup.store.getState().status).toBe('ready');
  },
);
