import {screen} from '@testing-library/react-native';
import {receiveText} from '../../../../dev/testing/actions';
import type {TestAppOptions} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildContact,
  buildRow,
} from '../../../../dev/testing/factories';
import {
  navigateTo,
  performAction,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';
import {typeText} from '../../conversation/__tests__/openConversation';

async function openCompose(options?: TestAppOptions) {
  const app = await renderApp(options);
  await navigateTo('Compose');
  return app;
}

async function sendText(recipient: string) {
  await typeText('To', recipient);
  await typeText('Message', 'Hello');
  await pressButton('Send');
}

test.each([
  ['(202) 555-0101', ADDRESSES.friend],
  ['55588', '55588'],
])('sends to %s', async (recipient, address) => {
  const app = await openCompose();
  await sendText(recipient);
  expect(app.phone.sender.getTransmissions()).toMatchObject([{address}]);
});

test('sends to a suggested contact', async () => {
  const app = await openCompose({contacts: [buildContact('Inés')]});
  await typeText('To', 'ines');
  await pressButton(/^Inés/);
  await typeText('Message', 'Hello');
  await pressButton('Send');
  expect(app.phone.sender.getTransmissions()).toMatchObject([
    {address: ADDRESSES.friend},
  ]);
});

test('shows the conversation so far with the chosen recipient', async () => {
  await openCompose({rows: [buildRow()], contacts: [buildContact('Inés')]});
  await pressButton(/^Inés/);
  expect(await screen.findByText(BODIES.safe)).toBeOnTheScreen();
});

test('does not announce an answer in the conversation that it opens', async () => {
  const app = await openCompose({rows: [buildRow()]});
  await sendText(ADDRESSES.friend);
  await screen.findByRole('heading', {name: '(202) 555-0101'});
  await performAction(() => receiveText(app));
  expect(app.phone.shade.getNotifications()).toEqual([]);
});

test('is replaced by the conversation after a send', async () => {
  await openCompose();
  await sendText(ADDRESSES.friend);
  expect(
    await screen.findByRole('heading', {name: '(202) 555-0101'}),
  ).toBeOnTheScreen();
});

test.each([
  ['', 'Enter a number or choose a contact.'],
  ['12', 'This number is too short.'],
  ['202555010199999', 'This number is too long.'],
  ['nobody', 'Choose a contact, or enter a number using digits.'],
])('explains why "%s" is not a recipient', async (recipient, error) => {
  await openCompose();
  await sendText(recipient);
  expect(screen.getByRole('alert')).toHaveTextContent(error);
});

test('keeps the text when the recipient is invalid', async () => {
  await openCompose();
  await sendText('12');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('names the country of an international number', async () => {
  await openCompose();
  await typeText('To', '+44 7400 123456');
  expect(
    screen.getByText('International number: United Kingdom'),
  ).toBeOnTheScreen();
});

test('warns about a number in an unassigned range', async () => {
  await openCompose();
  await typeText('To', '202 055 0101');
  expect(screen.getByText(/doesn’t look right/)).toBeOnTheScreen();
});

test('starts with the text that another app passed', async () => {
  await renderApp();
  await navigateTo('Compose', {recipient: ADDRESSES.friend, body: 'Shared'});
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Shared');
});

test('keeps the text when discarding is declined', async () => {
  await openCompose();
  await typeText('Message', 'Hello');
  await pressButton('Back');
  await pressButton('Keep writing');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('closes when discarding is confirmed', async () => {
  await openCompose();
  await typeText('Message', 'Hello');
  await pressButton('Back');
  await pressButton('Discard');
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('offers Settings without the contacts permission', async () => {
  const app = await openCompose({deviceState: {hasContactsPermission: false}});
  await pressButton('Open settings');
  expect(app.phone.device.getSettingsScreen()).toBe('application');
});
