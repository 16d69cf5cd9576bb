import {screen} from '@testing-library/react-native';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {BODIES, buildRow} from '../../../../dev/testing/factories';
import {mountApp, pressButton} from '../../../../dev/testing/renderApp';

async function renderWithStoredSettings(json) {
  const app = await createTestApp();
  await app.phone.adapters.storage.setItem('settings', json);
  await app.relaunch();
  await mountApp(app);
  return app;
}

test('explains data that a newer version saved', async () => {
  await renderWithStoredSettings(JSON.stringify({version: 99, state: {}}));
  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});

test('starts on retry once the fault is gone', async () => {
  const app = await renderWithStoredSettings('{');
  await app.phone.adapters.storage.removeItem('settings');
  await pressButton('Try again');
  expect(await screen.findByText(/Codes in one tap/)).toBeOnTheScreen();
});

test('resets unreadable settings after a confirmation', async () => {
  await renderWithStoredSettings('{');
  await pressButton('Reset settings');
  await pressButton('Reset');
  expect(await screen.findByText(/Codes in one tap/)).toBeOnTheScreen();
});

test('explains a disk too full for a new database', async () => {
  const app = await createTestApp();
  await app.services.dispose();
  await app.sql.deleteDatabase();
  app.sql.setBatchesFailing(true);
  await app.relaunch();
  await mountApp(app);
  expect(screen.getByText('Your phone is out of storage')).toBeOnTheScreen();
});

describe('with a database from a newer version', () => {
  async function openRebuildDialog() {
    const app = await createTestApp({rows: [buildRow()]});
    app.sql.inspect('PRAGMA user_version = 999');
    await app.relaunch();
    await mountApp(app);
    await pressButton('Rebuild inbox');
    return app;
  }

  test('says what a rebuild loses, and deletes nothing on Cancel', async () => {
    const app = await openRebuildDialog();
    expect(screen.getByText(/You lose your marks/)).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(app.sql.inspect('PRAGMA user_version')).toEqual([
      {user_version: 999},
    ]);
  });

  test('opens the Inbox after a confirmed rebuild', async () => {
    await openRebuildDialog();
    await pressButton('Rebuild');
    expect(await screen.findByText(BODIES.safe)).toBeOnTheScreen();
  });
});
