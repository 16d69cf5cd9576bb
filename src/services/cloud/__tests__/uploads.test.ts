import {receiveText} from '../../../../dev/testing/actions';
import {
  createSignedInApp,
  createTrialApp,
  getNewestMessage,
} from '../../../../dev/testing/cloudActions';
import {
  ADDRESSES,
  BODIES,
  buildContact,
  buildRow,
  HOUR_MS,
  OTP_CODE,
} from '../../../../dev/testing/factories';
import {MAX_TEXT_LENGTH} from '../../../domain/api/limits';
import {TASK_NAMES} from '../../../native/taskNames';
import {getCheckRequests, getCloudState} from './cloudChecks';

test('a text to a Basic user causes no backend call, not even a sign-in', async () => {
  const app = await createSignedInApp();
  await app.services.settings.update({cloudEnabled: true});
  await app.relaunch({hasUi: false});
  const signInCount = app.backend.getSignInCount();

  await receiveText(app);

  expect(getCheckRequests(app)).toEqual([]);
  expect(app.backend.getSignInCount()).toBe(signInCount);
});

test('a text that arrived while checks were off is never uploaded', async () => {
  const app = await createTrialApp();
  await app.services.settings.update({cloudEnabled: false});
  await receiveText(app);

  await app.services.settings.update({cloudEnabled: true});
  await app.advanceTime(HOUR_MS);

  expect(getCheckRequests(app)).toEqual([]);
});

test('imported history is never uploaded', async () => {
  const app = await createTrialApp();

  app.phone.store.insertRow(buildRow());
  await app.advanceTime(HOUR_MS);

  expect(await getCloudState(app)).toBe('none');
  expect(getCheckRequests(app)).toEqual([]);
});

test('an older message is checked on request', async () => {
  const app = await createTrialApp({rows: [buildRow()]});

  await app.services.cloud.requestCheck(await getNewestMessage(app));
  await app.waitUntilIdle();

  expect(await getCloudState(app)).toBe('done');
});

test('an outgoing message is not checked even on request', async () => {
  const app = await createTrialApp({rows: [buildRow({box: 'sent'})]});

  await app.services.cloud.requestCheck(await getNewestMessage(app));
  await app.waitUntilIdle();

  expect(getCheckRequests(app)).toEqual([]);
});

test('the request holds neither the code nor the contact name', async () => {
  const app = await createTrialApp({contacts: [buildContact('Mum')]});

  await receiveText(app, {body: BODIES.otp});

  expect(getCheckRequests(app).map(({body}) => body)).toEqual([
    {
      text: BODIES.otp.replace(OTP_CODE, '000000'),
      sender: ADDRESSES.friend,
      isKnownSender: true,
    },
  ]);
});

test('without the contacts permission the sender is neither known nor unknown', async () => {
  const app = await createTrialApp({
    deviceState: {hasContactsPermission: false},
  });

  await receiveText(app);

  expect(getCheckRequests(app)[0].body.isKnownSender).toBeNull();
});

test('an oversized text fails at once, without a request', async () => {
  const app = await createTrialApp();

  await receiveText(app, {body: 'a '.repeat(MAX_TEXT_LENGTH)});

  expect(await getCloudState(app)).toBe('failed');
  expect(getCheckRequests(app)).toEqual([]);
});

test('the delivery task only schedules the check', async () => {
  const app = await createTrialApp();
  await app.relaunch({hasUi: false});

  await app.phone.receiveSms({address: ADDRESSES.friend, body: BODIES.safe});

  expect(getCheckRequests(app)).toEqual([]);
  expect(app.phone.scheduler.getScheduledTasks()).toContainEqual(
    expect.objectContaining({
      taskName: TASK_NAMES.checkMessages,
      requiresNetwork: true,
    }),
  );
});
