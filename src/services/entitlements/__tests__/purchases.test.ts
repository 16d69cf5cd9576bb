import {waitForever} from '../../../../dev/testing/actions';
import {
  createProvisionalApp,
  createSignedInApp,
  createTrialApp,
  subscribeYearly,
} from '../../../../dev/testing/cloudActions';
import {HOUR_MS, MINUTE_MS} from '../../../../dev/testing/factories';
import {buildErrorResponse} from '../../../../dev/testing/fakeBackend';

const getTier = app => app.services.entitlements.getTier();
const getVerification = app =>
  app.services.entitlements.store.getState().verification;
const forceError = (app, code) =>
  app.backend.forceResponse('verifyPurchase', buildErrorResponse(code));

async function restorePurchase(app) {
  const isFound = await app.services.purchases.restore({cloudEnabled: true});
  await app.waitUntilIdle();
  return isFound;
}

describe('a purchase', () => {
  test('is verified as Pro', async () => {
    const app = await createSignedInApp();

    await subscribeYearly(app);

    expect([getTier(app), getVerification(app)]).toEqual(['pro', 'verified']);
  });

  test('changes nothing when the user cancels', async () => {
    const app = await createSignedInApp();
    app.billing.setOutcome('cancel');

    await subscribeYearly(app);

    expect(getTier(app)).toBe('basic');
    expect(app.services.settings.store.getState().cloudEnabled).toBe(false);
  });

  test('that is interrupted by process death keeps declined cloud checks off', async () => {
    const app = await createSignedInApp();
    await app.services.settings.update({cloudEnabled: true});
    app.billing.adapter.purchaseYearly = waitForever;

    void app.services.purchases.subscribe({cloudEnabled: false});
    await app.waitUntilIdle();
    await app.relaunch();

    expect(app.services.settings.store.getState().cloudEnabled).toBe(false);
  });

  test('made outside the app grants Pro but no cloud consent', async () => {
    const app = await createSignedInApp();

    await app.billing.emitPurchase();
    await app.waitUntilIdle();

    expect(getTier(app)).toBe('pro');
    expect(app.services.settings.store.getState().cloudEnabled).toBe(false);
  });

  test('that is rejected leaves a running trial', async () => {
    const app = await createTrialApp();
    app.billing.setOutcome('forgeReceipt');

    await subscribeYearly(app);

    expect([getTier(app), getVerification(app)]).toEqual(['trial', 'failed']);
  });
});

describe('provisional Pro', () => {
  test('lasts 72 hours from the purchase, whatever the retries and restores', async () => {
    const {app} = await createProvisionalApp();

    await app.advanceTime(71 * HOUR_MS);
    await restorePurchase(app);
    await app.advanceTime(HOUR_MS - 1);
    expect(getTier(app)).toBe('pro');
    await app.advanceTime(1);

    expect(getTier(app)).toBe('basic');
  });

  test('survives a relaunch and a read of the server record', async () => {
    const {app} = await createProvisionalApp();

    await app.relaunch();
    await app.advanceTime(MINUTE_MS);

    expect([getTier(app), getVerification(app)]).toEqual(['pro', 'pending']);
  });

  test('ends at once on a definite rejection', async () => {
    const {app} = await createProvisionalApp();

    forceError(app, 'receipt_rejected');
    await app.advanceTime(30_000);

    expect([getTier(app), getVerification(app)]).toEqual(['basic', 'failed']);
  });

  test('is not granted again for a rejected receipt', async () => {
    const app = await createSignedInApp();
    app.billing.setOutcome('forgeReceipt');
    await subscribeYearly(app);
    forceError(app, 'internal');

    await expect(restorePurchase(app)).rejects.toMatchObject({
      code: 'internal',
    });

    expect(getTier(app)).toBe('basic');
  });

  test('becomes Pro when the backend recovers after the 72 hours', async () => {
    const {app, recoverBackend} = await createProvisionalApp();
    await app.advanceTime(80 * HOUR_MS);

    recoverBackend();
    await app.advanceTime(HOUR_MS);

    expect([getTier(app), getVerification(app)]).toEqual(['pro', 'verified']);
  });
});

describe('the confirmation', () => {
  test('is not due while verification fails', async () => {
    const {app} = await createProvisionalApp();

    expect(await app.services.purchases.claimConfirmation()).toBe(false);
  });

  test('is claimed exactly once, across relaunches and restores', async () => {
    const {app, recoverBackend} = await createProvisionalApp();
    recoverBackend();
    await app.advanceTime(MINUTE_MS);
    await app.relaunch();

    const {claimConfirmation} = app.services.purchases;
    const claims = await Promise.all([
      claimConfirmation(),
      claimConfirmation(),
    ]);
    await app.relaunch();
    await restorePurchase(app);
    claims.push(await app.services.purchases.claimConfirmation());

    expect(claims).toEqual([true, false, false]);
  });
});

describe('Restore', () => {
  test('reports that there is nothing to restore', async () => {
    const app = await createSignedInApp();

    expect(await restorePurchase(app)).toBe(false);
  });

  test('brings back a subscription that moved to another account', async () => {
    const app = await createSignedInApp();
    await subscribeYearly(app);
    app.backend.setEntitlement({tier: 'basic', expiresAt: null});
    await app.services.entitlements.refresh();
    expect(getTier(app)).toBe('basic');

    await restorePurchase(app);

    expect(getTier(app)).toBe('pro');
  });
});
