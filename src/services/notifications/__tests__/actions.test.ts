import {deleteThread} from '../../../../dev/testing/actions';
import {BODIES, MINUTE_MS, OTP_CODE} from '../../../../dev/testing/factories';
import {listBodies} from '../../../../dev/testing/queries';
import {receiveNotification} from './receiveNotification';

describe('actions with no UI mounted', () => {
  test('Copy puts the code on the clipboard and confirms with a toast', async () => {
    const {app, notification} = await receiveNotification({body: BODIES.otp});

    await app.phone.shade.pressCopy(notification);

    expect(app.phone.clipboard.getText()).toBe(OTP_CODE);
    expect(app.phone.shade.getToasts()).toEqual(['Code copied']);
  });

  test('Copy for a deleted message leaves the clipboard unchanged', async () => {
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
