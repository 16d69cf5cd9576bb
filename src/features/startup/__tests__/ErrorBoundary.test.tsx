import {screen} from '@testing-library/react-native';
import {createSignedInApp} from '../../../../dev/testing/cloudActions';
import {
  mountApp,
  navigateTo,
  performAction,
  pressButton,
} from '../../../../dev/testing/renderApp';

/** The detail screen throws while rendering when its route has no parameters. */
async function crashScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await createSignedInApp();
  await app.services.settings.update({crashReportsEnabled: true});
  await mountApp(app);
  await navigateTo('MessageDetail');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('returns to the Inbox after a screen fails to render', async () => {
  await crashScreen();
  expect(screen.getByText(/Your messages are safe/)).toBeOnTheScreen();
  await pressButton('Try again');
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('reports the failure as a crash', async () => {
  const app = await crashScreen();
  await performAction(app.services.diagnostics.uploadDiagnostics);
  expect(app.backend.getRequests('submitDiagnostics')).toMatchObject([
    {body: {kind: 'crash', errorClass: 'TypeError', isFatal: false}},
  ]);
});
