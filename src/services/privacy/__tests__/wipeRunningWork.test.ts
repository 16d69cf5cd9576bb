import {importFirstBatch, receiveText} from '../../../../dev/testing/actions';
import {createTrialApp} from '../../../../dev/testing/cloudActions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  buildContact,
  buildRow,
  buildRows,
  HOUR_MS,
} from '../../../../dev/testing/factories';
import {countMessageRows} from '../../../../dev/testing/queries';
import {SIGN_IN_DELAY_MS} from '../../startup/createBackendSync';
import {createExport, deleteAllData} from './privacyActions';

describe('a wipe leaves no data from', () => {
  test('a running import', async () => {
    const app = await createTestApp({
      rows: buildRows(3000),
      isOnboarded: false,
    });
    await app.services.device.becomeDefaultApp();
    await importFirstBatch(app);

    await deleteAllData(app);

    expect(countMessageRows(app)).toBe(0);
    expect(app.services.sync.importStore.getState().status).toBe('pending');
  });

  test('a running cloud check', async () => {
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

  test('a running export', async () => {
    const app = await createTestApp({rows: buildRows(1500)});
    let wipe;

    const path = await createExport(app, {
      onProgress({exportedCount}) {
        wipe ??= exportedCount > 0 ? deleteAllData(app) : undefined;
      },
    });
    await wipe;

    expect(path).toBeNull();
    expect(app.phone.files.listPaths()).toEqual([]);
  });

  test('a running draft save', async () => {
    const app = await createTestApp({rows: [buildRow()]});

    await Promise.all([
      app.services.drafts.saveDraft(ADDRESSES.friend, 'On my way'),
      deleteAllData(app),
    ]);

    expect(app.sql.inspect('SELECT id FROM threads')).toEqual([]);
  });

  test('a running contact refresh', async () => {
    const app = await createTestApp();
    app.phone.contacts.setContacts([buildContact('Noor')]);

    await deleteAllData(app);

    expect(app.sql.inspect('SELECT name FROM contacts')).toEqual([]);
  });
});

test('a wipe logs no error for the sign-in that it cancels', async () => {
  const app = await createTestApp({hasBackend: true});
  app.backend.holdCalls('readEntitlement');
  await app.advanceTime(SIGN_IN_DELAY_MS);

  await deleteAllData(app);

  expect(app.phone.logger.getErrors()).toEqual([]);
});
