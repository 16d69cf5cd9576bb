import {screen} from '@testing-library/react-native';
import {
  createSignedInApp,
  createTrialApp,
} from '../../../../dev/testing/cloudActions';
import {
  mountApp,
  pressButton,
  pressControl,
} from '../../../../dev/testing/renderApp';

async function openPrivacyScreen(app) {
  await mountApp(app);
  await pressButton('Settings');
  await pressButton(/^Data and privacy/);
  return app;
}

test.each([
  [/Mistake reports/, 'reportsEnabled'],
  [/Usage diagnostics/, 'diagnosticsEnabled'],
  [/Crash reports/, 'crashReportsEnabled'],
])('%s starts off and sets %s', async (name, setting) => {
  const app = await openPrivacyScreen(await createSignedInApp());
  expect(screen.getByRole('switch', {name})).not.toBeChecked();
  await pressControl('switch', name);
  expect(app.services.settings.store.getState()[setting]).toBe(true);
});

test('in Basic, Cloud checks leads to the paywall', async () => {
  await openPrivacyScreen(await createSignedInApp());
  await pressButton(/^Cloud checks/);
  expect(screen.getByRole('heading', {name: 'Textward Pro'})).toBeOnTheScreen();
});

test('in the trial, Cloud checks can be turned off', async () => {
  const app = await openPrivacyScreen(await createTrialApp());
  await pressControl('switch', /^Cloud checks/);
  expect(app.services.settings.store.getState().cloudEnabled).toBe(false);
});

test('shows the sign-in status', async () => {
  await mountApp(await createSignedInApp());
  await pressButton('Settings');
  expect(screen.getByText('Signed in anonymously')).toBeOnTheScreen();
});
