import {screen} from '@testing-library/react-native';
import {BILLING_DELAY_MS} from '../../../../dev/billing.fake';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {HOUR_MS} from '../../../../dev/testing/factories';
import {buildErrorResponse} from '../../../../dev/testing/fakeBackend';
import {
  mountApp,
  navigateTo,
  performAction,
  pressButton,
  pressControl,
} from '../../../../dev/testing/renderApp';

const START_TRIAL = 'Start 14-day trial';
const SUBSCRIBE = /^Subscribe yearly/;

async function openPaywall(arrange = () => {}, hasBackend = true) {
  const app = await createTestApp({hasBackend});
  await arrange(app);
  await mountApp(app);
  await navigateTo('Paywall');
  return app;
}

async function subscribeYearly(app) {
  await pressButton(SUBSCRIBE);
  await performAction(app.waitUntilIdle);
}

const getButton = name => screen.getByRole('button', {name});
const isCloudEnabled = app =>
  app.services.settings.store.getState().cloudEnabled;

test('shows the price and the renewal terms of the store', async () => {
  await openPaywall();
  expect(
    await screen.findByRole('button', {name: 'Subscribe yearly · $9.99'}),
  ).toBeEnabled();
  expect(screen.getByText(/renews yearly until you cancel/)).toBeOnTheScreen();
});

test('Continue with Basic leaves cloud checks off, although the switch starts on', async () => {
  const app = await openPaywall();
  expect(screen.getByRole('switch', {name: /Cloud checks/})).toBeChecked();
  await pressButton('Continue with Basic');
  expect(isCloudEnabled(app)).toBe(false);
});

test('starting the trial shows the days left and turns cloud checks on', async () => {
  const app = await openPaywall();
  await pressButton(START_TRIAL);
  expect(await screen.findByText('Trial: 14 days left')).toBeOnTheScreen();
  expect(isCloudEnabled(app)).toBe(true);
});

test('starting the trial with the switch off keeps sorting local', async () => {
  const app = await openPaywall();
  await pressControl('switch', /Cloud checks/);
  await pressButton(START_TRIAL);
  await screen.findByText('Trial: 14 days left');
  expect(isCloudEnabled(app)).toBe(false);
});

test('says that the trial was used when the server refuses it', async () => {
  const app = await openPaywall();
  app.backend.setEntitlement({tier: 'trial', trialStartedAt: 1, expiresAt: 2});
  await pressButton(START_TRIAL);
  expect(
    await screen.findByText(/already used its free trial/),
  ).toBeOnTheScreen();
});

test('offers no trial after it has ended', async () => {
  await openPaywall(({backend}) =>
    backend.setEntitlement({tier: 'trial', trialStartedAt: 1, expiresAt: 2}),
  );
  await screen.findByText('Your trial has ended');
  expect(screen.queryByRole('button', {name: START_TRIAL})).toBeNull();
});

test('says that Pro has ended', async () => {
  await openPaywall(({backend}) =>
    backend.setEntitlement({tier: 'pro', expiresAt: 2}),
  );
  expect(await screen.findByText('Pro has ended')).toBeOnTheScreen();
});

test('offline, says so and disables the trial', async () => {
  await openPaywall(({phone}) => phone.setOnline(false));
  await screen.findByText(/^Offline/);
  expect(getButton(START_TRIAL)).toBeDisabled();
});

test('without a backend, says why and disables the trial', async () => {
  await openPaywall(undefined, false);
  await screen.findByText(/has no cloud service/);
  expect(getButton(START_TRIAL)).toBeDisabled();
});

test('shows a slow sign-in', async () => {
  await openPaywall(({backend}) => backend.holdCalls('signIn'));
  expect(await screen.findByText('Signing in…')).toBeOnTheScreen();
});

test('retries a refused sign-in', async () => {
  const app = await openPaywall(({backend}) => backend.setSignInRefused(true));
  app.backend.setSignInRefused(false);
  await pressButton('Try again');
  expect(screen.queryByText(/couldn’t sign in/)).toBeNull();
});

test.each([
  ['unavailable', SUBSCRIBE, /Purchases aren’t available/],
  ['unavailable', 'Restore', /Purchases aren’t available/],
  ['fail', SUBSCRIBE, /The store couldn’t complete/],
  ['succeed', 'Restore', /no subscription to restore/],
])(
  'with the store outcome %s, %s explains the result',
  async (outcome, name, notice) => {
    await openPaywall(({billing}) => billing.setOutcome(outcome));
    await pressButton(name);
    expect(await screen.findByText(notice)).toBeOnTheScreen();
  },
);

test('a slow store disables the other actions until it answers', async () => {
  const app = await openPaywall(({billing}) => billing.setOutcome('delay'));
  await pressButton(SUBSCRIBE);
  expect(getButton(START_TRIAL)).toBeDisabled();
  await performAction(() => app.advanceTime(BILLING_DELAY_MS));
  expect(await screen.findByText('Pro is active')).toBeOnTheScreen();
});

test('shows a pending verification', async () => {
  const app = await openPaywall(({backend}) =>
    backend.holdCalls('verifyPurchase'),
  );
  await subscribeYearly(app);
  expect(screen.getByText('Confirming your purchase')).toBeOnTheScreen();
});

test('shows a rejected purchase', async () => {
  const app = await openPaywall(({billing}) =>
    billing.setOutcome('forgeReceipt'),
  );
  await subscribeYearly(app);
  expect(screen.getByText('Purchase couldn’t be verified')).toBeOnTheScreen();
});

describe('while the backend fails', () => {
  async function subscribeProvisionally() {
    const app = await openPaywall();
    const recoverBackend = app.backend.forceResponse(
      'verifyPurchase',
      buildErrorResponse('internal'),
    );
    await subscribeYearly(app);
    return {app, recoverBackend};
  }

  test('Pro is provisional', async () => {
    await subscribeProvisionally();
    expect(screen.getByText('Pro is on for now')).toBeOnTheScreen();
  });

  test('after 72 hours the user is not asked to pay again', async () => {
    const {app} = await subscribeProvisionally();
    await performAction(() => app.clock.advance(73 * HOUR_MS));
    expect(screen.getByText('Purchase not confirmed yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: SUBSCRIBE})).toBeNull();
  });

  test('a recovery in the background is confirmed on return', async () => {
    const {app, recoverBackend} = await subscribeProvisionally();
    await performAction(() => app.phone.setForeground(false));
    recoverBackend();
    await performAction(() => app.advanceTime(30_000));
    expect(screen.queryByText('Purchase confirmed')).toBeNull();

    await performAction(() => app.phone.setForeground(true));

    expect(await screen.findByText('Purchase confirmed')).toBeOnTheScreen();
  });
});
