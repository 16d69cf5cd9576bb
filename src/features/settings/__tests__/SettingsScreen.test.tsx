import {screen} from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';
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
