import {expect} from '@playwright/test';
import {test} from '../support/fixtures';

const BODY = 'Your account blocked, pay now at bit.ly/restore-4u';

test('4. Local warning: a scam is Suspicious for its link and its urgency', async ({
  app,
  panel,
  completeOnboarding,
}) => {
  await completeOnboarding();

  await panel.receiveText('+12025550166', BODY);
  await app.getTab('Suspicious').click();
  await expect(app.getThreadRow(BODY)).toHaveAccessibleName(/, Suspicious,/);
  await app.getThreadRow(BODY).click();
  await app.getButton(/This looks like a scam/).click();

  await expect(app.getText('Checked on this phone')).toBeVisible();
  await expect(app.getText('Shortened link')).toBeVisible();
  await expect(app.getText('Rushes you')).toBeVisible();
});
