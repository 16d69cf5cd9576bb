import {ALL_ACCESS_GRANTED} from '../../../../dev/fakes/device';
import {importFirstBatch} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {BODIES, buildRow, buildRows} from '../../../../dev/testing/factories';
import {countMessageRows, listBodies} from '../../../../dev/testing/queries';

test('a failed scan removes nothing', async () => {
  const app = await createTestApp({rows: buildRows(1200)});
  await app.relaunch({hasUi: false});
  app.phone.store.deleteRow(app.phone.store.getRows().at(-1));
  // The reads cover the newest rows and the first batch, which lacks the deleted row.
  app.phone.storeAccess.failReadsAfter(3);

  await app.relaunch();

  expect(app.phone.logger.getErrors()).toMatchObject([
    {operation: 'scanMessages'},
  ]);
  expect(countMessageRows(app)).toBe(1200);
});

test('messages stay readable after the role and permission are lost', async () => {
  const app = await createTestApp({rows: [buildRow()]});

  app.phone.changeSystemSettings({
    isRoleHeld: false,
    hasSmsPermission: false,
  });
  await app.relaunch();

  expect(await listBodies(app)).toEqual([BODIES.safe]);
  expect(app.phone.logger.getErrors()).toEqual([]);
});

describe('when the SMS permission is revoked during a scan', () => {
  async function revokeDuringImport() {
    const app = await createTestApp({
      rows: buildRows(1200),
      isOnboarded: false,
      deviceState: ALL_ACCESS_GRANTED,
    });
    await importFirstBatch(app);
    app.phone.changeSystemSettings({hasSmsPermission: false});
    await app.waitUntilIdle();
    return app;
  }

  test('the imported messages stay readable', async () => {
    expect(await listBodies(await revokeDuringImport())).toHaveLength(500);
  });

  test('the import completes when the permission returns', async () => {
    const app = await revokeDuringImport();

    app.phone.changeSystemSettings({hasSmsPermission: true});
    await app.waitUntilIdle();

    expect(countMessageRows(app)).toBe(1200);
  });
});
