import {expect} from '@playwright/test';
import {test} from '../support/fixtures';

const BODY = 'Your table for two is booked for Friday';

test('7. Offline queue: a check waits offline and completes on reconnecting', async ({
  app,
  panel,
  completeOnboarding,
  getFunctionCalls,
}) => {
  await completeOnboarding();
  await app.openPaywall();
  await app.getButton(/^Subscribe yearly/).click();
  await expect(app.getText('Pro is active')).toBeVisible();
  await app.closePaywall();

  await panel.setOnline(false);
  await panel.receiveText('+12025550167', BODY);
  await app.openDetail(BODY);
  await expect(app.getText(/^Cloud check queued/)).toBeVisible();
  expect(getFunctionCalls('classifyMessage')).toEqual([]);
  await panel.setOnline(true);

  await expect(app.getText('Checked in the cloud')).toBeVisible({
    timeout: 60_000,
  });
});
