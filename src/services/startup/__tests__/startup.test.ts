import {createTestApp} from '../../../../dev/testing/createTestApp';

test('settings survive a relaunch', async () => {
  const app = await createTestApp();
  await app.services.settings.update({theme: 'dark'});

  await app.relaunch();

  expect(app.services.settings.store.getState().theme).toBe('dark');
});

test('reports a database from a later release', async () => {
  const app = await createTestApp();
  app.sql.inspect('PRAGMA user_version = 999');

  await app.relaunch();

  expect(app.services.startup.store.getState()).toEqual({
    status: 'failed',
    fault: 'newerVersion',
  });
});

test('keeps settings from a later release', async () => {
  const app = await createTestApp();
  const settings = JSON.stringify({version: 999, state: {}});
  await app.phone.adapters.storage.setItem('settings', settings);

  await app.relaunch();

  expect(app.services.startup.store.getState()).toMatchObject({
    fault: 'newerSettings',
  });
  expect(app.phone.storage.getItems()).toEqual({settings});
});

describe('becoming the default app', () => {
  test('asks for the role, then for each permission', async () => {
    const {services, phone} = await createTestApp({isOnboarded: false});

    await services.device.becomeDefaultApp();

    expect(phone.device.getShownPrompts()).toEqual([
      'role',
      'sms',
      'contacts',
      'notifications',
    ]);
  });

  test('asks for no permission after the role is declined', async () => {
    const {services, phone} = await createTestApp({isOnboarded: false});
    phone.device.setAutomaticAnswers({role: false});

    await services.device.becomeDefaultApp();

    expect(phone.device.getShownPrompts()).toEqual(['role']);
  });
});

test('a start that is overtaken by dispose leaves the database closed', async () => {
  const app = await createTestApp({hasUi: false});

  await Promise.all([app.services.startup.start(), app.services.dispose()]);
  await app.waitUntilIdle();

  await expect(app.sql.deleteDatabase()).resolves.toBeUndefined();
});
