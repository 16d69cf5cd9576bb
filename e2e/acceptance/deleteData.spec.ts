import {expect} from '@playwright/test';
import {test} from '../support/fixtures';

test('12. Delete data: Onboarding returns, the database is empty and the system store intact', async ({
  app,
  panel,
  phone,
  completeOnboarding,
}) => {
  await completeOnboarding();
  await app.openPrivacy();
  await app.getButton(/^Delete all local data/).click();
  await expect(app.getButton('Delete everything')).toBeDisabled();

  await app.getControl('textbox', 'Type DELETE to confirm').fill('DELETE');
  await app.getButton('Delete everything').click();

  await expect(app.getButton('Make Textward my SMS app')).toBeVisible();
  await expect(panel.getSystemStoreCount()).toHaveText('50 messages');

  // Without the role nothing is imported, so the Inbox shows exactly what the database holds.
  await panel.setRoleHeld(false);
  await panel.relaunchApp();
  await app.getButton('Make Textward my SMS app').click();
  await phone.answerPrompt(/default SMS app/, 'Cancel');
  await app.openPrivacy();
  await expect(app.getText('0 messages as a JSON file')).toBeVisible();
});
