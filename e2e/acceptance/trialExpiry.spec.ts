import {expect} from '@playwright/test';
import {test} from '../support/fixtures';

const BODY = 'A text after the end of the trial';

test('8. Trial expiry: the tier is expired, cloud is off and messages remain', async ({
  app,
  panel,
  completeOnboarding,
  getFunctionCalls,
}) => {
  await completeOnboarding();
  await app.startTrial();
  const threadCountLabel = await app.getTab('All').getAttribute('aria-label');

  await panel.backdateTrial(15);
  await panel.relaunchApp();

  await expect(app.getTab('All')).toHaveAccessibleName(
    String(threadCountLabel),
  );
  await app.getButton('Settings').click();
  await expect(app.getText('Your trial has ended')).toBeVisible();
  await app.getButton(/^Data and privacy/).click();
  await expect(app.getButton(/^Cloud checks, Off/)).toBeVisible();
  await panel.pressButton('Back');
  await panel.pressButton('Back');
  await panel.receiveText('+12025550167', BODY);
  await app.openDetail(BODY);
  await expect(app.getText('Checked on this phone')).toBeVisible();
  expect(getFunctionCalls('classifyMessage')).toEqual([]);
});
