import {expect} from '@playwright/test';
import {test} from '../support/fixtures';

const CODE = '482913';
const BODY = `${CODE} is the OTP for your payment of Rs 2,499 at Fennwick Books`;

test('6. Trial cloud check: a code gains its purpose and a do-not-share alert', async ({
  app,
  panel,
  completeOnboarding,
  getFunctionCalls,
}) => {
  await completeOnboarding();
  await app.startTrial();

  await panel.receiveText('VELBNK', BODY);
  await expect(panel.getNotification('VELBNK')).toContainText('OTP · Payment');
  await expect(app.getText('VELBNK · Payment')).toBeVisible();
  await app.openDetail(BODY);

  await expect(app.getText('Checked in the cloud')).toBeVisible();
  // Once in the bubble and once in the detail.
  await expect(app.getText('Payment')).toHaveCount(2);
  await expect(app.getText('Payment code. Do not share it.')).toHaveCount(2);
  const [request] = getFunctionCalls('classifyMessage');
  expect(request?.postData()).not.toContain(CODE);
});
