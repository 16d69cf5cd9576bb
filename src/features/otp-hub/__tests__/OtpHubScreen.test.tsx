import {screen} from '@testing-library/react-native';
import {
  BODIES,
  buildRow,
  HOUR_MS,
  MINUTE_MS,
  OTP_CODE,
  START_TIME,
} from '../../../../dev/testing/factories';
import {
  navigateTo,
  performAction,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';
import {CLIPBOARD_CLEAR_DELAY_MS} from '../../../services/clipboard/createClipboardService';

const COPY_LABEL = 'Copy code 4 8 2 9 1 3';

const renderWithCode = (ageMs = MINUTE_MS, body = BODIES.otp) =>
  renderApp({rows: [buildRow({body, date: START_TIME - ageMs})]});

async function openHub(ageMs?: number, body?: string) {
  const app = await renderWithCode(ageMs, body);
  await navigateTo('OtpHub');
  return app;
}

describe('OtpHubScreen', () => {
  test('lists a new code as active', async () => {
    await openHub();
    expect(
      await screen.findByRole('heading', {name: 'Active'}),
    ).toBeOnTheScreen();
  });

  test('moves a code to Expired when its time is up', async () => {
    const app = await openHub(9 * MINUTE_MS);
    await performAction(() => app.advanceTime(MINUTE_MS));
    expect(
      await screen.findByRole('heading', {name: 'Expired'}),
    ).toBeOnTheScreen();
  });

  test('drops a code when it becomes a day old', async () => {
    const app = await openHub(24 * HOUR_MS - MINUTE_MS);
    await screen.findByRole('button', {name: COPY_LABEL});
    await performAction(() => app.advanceTime(2 * MINUTE_MS));
    expect(await screen.findByText('No recent codes')).toBeOnTheScreen();
  });

  test('keeps the warning of an expired code', async () => {
    await openHub(HOUR_MS, `${BODIES.otp}. Confirm at bit.ly/c0nfirm`);
    expect(
      await screen.findByText(/came with warning signs/),
    ).toBeOnTheScreen();
  });

  test('opens the conversation of a row', async () => {
    await openHub();
    await pressButton(/About 9 min left$/);
    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });
});

describe('copying', () => {
  test('clears the clipboard when the offer is accepted', async () => {
    const app = await openHub();
    await pressButton(COPY_LABEL);
    await pressButton('Clear in 60 s');
    await performAction(() => app.advanceTime(CLIPBOARD_CLEAR_DELAY_MS));
    expect(app.phone.clipboard.getText()).toBe('');
  });

  test('says when the clear is automatic', async () => {
    const app = await openHub();
    await performAction(() =>
      app.services.settings.update({clipboardAutoClear: true}),
    );
    await pressButton(COPY_LABEL);
    expect(
      await screen.findByText('Code copied. It clears in 60 seconds.'),
    ).toBeOnTheScreen();
  });
});

describe('LatestCodeCard', () => {
  test('copies the code from the Inbox', async () => {
    const app = await renderWithCode();
    await pressButton(COPY_LABEL);
    expect(app.phone.clipboard.getText()).toBe(OTP_CODE);
  });

  test('disappears when the code expires', async () => {
    const app = await renderWithCode(9 * MINUTE_MS);
    await screen.findByRole('button', {name: COPY_LABEL});
    await performAction(() => app.advanceTime(MINUTE_MS));
    expect(screen.queryByRole('button', {name: COPY_LABEL})).toBeNull();
  });
});
