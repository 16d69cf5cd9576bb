import {receiveText} from '../../../../dev/testing/actions';
import {
  createTrialApp,
  subscribeYearly,
} from '../../../../dev/testing/cloudActions';
import {forceCheckError, getCheckRequests, getCloudState} from './cloudChecks';

test('a 401 gets one token refresh', async () => {
  const app = await createTrialApp();
  forceCheckError(app, 'unauthenticated');

  await receiveText(app);

  expect(getCheckRequests(app).map(({idToken}) => idToken)).toEqual([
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

  expect(getCheckRequests(app)).toHaveLength(1);
});

test('a refusal keeps the check queued while a purchase awaits verification', async () => {
  const app = await createTrialApp();
  app.backend.holdCalls('verifyPurchase');
  await subscribeYearly(app);
  forceCheckError(app, 'not_entitled');

  await receiveText(app);

  expect(getCheckRequests(app)).toHaveLength(1);
  expect(await getCloudState(app)).toBe('queued');
});
