import {
  createSignedInApp,
  createTrialApp,
} from '../../../../dev/testing/cloudActions';
import {DAY_MS} from '../../../../dev/testing/factories';
import {buildErrorResponse} from '../../../../dev/testing/fakeBackend';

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

  test('saves declined cloud checks before the server responds', async () => {
    const app = await createSignedInApp();
    await app.services.settings.update({cloudEnabled: true});
    app.backend.holdCalls('startTrial');

    void app.services.entitlements.startTrial({cloudEnabled: false});
    await app.waitUntilIdle();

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
});
