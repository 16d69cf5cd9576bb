import {expect} from '@playwright/test';
import {test} from '../support/fixtures';

const OFFER_TITLE = 'Try Pro free for 14 days';

test('9. Trial offer cooldown: no offer appears until 7 days have passed', async ({
  app,
  page,
  panel,
  completeOnboarding,
}) => {
  /** The app reads its entitlement after it has checked the offer rules. */
  async function relaunchAndSettle(): Promise<void> {
    await panel.relaunchApp();
    await page.waitForResponse(/documents:batchGet/);
  }

  await completeOnboarding();

  for (let dayCount = 1; dayCount < 7; dayCount += 1) {
    await panel.pressButton('+1 day');
    await relaunchAndSettle();
    await expect(app.getText(OFFER_TITLE)).toBeHidden();
  }
  await panel.pressButton('+1 day');
  await relaunchAndSettle();

  await expect(app.getText(OFFER_TITLE)).toBeVisible();
});
