import {expect} from '@playwright/test';
import {test} from './support/fixtures';

test('a text received just before a reload is in the Inbox afterwards', async ({
  page,
  app,
  panel,
  completeOnboarding,
}) => {
  await completeOnboarding();

  await panel.receiveText('+12025550199', 'Back in five minutes');
  await page.reload();

  await expect(app.getThreadRow('Back in five minutes')).toBeVisible();
});
