import {createTestApp} from '../../../../dev/testing/createTestApp';

test('settings survive a relaunch', async () => {
  const app = await createTestApp();
  await app.services.settings.update({theme: 'dark'});

  await app.relaunch();

  expect(app.services.settings.store.getState().theme).toBe('dark');
});

test('settings from a later release are reported and kept', async () => {
  const app = await createTestApp();
  const settings = JSON.stringify({version: 999, state: {}});
  await app.phone.adapters.storage.setItem('settings', settings);

  await app.relaunch();

  expect(app.services.startup.store.getState()).toMatchObject({
    fault: 'newerSettings',
  });
  expect(app.phone.storage.getItems()).toEqual({settings});
});
