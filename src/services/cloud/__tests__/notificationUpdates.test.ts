import {receiveText} from '../../../../dev/testing/actions';
import {createTrialApp} from '../../../../dev/testing/cloudActions';
import {BODIES, OTP_CODE} from '../../../../dev/testing/factories';
import {listMessages} from '../../../../dev/testing/queries';
import {receiveWithHeldVerdict, SUSPICIOUS_VERDICT} from './cloudChecks';

describe('the notification', () => {
  test('gains the purpose and guidance', async () => {
    const app = await createTrialApp();

    await receiveText(app, {body: BODIES.otp});

    const [notification] = app.phone.shade.getNotifications();
    expect(notification.subtitle).toBe('OTP · Payment');
    expect(notification.lines[0].text).toContain(
      'Payment code. Do not share it.',
    );
  });

  test('still hides the code', async () => {
    const app = await createTrialApp();

    await receiveText(app, {body: BODIES.otp});

    const [notification] = app.phone.shade.getNotifications();
    expect(JSON.stringify(notification)).not.toContain(OTP_CODE);
  });

  test('is updated silently', async () => {
    const app = await createTrialApp();

    await receiveText(app, {body: BODIES.otp});

    expect(app.phone.shade.getAlertCount()).toBe(1);
  });

  test('alerts again, as the only notification, when the text becomes suspicious', async () => {
    const app = await createTrialApp();
    app.backend.setVerdict(SUSPICIOUS_VERDICT);

    await receiveText(app);

    expect(app.phone.shade.getNotifications()).toMatchObject([
      {channel: 'warnings'},
    ]);
    expect(app.phone.shade.getAlertCount()).toBe(2);
  });

  test('drops a text that becomes suspicious and keeps the earlier ones', async () => {
    const app = await createTrialApp();
    await receiveText(app, {body: 'Earlier'});
    app.backend.setVerdict(SUSPICIOUS_VERDICT);

    await receiveText(app);

    expect(app.phone.shade.getNotifications()).toMatchObject([
      {channel: 'warnings'},
      {channel: 'messages', lines: [{text: 'Earlier'}]},
    ]);
  });

  test('loses its warning silently when the cloud clears the text', async () => {
    const app = await createTrialApp();

    await receiveText(app, {body: BODIES.suspicious});

    expect(app.phone.shade.getNotifications()).toMatchObject([
      {subtitle: 'Safe'},
    ]);
    expect(app.phone.shade.getAlertCount()).toBe(1);
  });

  test('stays dismissed', async () => {
    const app = await createTrialApp();
    const deliverVerdict = await receiveWithHeldVerdict(app, BODIES.otp);

    app.phone.shade.dismissNotification(app.phone.shade.getNotifications()[0]);
    await deliverVerdict();

    expect(app.phone.shade.getNotifications()).toEqual([]);
  });

  test('keeps the newest code when the verdict on an older one arrives', async () => {
    const app = await createTrialApp();
    await app.services.settings.update({cloudEnabled: false});
    await receiveText(app, {body: BODIES.otp});
    await receiveText(app, {body: 'Your verification code is 775104'});
    await app.services.settings.update({cloudEnabled: true});
    const [older, newer] = await listMessages(app);

    await app.services.cloud.requestCheck(older);
    await app.waitUntilIdle();

    expect(app.phone.shade.getNotifications()).toMatchObject([
      {messageId: newer.id},
    ]);
  });
});
