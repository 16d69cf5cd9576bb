import {deleteThread, receiveText} from '../../../../dev/testing/actions';
import {
  createSignedInApp,
  createTrialApp,
  getNewestMessage,
  subscribeYearly,
} from '../../../../dev/testing/cloudActions';
import {
  ADDRESSES,
  BODIES,
  buildContact,
  buildRow,
  HOUR_MS,
  MINUTE_MS,
  OTP_CODE,
} from '../../../../dev/testing/factories';
import {buildErrorResponse} from '../../../../dev/testing/fakeBackend';
import {MAX_TEXT_LENGTH} from '../../../domain/api/limits';
import {TASK_NAMES} from '../../../native/taskNames';
import {REQUEST_TIMEOUT_MS} from '../../backend/runWithTimeout';

const getRequests = app => app.backend.getRequests('classifyMessage');
const getCloudState = async app => (await getNewestMessage(app)).cloudState;
const forceError = (app, code) =>
  app.backend.forceResponse('classifyMessage', buildErrorResponse(code));

async function setOnline(app, isOnline) {
  app.phone.setOnline(isOnline);
  await app.waitUntilIdle();
}

async function createAppWithQueuedText() {
  const app = await createTrialApp();
  await setOnline(app, false);
  await receiveText(app);
  return app;
}

