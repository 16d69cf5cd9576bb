import {fireEvent, screen} from '@testing-library/react-native';
import {SEND_DURATION_MS} from '../../../../dev/fakes/sender';
import {ADDRESSES, buildRow} from '../../../../dev/testing/factories';
import {performAction, pressButton} from '../../../../dev/testing/renderApp';
import {openConversation, typeText} from './openConversation';

const REPLY = 'On my way';

async function typeReply(text = REPLY) {
  const app = await openConversation({rows: [buildRow()]});
  await typeText('Message', text);
  return app;
}

test('sends a reply to the thread', async () => {
  const app = await typeReply();
  await pressButton('Send');
  expect(app.phone.sender.getTransmissions()).toMatchObject([
    {address: ADDRESSES.friend, body: REPLY},
  ]);
});

test('clears the input after a send', async () => {
  await typeReply();
  await pressButton('Send');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('sends once on a double press', async () => {
  const app = await typeReply();
  const button = screen.getByRole('button', {name: 'Send'});
  await performAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(app.phone.sender.getTransmissions()).toHaveLength(1);
});

test('keeps the text when the send is refused', async () => {
  const app = await typeReply();
  app.phone.device.updateState({isRoleHeld: false});
  await pressButton('Send');
  await pressButton('Become default');
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(REPLY);
});

test('shows a send in progress, then its delivery', async () => {
  const app = await typeReply();
  await pressButton('Send');
  await screen.findByText('Sending…');
  await performAction(() => app.advanceTime(SEND_DURATION_MS + 2000));
  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
});

test('retries a failed message', async () => {
  const app = await openConversation({
    rows: [buildRow({box: 'failed', body: REPLY})],
  });
  await pressButton('Retry sending');
  expect(app.phone.sender.getTransmissions()).toMatchObject([{body: REPLY}]);
});

test('counts segments', async () => {
  await typeReply('a'.repeat(161));
  expect(screen.getByText('145 left · 2 SMS')).toBeOnTheScreen();
});

test('disables Send for an oversized text', async () => {
  await typeReply('a'.repeat(1601));
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('shows a failed send', async () => {
  const app = await typeReply();
  app.phone.sender.setNextOutcome('failed');
  await pressButton('Send');
  await performAction(() => app.advanceTime(SEND_DURATION_MS));
  expect(
    await screen.findByRole('button', {name: /^Not sent/}),
  ).toBeOnTheScreen();
});

test('shows a send without a delivery report as sent', async () => {
  await openConversation({rows: [buildRow({box: 'sent', isDelivered: false})]});
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('has no input for a sender ID', async () => {
  await openConversation(
    {rows: [buildRow({address: ADDRESSES.bank})]},
    ADDRESSES.bank,
  );
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('has no input after the role is lost', async () => {
  const app = await typeReply();
  await performAction(() =>
    app.phone.changeSystemSettings({isRoleHeld: false}),
  );
  expect(screen.queryByLabelText('Message')).toBeNull();
});
