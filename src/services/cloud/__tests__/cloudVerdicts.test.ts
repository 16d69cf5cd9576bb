import {receiveText} from '../../../../dev/testing/actions';
import {
  createTrialApp,
  getNewestMessage,
} from '../../../../dev/testing/cloudActions';
import {
  ADDRESSES,
  BODIES,
  HOUR_MS,
  OTP_CODE,
} from '../../../../dev/testing/factories';
import {listMessages, listThreadIds} from '../../../../dev/testing/queries';

const SUSPICIOUS_VERDICT = {category: 'suspicious', riskScore: 90} as const;
const LOCAL_WARNING = {
  category: 'suspicious',
  categorySource: 'local',
  cloudState: 'failed',
};

/** Receives `body`, and returns a function that lets the cloud verdict arrive. */
async function receiveWithHeldVerdict(app, body = BODIES.safe) {
  const releaseCalls = app.backend.holdCalls('classifyMessage');
  await receiveText(app, {body});
  return async () => {
    releaseCalls();
    await app.waitUntilIdle();
  };
}

describe('the stored verdict', () => {
  test('a code gains its purpose and alert, and keeps its value', async () => {
    const app = await createTrialApp();

    await receiveText(app, {body: BODIES.otp});

    expect(await getNewestMessage(app)).toMatchObject({
      category: 'otp',
      categorySource: 'cloud',
      otpCode: OTP_CODE,
      otpPurpose: 'payment',
      doNotShare: true,
    });
  });

  test('a new category moves the thread to its tab', async () => {
    const app = await createTrialApp();
    app.backend.setVerdict(SUSPICIOUS_VERDICT);

    await receiveText(app);

    expect(await listThreadIds(app, 'suspicious')).toEqual([ADDRESSES.friend]);
    expect(await listThreadIds(app, 'safe')).toEqual([]);
  });

  test('a verdict that arrives after an override leaves the override', async () => {
    const app = await createTrialApp();
    app.backend.setVerdict(SUSPICIOUS_VERDICT);
    const deliverVerdict = await receiveWithHeldVerdict(app);

    await app.services.messages.setOverride(
      await getNewestMessage(app),
      'safe',
    );
    await deliverVerdict();

    expect(await getNewestMessage(app)).toMatchObject({
      displayedCategory: 'safe',
      categorySource: 'user',
      cloudState: 'done',
    });
  });

  test('a verdict that arrives after checks were turned off is dropped', async () => {
    const app = await createTrialApp();
    const deliverVerdict = await receiveWithHeldVerdict(app);

    await app.services.settings.update({cloudEnabled: false});
    await app.waitUntilIdle();
    await deliverVerdict();

    expect(await getNewestMessage(app)).toMatchObject({
      categorySource: 'local',
      cloudState: 'none',
    });
  });

  test.each([
    ['never arrives', backend => backend.holdCalls('classifyMessage')],
    [
      'is HTML',
      backend =>
        backend.forceResponse('classifyMessage', {
          status: 200,
          body: '<html>Log in to Wi-Fi</html>',
        }),
    ],
    [
      'has an unknown category',
      backend => backend.setVerdict({category: 'promotion'}),
    ],
  ])(
    'an answer that %s keeps the local verdict',
    async (_name, breakBackend) => {
      const app = await createTrialApp();
      breakBackend(app.backend);

      await receiveText(app, {body: BODIES.suspicious});
      await app.advanceTime(HOUR_MS);

      expect(await getNewestMessage(app)).toMatchObject(LOCAL_WARNING);
    },
  );
});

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
