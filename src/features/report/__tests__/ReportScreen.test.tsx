import {fireEvent, screen} from '@testing-library/react-native';
import {
  createSignedInApp,
  getNewestMessage,
} from '../../../../dev/testing/cloudActions';
import {BODIES, buildRow} from '../../../../dev/testing/factories';
import {
  mountApp,
  navigateTo,
  performAction,
  pressButton,
  pressControl,
} from '../../../../dev/testing/renderApp';

async function openDetail({reportsEnabled = true} = {}) {
  const app = await createSignedInApp({rows: [buildRow({body: BODIES.otp})]});
  await app.services.settings.update({reportsEnabled});
  const {id: messageId} = await getNewestMessage(app);
  await mountApp(app);
  await navigateTo('MessageDetail', {messageId});
  return {app, messageId};
}

async function openReport() {
  const context = await openDetail();
  await pressButton('Report mistake');
  await screen.findByText('What should it be?');
  return context;
}

function typeNote(note: string) {
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);
}

test('the detail hides Report mistake while reports are off', async () => {
  await openDetail({reportsEnabled: false});
  await screen.findByRole('button', {name: 'Mark safe'});
  expect(screen.queryByRole('button', {name: 'Report mistake'})).toBeNull();
});

test('previews the redacted text, sender and note', async () => {
  await openReport();
  typeNote('Ring 2025550188');
  expect(screen.getByText('Your verification code is #')).toBeOnTheScreen();
  expect(screen.getByText('***01')).toBeOnTheScreen();
  expect(screen.getByText('Ring #')).toBeOnTheScreen();
});

test('cannot be sent without a category', async () => {
  await openReport();
  expect(screen.getByRole('button', {name: 'Send report'})).toBeDisabled();
});

test('closes after sending, and the detail shows that it was sent', async () => {
  const {app, messageId} = await openReport();
  typeNote('Not a code');
  await pressControl('radio', 'Safe');

  await pressButton('Send report');
  await performAction(app.waitUntilIdle);
  expect(screen.queryByText('What should it be?')).toBeNull();
  await navigateTo('MessageDetail', {messageId});

  expect(await screen.findByText('Your report was sent')).toBeOnTheScreen();
});

test('asks before discarding a note', async () => {
  await openReport();
  typeNote('Not a code');
  await pressButton('Back');
  expect(screen.getByRole('button', {name: 'Discard'})).toBeOnTheScreen();
});
