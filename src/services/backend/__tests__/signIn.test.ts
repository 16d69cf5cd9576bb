import {receiveText} from '../../../../dev/testing/actions';
import {createSignedInApp} from '../../../../dev/testing/cloudActions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {listBodies} from '../../../../dev/testing/queries';
import {SIGN_IN_DELAY_MS} from '../../startup/createBackendSync';
import {REQUEST_TIMEOUT_MS} from '../runWithTimeout';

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
