import {screen} from '@testing-library/react-native';
import {receiveText} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {buildRows} from '../../../../dev/testing/factories';
import {
  mountApp,
  performAction,
  pressButton,
} from '../../../../dev/testing/renderApp';
import {TRIAL_OFFER_DELAY_MS} from '../useTrialOffer';

const TITLE = 'Try Pro free for 14 days';
const createEligibleApp = () =>
  createTestApp({hasBackend: true, rows: buildRows(20)});

async function openApp(app) {
  await mountApp(app);
  await performAction(() => app.advanceTime(TRIAL_OFFER_DELAY_MS));
}

test('leads to the paywall', async () => {
  await openApp(await createEligibleApp());
  await pressButton('See the free trial');
  expect(
    screen.getByRole('button', {name: 'Start 14-day trial'}),
  ).toBeOnTheScreen();
});

test('does not return on resume after Not now', async () => {
  const app = await createEligibleApp();
  await openApp(app);
  await pressButton('Not now');

  await performAction(async () => {
    app.phone.setForeground(false);
    app.phone.setForeground(true);
    await app.advanceTime(TRIAL_OFFER_DELAY_MS);
  });

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('neither covers a conversation opened from a notification nor counts as made', async () => {
  const app = await createEligibleApp();
  await receiveText(app);
  app.phone.shade.tapNotification(app.phone.shade.getNotifications()[0]);

  await openApp(app);

  expect(screen.queryByText(TITLE)).toBeNull();
  expect(app.services.settings.store.getState().trialOfferCount).toBe(0);
});
