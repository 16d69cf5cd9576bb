import {createTrialApp} from '../../../../dev/testing/cloudActions';
import {SIGN_IN_DELAY_MS} from '../../startup/createBackendSync';

test('the tier is read from the copy while the backend is unreachable', async () => {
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
