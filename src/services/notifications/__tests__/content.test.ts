import {receiveText} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildContact,
} from '../../../../dev/testing/factories';
import {receiveNotification} from './receiveNotification';

const {friend, colleague, bank} = ADDRESSES;

test('an ordinary text shows sender, category and text', async () => {
  const {notification} = await receiveNotification({});

  expect(notification).toMatchObject({
    channel: 'messages',
    title: 'Ana',
    subtitle: 'Safe',
    lines: [{text: BODIES.safe}],
    copyLabel: null,
  });
});

test('a code has Copy and shows neither code nor text', async () => {
  const {notification} = await receiveNotification({body: BODIES.otp});

  expect(notification.copyLabel).toBe('Copy');
  expect(JSON.stringify(notification)).not.toMatch(/482 ?913|verification/);
});

test('a code is shown after the user opts in', async () => {
  const {notification} = await receiveNotification(
    {body: BODIES.otp},
    {notificationContent: 'textAndCodes'},
  );

  expect(notification.lines).toMatchObject([{text: BODIES.otp}]);
});

test('a suspicious text shows a warning, no link and no Reply', async () => {
  const {notification} = await receiveNotification(
    {body: BODIES.suspicious},
    {notificationContent: 'textAndCodes'},
  );

  expect(notification).toMatchObject({channel: 'warnings', reply: null});
  expect(JSON.stringify(notification)).not.toContain('bit.ly');
});

test('a code beside a risky link is announced as a warning', async () => {
  const {notification} = await receiveNotification({
    address: ADDRESSES.stranger,
    body: `${BODIES.otp}. Enter it at bit.ly/confirm-4u`,
  });

  expect(notification.channel).toBe('warnings');
});

test('the sender-only setting hides the text', async () => {
  const {notification} = await receiveNotification(
    {},
    {notificationContent: 'sender'},
  );

  expect(JSON.stringify(notification)).not.toContain(BODIES.safe);
});

test.each([BODIES.safe, BODIES.otp])(
  'the public version of "%s" has no text',
  async body => {
    const {notification} = await receiveNotification(
      {body},
      {notificationContent: 'textAndCodes'},
    );

    expect(notification.publicText).toBe('New message');
  },
);

test('a missing address is titled Unknown sender', async () => {
  const {notification} = await receiveNotification({address: null});

  expect(notification).toMatchObject({title: 'Unknown sender', reply: null});
});

test('a sender ID has no Reply', async () => {
  const {notification} = await receiveNotification({address: bank});

  expect(notification.reply).toBeNull();
});

test('a group text names its sender and has no Reply', async () => {
  const {phone} = await createTestApp({contacts: [buildContact('Ana')]});

  await phone.receiveMms({
    address: friend,
    body: 'Hello',
    participants: [friend, colleague],
  });

  expect(phone.shade.getNotifications()).toMatchObject([
    {lines: [{senderName: 'Ana'}], reply: null},
  ]);
});

test('unread texts of a thread accumulate, without its codes', async () => {
  const {app} = await receiveNotification({body: 'First'});
  await receiveText(app, {body: BODIES.otp});

  await receiveText(app, {body: 'Second'});

  expect(app.phone.shade.getNotifications()).toMatchObject([
    {channel: 'messages', lines: [{text: 'First'}, {text: 'Second'}]},
    {channel: 'codes'},
  ]);
});
