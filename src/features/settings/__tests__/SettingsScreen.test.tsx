import {screen} from '@testing-library/react-native';
import {receiveText} from '../../../../dev/testing/actions';
import {BODIES} from '../../../../dev/testing/factories';
import {
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';
import {APP_VERSION} from '../../../config/appVersion';
import {darkPalette} from '../../../shared/theme/palette';

async function renderSettings() {
  const app = await renderApp();
  await pressButton('Settings');
  return app;
}

test('applies the chosen theme', async () => {
  await renderSettings();
  await pressControl('radio', 'Dark');
  expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({
    color: darkPalette.textPrimary,
  });
});

test('turns the clipboard auto-clear on', async () => {
  const app = await renderSettings();
  await pressControl('switch', /Clear copied codes/);
  expect(app.services.settings.store.getState().clipboardAutoClear).toBe(true);
});

test('leaves the switch off when saving fails', async () => {
  const app = await renderSettings();
  jest
    .spyOn(app.phone.adapters.storage, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  await pressControl('switch', /Clear copied codes/);
  await screen.findByText(/That didn’t work/);
  expect(
    screen.getByRole('switch', {name: /Clear copied codes/}),
  ).not.toBeChecked();
});

describe('Delete codes after 24 hours', () => {
  const getSwitch = () => screen.getByRole('switch', {name: /^Delete codes/});

  test('turns on after a confirmation', async () => {
    await renderSettings();
    await pressControl('switch', /^Delete codes/);
    await pressButton('Turn on');
    expect(getSwitch()).toBeChecked();
  });

  test('stays off when the confirmation is cancelled', async () => {
    await renderSettings();
    await pressControl('switch', /^Delete codes/);
    await pressButton('Cancel');
    expect(getSwitch()).not.toBeChecked();
  });
});

describe('Notifications', () => {
  test('Sender only keeps the text out of a notification', async () => {
    const app = await renderSettings();
    await pressButton(/^Notifications/);
    await pressControl('radio', /^Sender only/);
    await performAction(() => receiveText(app));
    const [{lines}] = app.phone.shade.getNotifications();
    expect(lines[0].text).not.toContain(BODIES.safe);
  });

  test('links to the system notification settings', async () => {
    const app = await renderSettings();
    await pressButton(/^Notifications/);
    await pressButton(/^Sound and lock screen/);
    expect(app.phone.device.getSettingsScreen()).toBe('notifications');
  });
});

test('About shows the version, the disclaimer and the credits', async () => {
  await renderSettings();
  await pressButton(/^About/);
  expect(screen.getByText(`Version ${APP_VERSION}`)).toBeOnTheScreen();
  expect(screen.getByText('Textward can be wrong')).toBeOnTheScreen();
  expect(screen.getByText(/Mishra and Soni/)).toBeOnTheScreen();
});
