import {expect} from '@playwright/test';
import {test} from '../support/fixtures';

test.use({expectedError: /^verifyPurchase/});

test('11. Delayed verification: Pro stays provisional, then is confirmed once', async ({
  app,
  panel,
  completeOnboarding,
}) => {
  const confirmation = app.getText('Purchase confirmed');
  await completeOnboarding();
  await panel.setBackend('Returns errors');
  await app.openPaywall();
  await app.getButton(/^Subscribe yearly/).click();
  await expect(app.getText('Pro is on for now')).toBeVisible();

  await panel.relaunchApp();
  await app.openPaywall();
  await expect(app.getText('Pro is on for now')).toBeVisible();
  expect(await confirmation.count()).toBe(0);

  await panel.setBackend('Works');
  await panel.pressButton('+10 min');
  await expect(confirmation).toBeVisible();
  await expect(app.getText('Pro is active')).toBeVisible();

  await panel.relaunchApp();
  await app.openPaywall();
  await expect(app.getText('Pro is active')).toBeVisible();
  // Counted without waiting, because a repeated toast would soon hide itself.
  expect(await confirmation.count()).toBe(0);
});
