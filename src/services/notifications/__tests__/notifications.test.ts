import {deleteThread, receiveText} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildContact,
  MINUTE_MS,
  OTP_CODE,
} from '../../../../dev/testing/factories';
import {listBodies} from '../../../../dev/testing/queries';

const {friend, colleague, bank} = ADDRESSES;

async function receiveNotification(text, settings = {}) {
  const app = await createTestApp({contacts: [buildContact('Ana')]});
  await app.services.settings.update(settings);
  await app.relaunch({hasUi: false});
  await receiveText(app, text);
  const [notification] = app.phone.shade.getNotifications();
  return {app, notification};
}

describe('content', () => {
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
});

describe('actions with no UI mounted', () => {
  test('Copy puts the code on the clipboard and confirms with a toast', async () => {
    const {app, notification} = await receiveNotification({body: BODIES.otp});

    await app.phone.shade.pressCopy(notification);

    expect(app.phone.clipboard.getText()).toBe(OTP_CODE);
    expect(app.phone.shade.getToasts()).toEqual(['Code copied']);
  });

  test('Copy for a deleted message leaves the clipboard alone', async () => {
    const {app, notification} = await receiveNotification({body: BODIES.otp});
    app.phone.clipboard.setText('Shopping list');
    await deleteThread(app);

    await app.phone.shade.pressCopy(notification);

    expect(app.phone.clipboard.getText()).toBe('Shopping list');
  });

  test('Mark read marks the system row and removes the notification', async () => {
    const {app, notification} = await receiveNotification({});

    await app.phone.shade.pressMarkRead(notification);

    expect(app.phone.store.getRows()).toMatchObject([{isRead: true}]);
    expect(app.phone.shade.getNotifications()).toEqual([]);
  });

  test('a reply is in the thread at the next launch', async () => {
    const {app, notification} = await receiveNotification({});
    await app.advanceTime(MINUTE_MS);

    await app.phone.shade.sendReply(notification, 'See you there');
    await app.relaunch();

    expect(await listBodies(app)).toEqual([BODIES.safe, 'See you there']);
  });
});

describe('the visible thread', () => {
  test.each([
    {isForeground: true, notificationCount: 0},
    {isForeground: false, notificationCount: 1},
  ])(
    'posts $notificationCount notifications when isForeground is $isForeground',
    async ({isForeground, notificationCount}) => {
      const app = await createTestApp();
      app.services.notifications.setVisibleThread(friend);
      app.phone.setForeground(isForeground);

      await receiveText(app);

      expect(app.phone.shade.getNotifications()).toHaveLength(
        notificationCount,
      );
    },
  );
});

test('deleting a thread removes its notification', async () => {
  const {app} = await receiveNotification({});

  await deleteThread(app);

  expect(app.phone.shade.getNotifications()).toEqual([]);
});
