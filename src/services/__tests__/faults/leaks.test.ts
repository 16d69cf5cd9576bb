import {receiveText} from '../../../../dev/testing/actions';
import {createSignedInApp} from '../../../../dev/testing/cloudActions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {ADDRESSES, OTP_CODE} from '../../../../dev/testing/factories';

test('hiding message text removes the notifications that show it', async () => {
  const app = await createTestApp();
  await receiveText(app);

  await app.services.notifications.setContent('sender');

  expect(app.phone.shade.getNotifications()).toEqual([]);
});

test('archiving a thread removes its notification', async () => {
  const app = await createTestApp();
  await receiveText(app);

  await app.services.threads.setArchived([ADDRESSES.friend], true);

  expect(app.phone.shade.getNotifications()).toEqual([]);
});

test('cloud checks declined at the paywall stay off when the process dies during the purchase', async () => {
  const app = await createSignedInApp();
  await app.services.settings.update({cloudEnabled: true});
  app.billing.adapter.purchaseYearly = () => new Promise(() => undefined);

  void app.services.purchases.subscribe({cloudEnabled: false});
  await app.waitUntilIdle();
  await app.relaunch();

  expect(app.services.settings.store.getState().cloudEnabled).toBe(false);
});

test('blocked numbers are not copied into the database before Onboarding', async () => {
  const app = await createTestApp({
    isOnboarded: false,
    deviceState: {isRoleHeld: true},
  });
  await app.phone.adapters.sms.setNumberBlocked(ADDRESSES.stranger, true);

  await app.relaunch();

  expect(await app.services.blocking.listBlockedThreads()).toEqual([]);
});

describe('resetting the clipboard service', () => {
  test('removes the copied code', async () => {
    const app = await createTestApp();
    await app.services.clipboard.copyCode(OTP_CODE);

    await app.services.clipboard.reset();

    expect(app.phone.clipboard.getText()).toBe('');
  });

  test('keeps a newer clip', async () => {
    const app = await createTestApp();
    await app.services.clipboard.copyCode(OTP_CODE);
    app.phone.adapters.clipboard.setString('Shopping list');

    await app.services.clipboard.reset();

    expect(app.phone.clipboard.getText()).toBe('Shopping list');
  });
});
