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
  OTP_CODE,
} from '../../../../dev/testing/factories';
import {
  countMessageRows,
  listBodies,
  listSystemBodies,
} from '../../../../dev/testing/queries';
import {readDatabaseFiles} from '../../../../dev/testing/readDatabaseFiles';
import {setUpDatabasePath} from '../../../../dev/testing/setUpDatabasePath';
import {createExport, deleteAllData} from './privacyActions';

const getDatabasePath = setUpDatabasePath();

/** Everything that the app has stored, without the system store and the phone's contacts. */
async function readStoredText({phone}) {
  const snapshot = {...phone.getSnapshot(), rows: [], contacts: []};
  return [
    readDatabaseFiles(getDatabasePath()),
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
