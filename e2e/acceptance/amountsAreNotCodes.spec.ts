import {expect} from '@playwright/test';
import {test} from '../support/fixtures';

const BODY = 'Paid Rs 5000 on 12/03';

test('3. Amounts are not codes: a payment receipt stays out of the OTP tab', async ({
  app,
  panel,
  completeOnboarding,
}) => {
  await completeOnboarding();

  await panel.receiveText('FENNWICK', BODY);

  await expect(app.getThreadRow(BODY)).toHaveAccessibleName(/, Safe,/);
  await app.getTab('OTP').click();
  // A sample code, which shows that the tab has loaded.
  await expect(app.getThreadRow('904318')).toBeVisible();
  await expect(app.getThreadRow(BODY)).toBeHidden();
});
