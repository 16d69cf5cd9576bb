import {expect} from '@playwright/test';
import {createSampleInbox} from '../../dev/samples/sampleInbox';
import {test} from '../support/fixtures';

const OTP_TAB_CODES = ['904318', '5302', '591-746', '738204', '662019'];

/** Returns the message bodies of each sample thread, newest first. */
function getSampleThreads(): string[][] {
  const bodiesByThread = new Map<string, string[]>();
  for (const row of createSampleInbox(Date.now()).rows) {
    const key = String(row.participants ?? row.address);
    bodiesByThread.set(key, [
      row.body ?? '',
      ...(bodiesByThread.get(key) ?? []),
    ]);
  }
  return [...bodiesByThread.values()].reverse();
}

test('1. Import: all 50 messages appear, with codes in the OTP tab', async ({
  app,
  panel,
  completeOnboarding,
}) => {
  const threads = getSampleThreads();
  expect(threads.flat()).toHaveLength(50);

  await completeOnboarding();

  await expect(app.getTab('All')).toHaveAccessibleName(
    `All, ${threads.length} conversations`,
  );
  for (const bodies of threads) {
    await app.getThreadRow(bodies[0] ?? '').click();
    await expect(app.getTab('All')).toBeHidden();
    for (const body of bodies) {
      await expect(app.getText(body)).toBeVisible();
    }
    await panel.pressButton('Back');
  }

  await app.getTab('OTP').click();
  await expect(app.getTab('OTP')).toHaveAccessibleName(
    `OTP, ${OTP_TAB_CODES.length} conversations`,
  );
  for (const code of OTP_TAB_CODES) {
    await expect(app.getThreadRow(code)).toBeVisible();
  }
});