describe('what is uploaded', () => {
  test('a text to a Basic user causes no backend call, not even a sign-in', async () => {
    const app = await createSignedInApp();
    await app.services.settings.update({cloudEnabled: true});
    await app.relaunch({hasUi: false});
    const signInCount = app.backend.getSignInCount();

    await receiveText(app);

    expect(getRequests(app)).toEqual([]);
    expect(app.backend.getSignInCount()).toBe(signInCount);
  });

  test('a text that arrived while checks were off is never uploaded', async () => {
    const app = await createTrialApp();
    await app.services.settings.update({cloudEnabled: false});
    await receiveText(app);

    await app.services.settings.update({cloudEnabled: true});
    await app.advanceTime(HOUR_MS);

    expect(getRequests(app)).toEqual([]);
  });

  test('imported history is never uploaded', async () => {
    const app = await createTrialApp();

    app.phone.store.insertRow(buildRow());
    await app.advanceTime(HOUR_MS);

    expect(await getCloudState(app)).toBe('none');
    expect(getRequests(app)).toEqual([]);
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

    expect(getRequests(app)).toEqual([]);
  });

  test('the request holds neither the code nor the contact name', async () => {
    const app = await createTrialApp({contacts: [buildContact('Mum')]});

    await receiveText(app, {body: BODIES.otp});

    expect(getRequests(app).map(({body}) => body)).toEqual([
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

    expect(getRequests(app)[0].body.isKnownSender).toBeNull();
  });

  test('an oversized text fails at once, without a request', async () => {
    const app = await createTrialApp();

    await receiveText(app, {body: 'a '.repeat(MAX_TEXT_LENGTH)});

    expect(await getCloudState(app)).toBe('failed');
    expect(getRequests(app)).toEqual([]);
  });

  test('the delivery task only schedules the check', async () => {
    const app = await createTrialApp();
    await app.relaunch({hasUi: false});

    await app.phone.receiveSms({address: ADDRESSES.friend, body: BODIES.safe});

    expect(getRequests(app)).toEqual([]);
    expect(app.phone.scheduler.getScheduledTasks()).toContainEqual(
      expect.objectContaining({
        taskName: TASK_NAMES.checkMessages,
        requiresNetwork: true,
      }),
    );
  });
});

describe('offline', () => {
  test('time offline consumes no attempt', async () => {
    const app = await createAppWithQueuedText();

    await app.advanceTime(HOUR_MS);

    expect(await getCloudState(app)).toBe('queued');
    expect(getRequests(app)).toEqual([]);
  });

  test('reconnecting sends at once', async () => {
    const app = await createAppWithQueuedText();

    await setOnline(app, true);

    expect(await getCloudState(app)).toBe('done');
  });

  test('a request cut off by the loss of the connection consumes no attempt', async () => {
    const app = await createTrialApp();
    const releaseCalls = app.backend.holdCalls('classifyMessage');
    await receiveText(app);
    await setOnline(app, false);
    await app.advanceTime(REQUEST_TIMEOUT_MS);
    releaseCalls();

    await setOnline(app, true);

    expect(await getCloudState(app)).toBe('done');
  });
});

describe('retries', () => {
  test('a server error is retried after 30 s, 2 min and 10 min, then fails', async () => {
    const app = await createTrialApp();
    forceError(app, 'internal');
    await receiveText(app);

    for (const [index, delayMs] of [
      30_000,
      2 * MINUTE_MS,
      10 * MINUTE_MS,
    ].entries()) {
      await app.advanceTime(delayMs - 1);
      expect(getRequests(app)).toHaveLength(index + 1);
      expect(await getCloudState(app)).toBe('queued');
      await app.advanceTime(1);
    }

    expect(getRequests(app)).toHaveLength(4);
    expect(await getCloudState(app)).toBe('failed');
  });

  test('the schedule survives the end of the process', async () => {
    const app = await createTrialApp();
    forceError(app, 'internal');
    await receiveText(app);

    await app.relaunch({hasUi: false});
    await app.advanceTime(HOUR_MS);

    expect(getRequests(app)).toHaveLength(4);
  });

  test('a failed check can be requested again', async () => {
    const app = await createTrialApp();
    const recoverBackend = forceError(app, 'invalid_request');
    await receiveText(app);
    expect(await getCloudState(app)).toBe('failed');
    recoverBackend();

    await app.services.cloud.requestCheck(await getNewestMessage(app));
    await app.waitUntilIdle();

    expect(await getCloudState(app)).toBe('done');
  });

  test('a 401 gets one token refresh', async () => {
    const app = await createTrialApp();
    forceError(app, 'unauthenticated');

    await receiveText(app);

    expect(getRequests(app).map(({idToken}) => idToken)).toEqual([
      'cached-token',
      'fresh-token',
    ]);
  });

  test('a refusal fails the check and makes the entitlement unverified', async () => {
    const app = await createTrialApp();
    app.backend.setEntitlement({expiresAt: app.clock.now()});

    await receiveText(app);

    expect(await getCloudState(app)).toBe('failed');
    expect(app.services.entitlements.store.getState().verification).toBe(
      'unverified',
    );
  });

  test('no further text is uploaded once the server has ended the entitlement', async () => {
    const app = await createTrialApp();
    app.backend.setEntitlement({expiresAt: app.clock.now()});

    await receiveText(app);
    await receiveText(app);

    expect(getRequests(app)).toHaveLength(1);
  });
});

describe('cancellation', () => {
  test('turning checks off returns a queued message to none', async () => {
    const app = await createAppWithQueuedText();

    await app.services.settings.update({cloudEnabled: false});
    await setOnline(app, true);

    expect(await getCloudState(app)).toBe('none');
    expect(getRequests(app)).toEqual([]);
  });

  test('the end of the trial returns a queued message to none', async () => {
    const app = await createAppWithQueuedText();

    app.clock.advance(15 * 24 * HOUR_MS);
    await setOnline(app, true);

    expect(await getCloudState(app)).toBe('none');
    expect(getRequests(app)).toEqual([]);
  });

  test('deleting a message stops its upload, even while Undo is offered', async () => {
    const app = await createAppWithQueuedText();

    await deleteThread(app);
    await setOnline(app, true);

    expect(getRequests(app)).toEqual([]);
  });

  test.each([
    [
      'turning checks off',
      app => app.services.settings.update({cloudEnabled: false}),
    ],
    ['deleting the message', app => deleteThread(app)],
  ])(
    '%s during a slow sign-in stops the upload',
    async (_name, cancelUpload) => {
      const app = await createTrialApp();
      const releaseCalls = app.backend.holdCalls('signIn');
      await receiveText(app);

      await cancelUpload(app);
      releaseCalls();
      await app.waitUntilIdle();

      expect(getRequests(app)).toEqual([]);
    },
  );

  test('aborting the work scope aborts the request and writes nothing back', async () => {
    const app = await createTrialApp();
    const releaseCalls = app.backend.holdCalls('classifyMessage');
    await receiveText(app);

    await app.services.work.abort();
    releaseCalls();
    await app.waitUntilIdle();

    expect(getRequests(app)[0].signal.aborted).toBe(true);
    expect((await getNewestMessage(app)).categorySource).toBe('local');
  });
});

describe('provisional Pro', () => {
  async function createProvisionalApp() {
    const app = await createSignedInApp();
    const recoverBackend = app.backend.forceResponse(
      'verifyPurchase',
      buildErrorResponse('internal'),
    );
    await subscribeYearly(app);
    await receiveText(app);
    return {app, recoverBackend};
  }

  test('checks stay queued and leave the verification pending', async () => {
    const {app} = await createProvisionalApp();

    await app.advanceTime(HOUR_MS);

    expect(await getCloudState(app)).toBe('queued');
    expect(app.services.entitlements.store.getState().verification).toBe(
      'pending',
    );
  });

  test('verification in the background releases the queued checks', async () => {
    const {app, recoverBackend} = await createProvisionalApp();
    await app.relaunch({hasUi: false});

    recoverBackend();
    await app.advanceTime(MINUTE_MS);

    expect(await getCloudState(app)).toBe('done');
  });
});
