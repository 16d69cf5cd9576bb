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
import {listThreadIds} from '../../../../dev/testing/queries';
import {receiveWithHeldVerdict, SUSPICIOUS_VERDICT} from './cloudChecks';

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

  await app.services.messages.setOverride(await getNewestMessage(app), 'safe');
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
  'a response that %s keeps the local verdict',
  async (_name, breakBackend) => {
    const app = await createTrialApp();
    breakBackend(app.backend);

    await receiveText(app, {body: BODIES.suspicious});
    await app.advanceTime(HOUR_MS);

    expect(await getNewestMessage(app)).toMatchObject({
      category: 'suspicious',
      categorySource: 'local',
      cloudState: 'failed',
    });
  },
);
