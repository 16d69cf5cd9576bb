import {deleteThread, receiveText} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {ADDRESSES} from '../../../../dev/testing/factories';
import {receiveNotification} from './receiveNotification';

const {friend} = ADDRESSES;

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

test('archiving a thread removes its notification', async () => {
  const app = await createTestApp();
  await receiveText(app);

  await app.services.threads.setArchived([friend], true);

  expect(app.phone.shade.getNotifications()).toEqual([]);
});

test('hiding message text removes the notifications that show it', async () => {
  const app = await createTestApp();
  await receiveText(app);

  await app.services.notifications.setContent('sender');

  expect(app.phone.shade.getNotifications()).toEqual([]);
});
