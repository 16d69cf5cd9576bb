import {ALL_ACCESS_GRANTED} from '../../../../dev/fakes/device';
import {createSampleInbox} from '../../../../dev/samples/sampleInbox';
import {importFirstBatch, resumeApp} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildRow,
  buildRows,
  START_TIME,
} from '../../../../dev/testing/factories';
import {
  countMessageRows,
  listBodies,
  listMessages,
} from '../../../../dev/testing/queries';

function createFreshInstall(rows) {
  return createTestApp({
    rows,
    isOnboarded: false,
    deviceState: ALL_ACCESS_GRANTED,
  });
}

test('imports all 50 messages of the sample inbox', async () => {
  const app = await createTestApp(createSampleInbox(START_TIME));

  expect(countMessageRows(app)).toBe(50);
  expect(app.phone.logger.getErrors()).toEqual([]);
});

test('reports progress in batches of 500', async () => {
  const app = await createFreshInstall(buildRows(1200));
  const importedCounts = new Set();
  app.services.sync.importStore.subscribe(({importedCount}) =>
    importedCounts.add(importedCount),
  );

  await app.services.settings.update({isOnboarded: true});
  await app.waitUntilIdle();

  expect([...importedCounts]).toEqual([0, 500, 1000, 1200]);
  expect(app.services.sync.importStore.getState()).toMatchObject({
    status: 'complete',
    totalCount: 1200,
  });
});

test('stores the newest messages first', async () => {
  const app = await createFreshInstall(buildRows(1200));

  await importFirstBatch(app);

  const rows = app.sql.inspect('SELECT body FROM messages ORDER BY timestamp');
  expect([rows[0].body, rows.at(-1).body]).toEqual([
    'Message 700',
    'Message 1199',
  ]);
});

test('a text received during an import yields one row', async () => {
  const app = await createFreshInstall(buildRows(2000));
  await importFirstBatch(app);

  await app.phone.receiveSms({address: ADDRESSES.bank, body: BODIES.otp});
  await app.waitUntilIdle();

  expect(await listBodies(app, ADDRESSES.bank)).toEqual([BODIES.otp]);
  expect(countMessageRows(app)).toBe(2001);
});

test('a text received during an import is announced before the import ends', async () => {
  const app = await createFreshInstall(buildRows(5000));
  await importFirstBatch(app);

  await app.phone.receiveSms({address: ADDRESSES.bank, body: BODIES.otp});

  expect(app.phone.shade.getNotifications()).toHaveLength(1);
  expect(app.services.sync.importStore.getState().status).toBe('running');
});

test('an interrupted import resumes without duplicates', async () => {
  const rows = buildRows(1200);
  const app = await createFreshInstall(rows);
  await importFirstBatch(app);
  expect(countMessageRows(app)).toBe(500);

  await app.relaunch();

  expect(await listBodies(app)).toEqual(rows.map(row => row.body));
});

test('an import fails when the provider does, and completes at the next sync', async () => {
  const app = await createFreshInstall(buildRows(1200));
  await importFirstBatch(app);
  app.phone.storeAccess.failReadsAfter(0);
  await app.waitUntilIdle();
  expect(app.services.sync.importStore.getState().status).toBe('failed');

  app.phone.storeAccess.restoreReads();
  await resumeApp(app);

  expect(app.services.sync.importStore.getState()).toMatchObject({
    status: 'complete',
    importedCount: 1200,
  });
});

test('an import fails when the database cannot be read before it starts', async () => {
  const app = await createFreshInstall(buildRows(1));
  app.sql.inspect('DROP TABLE import_state');

  await app.services.settings.update({isOnboarded: true});
  await app.waitUntilIdle();

  expect(app.services.sync.importStore.getState().status).toBe('failed');
});

test('imported history posts no notification', async () => {
  const app = await createTestApp({
    rows: [buildRow({body: BODIES.otp, isRead: false})],
  });

  expect(app.phone.shade.getAlertCount()).toBe(0);
});

test('imports every row when more than a batch share one date', async () => {
  const rows = buildRows(1300, index => ({
    date: index < 100 ? START_TIME - index : START_TIME,
  }));

  const app = await createTestApp({rows});

  expect(new Set(await listBodies(app)).size).toBe(1300);
  expect(countMessageRows(app)).toBe(1300);
});

test('keeps an SMS and an MMS that have the same id and date', async () => {
  const app = await createTestApp({
    rows: [buildRow({body: 'SMS'}), buildRow({table: 'mms', body: 'MMS'})],
  });

  expect((await listBodies(app)).sort()).toEqual(['MMS', 'SMS']);
});

test('keeps two identical messages', async () => {
  const app = await createTestApp({rows: [buildRow(), buildRow()]});

  await resumeApp(app);

  expect(await listMessages(app)).toHaveLength(2);
});

test('does not read the system store without the role', async () => {
  const app = await createTestApp({
    rows: [buildRow()],
    deviceState: {isRoleHeld: false},
  });

  expect(app.phone.storeAccess.getReadCounts().calls).toBe(0);
});

test('imports once the role is granted after a refusal', async () => {
  const app = await createTestApp({
    rows: [buildRow()],
    deviceState: {isRoleHeld: false},
  });

  await app.services.device.becomeDefaultApp();
  await app.waitUntilIdle();

  expect(await listBodies(app)).toEqual([BODIES.safe]);
});

test('texts received before onboarding import no history', async () => {
  const app = await createFreshInstall(buildRows(10));

  await app.phone.receiveSms({address: ADDRESSES.friend, body: 'First'});
  await app.phone.receiveSms({address: ADDRESSES.friend, body: 'Second'});

  expect(await listBodies(app)).toEqual(['First', 'Second']);
});
