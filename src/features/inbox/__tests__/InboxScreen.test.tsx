import {FlashList} from '@shopify/flash-list';
import {screen, waitFor} from '@testing-library/react-native';
import {receiveText} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildContact,
  buildRow,
  buildRows,
  START_TIME,
} from '../../../../dev/testing/factories';
import {listMessages} from '../../../../dev/testing/queries';
import {
  mountApp,
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';
import {PAGE_SIZE} from '../../../database/paging';
import {navigationRef} from '../../../navigation/navigationRef';

const findButton = name => screen.findByRole('button', {name});

test('says so when there are no messages', async () => {
  await renderApp();
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('labels a row with its sender, unread state, category and text', async () => {
  await renderApp({
    rows: [buildRow({isRead: false})],
    contacts: [buildContact('Mum')],
  });
  expect(
    await findButton(/^Mum, Unread, Safe, See you at lunch/),
  ).toBeOnTheScreen();
});

test('does not label a thread as safe because of a reply', async () => {
  await renderApp({
    rows: [
      buildRow({body: BODIES.suspicious}),
      buildRow({body: 'Who is this?', box: 'sent', date: START_TIME}),
    ],
  });
  expect(await findButton(/You: Who is this\?/)).not.toHaveTextContent(/Safe/);
});

test('marks a message that failed to send', async () => {
  await renderApp({rows: [buildRow({box: 'failed'})]});
  expect(await findButton(/Not sent/)).toBeOnTheScreen();
});

test('shows a text that arrives while it is open', async () => {
  const app = await renderApp();
  await performAction(() => receiveText(app, {body: 'Just landed'}));
  expect(await findButton(/Just landed/)).toBeOnTheScreen();
});

test('counts the threads of each tab', async () => {
  await renderApp({
    rows: [buildRow(), buildRow({address: ADDRESSES.bank, body: BODIES.otp})],
  });
  expect(
    await screen.findByRole('tab', {name: 'All, 2 conversations'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('tab', {name: 'OTP, 1 conversation'}),
  ).toBeOnTheScreen();
});

test('lists only its own category in a tab', async () => {
  await renderApp({
    rows: [
      buildRow(),
      buildRow({address: ADDRESSES.stranger, body: BODIES.suspicious}),
    ],
  });
  await pressControl('tab', /^Suspicious/);
  expect(await findButton(/account is blocked/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /See you at lunch/})).toBeNull();
});

test('opens the conversation at the message that the row shows', async () => {
  const app = await renderApp({
    rows: [buildRow({body: BODIES.suspicious}), buildRow({date: START_TIME})],
  });
  const [suspiciousMessage] = await listMessages(app);
  await pressControl('tab', /^Suspicious/);
  await pressButton(/account is blocked/);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Conversation',
    params: {threadId: ADDRESSES.friend, messageId: suspiciousMessage.id},
  });
});

test('loads one more page at the end of the list', async () => {
  await renderApp({
    rows: buildRows(3 * PAGE_SIZE, index => ({address: `SHOP${index}`})),
  });
  await findButton(/Message 89/);
  const getListProps = () => screen.UNSAFE_getByType(FlashList).props;
  expect(getListProps().data).toHaveLength(PAGE_SIZE);
  await performAction(getListProps().onEndReached);
  await waitFor(() => expect(getListProps().data).toHaveLength(2 * PAGE_SIZE));
});

test('recovers from a failed query on retry', async () => {
  const app = await createTestApp({rows: [buildRow()]});
  const listThreads = jest
    .spyOn(app.services.threads, 'listThreads')
    .mockRejectedValue(new Error('disk I/O error'));
  await mountApp(app);
  await screen.findByText('Something went wrong');
  listThreads.mockRestore();
  await pressButton('Try again');
  expect(await findButton(/See you at lunch/)).toBeOnTheScreen();
});

describe('the permission notice', () => {
  test('links to the notification settings', async () => {
    const app = await renderApp({
      deviceState: {areNotificationsEnabled: false},
    });
    await pressButton('Open settings');
    expect(app.phone.device.getSettingsScreen()).toBe('notifications');
  });

  test('stays dismissed after a relaunch', async () => {
    const app = await renderApp({deviceState: {hasContactsPermission: false}});
    await pressButton('Dismiss');
    screen.unmount();
    await app.relaunch();
    await mountApp(app);
    await screen.findByText('No messages yet');
    expect(screen.queryByText(/Allow contacts/)).toBeNull();
  });
});

test('says that a picture message is not downloaded', async () => {
  await renderApp({
    rows: [buildRow({table: 'mms', body: '', isDownloadPending: true})],
  });
  expect(await screen.findByText(/not downloaded yet/)).toBeOnTheScreen();
});

test('offers no new message while it cannot send', async () => {
  await renderApp({deviceState: {isRoleHeld: false}});
  await screen.findByRole('button', {name: 'Become default'});
  expect(screen.queryByRole('button', {name: 'New message'})).toBeNull();
});
