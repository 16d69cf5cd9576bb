import {receiveText} from '../../../../dev/testing/actions';
import {
  createSignedInApp,
  createTrialApp,
} from '../../../../dev/testing/cloudActions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {buildRows, HOUR_MS} from '../../../../dev/testing/factories';
import {buildErrorResponse} from '../../../../dev/testing/fakeBackend';
import {listBodies} from '../../../../dev/testing/queries';
import {REQUEST_TIMEOUT_MS} from '../../backend/runWithTimeout';
import {SIGN_IN_DELAY_MS} from '../../startup/createBackendSync';

const DAY_MS = 24 * HOUR_MS;
const getSignInStatus = app =>
  app.services.backend.sessionStore.getState().status;

describe('sign-in', () => {
  test('is not part of start-up', async () => {
    const app = await createTestApp({hasBackend: true});

    expect(app.services.startup.store.getState().status).toBe('ready');
    expect(app.backend.getSignInCount()).toBe(0);
  });

  test('does not happen before Onboarding', async () => {
    const app = await createSignedInApp({isOnboarded: false});

    expect(app.backend.getSignInCount()).toBe(0);
  });

  test('times out when it hangs, while texts still arrive', async () => {
    const app = await createTestApp({hasBackend: true});
    app.backend.holdCalls('signIn');
    await app.advanceTime(SIGN_IN_DELAY_MS);

    await receiveText(app);
    await app.advanceTime(REQUEST_TIMEOUT_MS);

    expect(await listBodies(app)).toHaveLength(1);
    expect(getSignInStatus(app)).toBe('failed');
  });

  test('is retried at the next launch after a refusal', async () => {
    const app = await createTestApp({hasBackend: true});
    app.backend.setSignInRefused(true);
    await app.advanceTime(SIGN_IN_DELAY_MS);
    app.backend.setSignInRefused(false);

    await app.relaunch();
    await app.advanceTime(SIGN_IN_DELAY_MS);

    expect(getSignInStatus(app)).toBe('signedIn');
  });
});

describe('the trial', () => {
  test.each([true, false])(
    'saves the cloud switch as %p',
    async cloudEnabled => {
      const app = await createSignedInApp();

      await app.services.entitlements.startTrial({cloudEnabled});

      expect(app.services.entitlements.getTier()).toBe('trial');
      expect(app.services.settings.store.getState().cloudEnabled).toBe(
        cloudEnabled,
      );
    },
  );

  test('leaves cloud checks off when it fails to start', async () => {
    const app = await createSignedInApp();
    app.backend.forceResponse('startTrial', buildErrorResponse('internal'));

    await expect(
      app.services.entitlements.startTrial({cloudEnabled: true}),
    ).rejects.toMatchObject({code: 'internal'});

    expect(app.services.settings.store.getState().cloudEnabled).toBe(false);
  });

  test('expires after 14 days without a connection', async () => {
    const app = await createTrialApp();
    app.phone.setOnline(false);
    await app.relaunch();

    app.clock.advance(14 * DAY_MS - 1);
    expect(app.services.entitlements.getTier()).toBe('trial');
    app.clock.advance(1);

    expect(app.services.entitlements.getTier()).toBe('expired');
  });

  test('is refused to an account that has used it', async () => {
    const app = await createSignedInApp();
    app.backend.setEntitlement({
      tier: 'trial',
      trialStartedAt: 1,
      expiresAt: 2,
    });

    const isStarted = await app.services.entitlements.startTrial({
      cloudEnabled: true,
    });

    expect(isStarted).toBe(false);
    expect(app.services.entitlements.getTier()).toBe('expired');
  });

  test('is not undone by a slow read of the older record', async () => {
    const app = await createSignedInApp();
    const releaseCalls = app.backend.holdCalls('readEntitlement');
    app.services.entitlements.startRefresh();
    await app.waitUntilIdle();

    await app.services.entitlements.startTrial({cloudEnabled: true});
    releaseCalls();
    await app.waitUntilIdle();

    expect(app.services.entitlements.getTier()).toBe('trial');
  });

  test('is read from the copy while the backend is unreachable', async () => {
    const app = await createTrialApp();
    app.backend.setSignInRefused(true);

    await app.relaunch();
    await app.advanceTime(SIGN_IN_DELAY_MS);

    expect(app.services.entitlements.getTier()).toBe('trial');
  });

  test('an unreadable copy starts the app in Basic', async () => {
    const app = await createTrialApp();
    await app.phone.adapters.storage.setItem('account.entitlement', '{');

    await app.relaunch();

    expect(app.services.startup.store.getState().status).toBe('ready');
    expect(app.services.entitlements.getTier()).toBe('basic');
  });

  test.each(['{', '{"version":1,"state":{"tier":7}}'])(
    'the malformed copy %s is replaced by the server record',
    async json => {
      const app = await createTrialApp();
      await app.phone.adapters.storage.setItem('account.entitlement', json);

      await app.relaunch();
      await app.advanceTime(SIGN_IN_DELAY_MS);

      expect(app.services.entitlements.getTier()).toBe('trial');
    },
  );
});

describe('the trial offer', () => {
  const rows = buildRows(20);

  test.each([
    [19, false],
    [20, true],
  ])('with %i sorted messages is due: %p', async (rowCount, isDue) => {
    const app = await createSignedInApp({rows: buildRows(rowCount)});

    expect(await app.services.trialOffer.isDue()).toBe(isDue);
  });

  test('waits 7 days, across relaunches', async () => {
    const app = await createSignedInApp({rows});
    await app.services.trialOffer.recordOffer();
    await app.relaunch();

    await app.advanceTime(7 * DAY_MS - 1);
    expect(await app.services.trialOffer.isDue()).toBe(false);
    await app.advanceTime(1);

    expect(await app.services.trialOffer.isDue()).toBe(true);
  });

  test('is made at most 3 times', async () => {
    const app = await createSignedInApp({rows});

    for (let offerCount = 0; offerCount < 3; offerCount += 1) {
      expect(await app.services.trialOffer.isDue()).toBe(true);
      await app.services.trialOffer.recordOffer();
      await app.advanceTime(7 * DAY_MS);
    }

    expect(await app.services.trialOffer.isDue()).toBe(false);
  });

  test('is not made after the trial was used', async () => {
    const app = await createTrialApp({rows});

    await app.advanceTime(15 * DAY_MS);

    expect(await app.services.trialOffer.isDue()).toBe(false);
  });

  test('is not made without a backend', async () => {
    const app = await createTestApp({rows});

    expect(await app.services.trialOffer.isDue()).toBe(false);
  });
});
