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
  renderApp,
} from '../../../../dev/testing/renderApp';
import {
  pressControl,
  typeText,
} from '../../conversation/__tests__/openConversation';

async function openCompose(options?: TestAppOptions) {
  const app = await renderApp(options);
  await navigateTo('Compose');
  return app;
}

async function sendText(recipient: string) {
  await typeText('To', recipient);
  await typeText('Message', 'Hello');
  await pressControl('Send');
}

it.each([
  ['(202) 555-0101', ADDRESSES.friend],
  ['55588', '55588'],
])('sends to %s', async (recipient, address) => {
  const app = await openCompose();
  await sendText(recipient);
  expect(app.phone.sender.getTransmissions()).toMatchObject([{address}]);
});

it('sends to a suggested contact', async () => {
  const app = await openCompose({contacts: [buildContact('Inés')]});
  await typeText('To', 'ines');
  await pressControl(/^Inés/);
  await typeText('Message', 'Hello');
  await pressControl('Send');
  expect(app.phone.sender.getTransmissions()).toMatchObject([
    {address: ADDRESSES.friend},
  ]);
});

it('shows the conversation so far with the chosen recipient', async () => {
  await openCompose({rows: [buildRow()], contacts: [buildContact('Inés')]});
  await pressControl(/^Inés/);
  expect(await screen.findByText(BODIES.safe)).toBeOnTheScreen();
});

it('does not announce an answer in the conversation that it opens', async () => {
  const app = await openCompose({rows: [buildRow()]});
  await sendText(ADDRESSES.friend);
  await screen.findByRole('heading', {name: '(202) 555-0101'});
  await performAction(() => receiveText(app));
  expect(app.phone.shade.getNotifications()).toEqual([]);
});

it('is replaced by the conversation after a send', async () => {
  await openCompose();
  await sendText(ADDRESSES.friend);
  expect(
    await screen.findByRole('heading', {name: '(202) 555-0101'}),
  ).toBeOnTheScreen();
});

it.each([
  ['', 'Enter a number or choose a contact.'],
  ['12', 'This number is too short.'],
  ['202555010199999', 'This number is too long.'],
  ['nobody', 'Choose a contact, or enter a number using digits.'],
])('explains why "%s" is not a recipient', async (recipient, error) => {
  await openCompose();
  await sendText(recipient);
  expect(screen.getByRole('alert')).toHaveTextContent(error);
});

it('keeps the text when the recipient is invalid', async () => {
  await openCompose();
  await sendText('12');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

it('names the country of an international number', async () => {
  await openCompose();
  await typeText('To', '+44 7400 123456');
  expect(
    screen.getByText('International number: United Kingdom'),
  ).toBeOnTheScreen();
});

it('warns about a number in an unassigned range', async () => {
  await openCompose();
  await typeText('To', '202 055 0101');
  expect(screen.getByText(/doesn’t look right/)).toBeOnTheScreen();
});

it('starts with the text that another app passed', async () => {
  await renderApp();
  await navigateTo('Compose', {recipient: ADDRESSES.friend, body: 'Shared'});
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Shared');
});

it('keeps the text when discarding is declined', async () => {
  await openCompose();
  await typeText('Message', 'Hello');
  await pressControl('Back');
  await pressControl('Keep writing');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

it('closes when discarding is confirmed', async () => {
  await openCompose();
  await typeText('Message', 'Hello');
  await pressControl('Back');
  await pressControl('Discard');
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('offers Settings without the contacts permission', async () => {
  const app = await openCompose({deviceState: {hasContactsPermission: false}});
  await pressControl('Open settings');
  expect(app.phone.device.getSettingsScreen()).toBe('application');
});
