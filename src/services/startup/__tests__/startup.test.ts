import {createTestApp} from '../../../../dev/testing/createTestApp';

test('reports a database from a later release', async () => {
  const app = await createTestApp();
  app.sql.inspect('PRAGMA user_version = 999');

  await app.relaunch();

  expect(app.services.startup.store.getState()).toEqual({
    status: 'failed',
    fault: 'newerVersion',
  });
});

test('a start that overlaps with dispose leaves the database closed', async () => {
  const app = await createTestApp({hasUi: false});

  await Promise.all([app.services.startup.start(), app.services.dispose()]);
  await app.waitUntilIdle();

  await expect(app.sql.deleteDatabase()).resolves.toBeUndefined();
});
