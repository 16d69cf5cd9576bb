import {screen} from '@testing-library/react-native';
import {createTestApp} from '../../../../dev/testing/createTestApp';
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
