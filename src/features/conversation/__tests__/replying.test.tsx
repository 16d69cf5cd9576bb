import {fireEvent, screen} from '@testing-library/react-native';
import {SEND_DURATION_MS} from '../../../../dev/fakes/sender';
import {ADDRESSES, buildRow} from '../../../../dev/testing/factories';
import {performAction} from '../../../../dev/testing/renderApp';
import {openConversation, pressControl, typeText} from './openConversation';

const REPLY = 'On my way';

async function typeReply(text = REPLY) {
  const app = await openConversation({rows: [buildRow()]});
  await typeText('Message', text);
  return app;
}

it('sends a reply to the thread', async () => {
  const app = await typeReply();
  await pressControl('Send');
  expect(app.phone.sender.getTransmissions()).toMatchObject([
    {address: ADDRESSES.friend, body: REPLY},
  ]);
});

it('clears the input after a send', async () => {
  await typeReply();
  await pressControl('Send');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('sends once on a double press', async () => {
  const app = await typeReply();
  const button = screen.getByRole('button', {name: 'Send'});
  await performAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(app.phone.sender.getTransmissions()).toHaveLength(1);
});

it('keeps the text when the send is refused', async () => {
  const app = await typeReply();
  app.phone.device.updateState({isRoleHeld: false});
  await pressControl('Send');
  await pressControl('Become default');
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(REPLY);
});

it('shows a send in progress, then its delivery', async () => {
  const app = await typeReply();
  await pressControl('Send');
  await screen.findByText('Sending…');
  await performAction(() => app.advanceTime(SEND_DURATION_MS + 2000));
  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
});

it('retries a failed message', async () => {
  const app = await openConversation({
    rows: [buildRow({box: 'failed', body: REPLY})],
  });
  await pressControl('Retry sending');
  expect(app.phone.sender.getTransmissions()).toMatchObject([{body: REPLY}]);
});

it('counts segments', async () => {
  await typeReply('a'.repeat(161));
  expect(screen.getByText('145 left · 2 SMS')).toBeOnTheScreen();
});

it('disables Send for an oversized text', async () => {
  await typeReply('a'.repeat(1601));
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

it('shows a failed send', async () => {
  const app = await typeReply();
  app.phone.sender.setNextOutcome('failed');
  await pressControl('Send');
  await performAction(() => app.advanceTime(SEND_DURATION_MS));
  expect(
    await screen.findByRole('button', {name: /^Not sent/}),
  ).toBeOnTheScreen();
});

it('shows a send without a delivery report as sent', async () => {
  await openConversation({rows: [buildRow({box: 'sent', isDelivered: false})]});
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('has no input for a sender ID', async () => {
  await openConversation(
    {rows: [buildRow({address: ADDRESSES.bank})]},
    ADDRESSES.bank,
  );
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('has no input after the role is lost', async () => {
  const app = await typeReply();
  await performAction(() =>
    app.phone.changeSystemSettings({isRoleHeld: false}),
  );
  expect(screen.queryByLabelText('Message')).toBeNull();
});
