import {screen} from '@testing-library/react-native';
import {
  performAction,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

const ROLE_NOTICE = /isn’t your SMS app/;

test('appears when the role is lost', async () => {
  const app = await renderApp();
  await performAction(() =>
    app.phone.changeSystemSettings({isRoleHeld: false}),
  );
  expect(screen.getByText(ROLE_NOTICE)).toBeOnTheScreen();
});

test('disappears when the role is granted', async () => {
  await renderApp({deviceState: {isRoleHeld: false}});
  await pressButton('Become default');
  expect(screen.queryByText(ROLE_NOTICE)).toBeNull();
});

test('links to the default-apps settings after a refusal', async () => {
  const app = await renderApp({deviceState: {isRoleHeld: false}});
  app.phone.device.setAutomaticAnswers({role: false});
  await pressButton('Become default');
  await pressButton('Open settings');
  expect(app.phone.device.getSettingsScreen()).toBe('defaultApps');
});

test('links to the app settings when the SMS permission is denied', async () => {
  const app = await renderApp({deviceState: {hasSmsPermission: false}});
  await pressButton('Open settings');
  expect(app.phone.device.getSettingsScreen()).toBe('application');
});
