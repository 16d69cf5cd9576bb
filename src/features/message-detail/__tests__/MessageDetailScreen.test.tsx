import {screen} from '@testing-library/react-native';
import {BODIES, buildRow} from '../../../../dev/testing/factories';
import {listMessages} from '../../../../dev/testing/queries';
import {
  navigateTo,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

async function openDetail(fields: Parameters<typeof buildRow>[0]) {
  const app = await renderApp({rows: [buildRow(fields)]});
  const [message] = await listMessages(app);
  await navigateTo('MessageDetail', {messageId: message.id});
  return app;
}

test('shows the confidence', async () => {
  await openDetail({body: BODIES.suspicious});
  expect(
    await screen.findByRole('progressbar', {name: 'Confidence'}),
  ).toHaveAccessibilityValue({now: 70});
});

test('names the sender and the time of receipt', async () => {
  await openDetail({date: new Date(2026, 2, 3, 9, 5).getTime()});
  expect(
    await screen.findByText(/^From \(202\) 555-0101 · 3 Mar 2026, 9:05/),
  ).toBeOnTheScreen();
});

test('quotes the evidence of a reason', async () => {
  await openDetail({body: BODIES.suspicious});
  expect(await screen.findByText('“pay now”')).toBeOnTheScreen();
});

test('lists risky links', async () => {
  await openDetail({body: BODIES.suspicious});
  expect(await screen.findByText('bit.ly/restore-4u')).toBeOnTheScreen();
});

test('names the host that a risky link disguises', async () => {
  await openDetail({body: 'Sign in: http://bank.example@203.0.113.9/login'});
  expect(await screen.findByText('Goes to 203.0.113.9')).toBeOnTheScreen();
});

test.each(['suspicious', 'review'] as const)(
  'shows the disclaimer for %s',
  async category => {
    await openDetail({body: BODIES[category]});
    expect(await screen.findByText(/^Textward can be wrong/)).toBeOnTheScreen();
  },
);

test('says what safe means', async () => {
  await openDetail({body: BODIES.safe});
  expect(await screen.findByText('No warning signs found')).toBeOnTheScreen();
});

test('gives sharing guidance with a code', async () => {
  await openDetail({body: BODIES.otp});
  expect(
    await screen.findByText('Never share it by call or text.'),
  ).toBeOnTheScreen();
});

test.each([
  ['Mark safe', BODIES.suspicious, 'Safe'],
  ['Mark suspicious', BODIES.safe, 'Suspicious'],
])('replaces the verdict on %s', async (action, body, verdict) => {
  await openDetail({body});
  await pressButton(action);
  expect(await screen.findByRole('heading', {name: verdict})).toBeOnTheScreen();
});

test('undoes an override', async () => {
  const app = await openDetail({body: BODIES.suspicious});
  await pressButton('Mark safe');
  await pressButton('Undo your mark');
  expect(await listMessages(app)).toMatchObject([
    {displayedCategory: 'suspicious'},
  ]);
});

test('shows the status of an outgoing message', async () => {
  await openDetail({box: 'sent', isDelivered: true});
  expect(
    await screen.findByRole('heading', {name: 'Delivered'}),
  ).toBeOnTheScreen();
});

test('says so when the message is gone', async () => {
  await renderApp();
  await navigateTo('MessageDetail', {messageId: '404'});
  expect(
    await screen.findByText('This message has been deleted.'),
  ).toBeOnTheScreen();
});

test('retries a message that was not sent', async () => {
  const app = await openDetail({box: 'failed'});
  await pressButton('Retry sending');
  expect(app.phone.sender.getTransmissions()).toHaveLength(1);
});
