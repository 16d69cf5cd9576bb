import {expect} from '@playwright/test';
import {test} from '../support/fixtures';

const BASIC_TEXTS = [
  ['VELBNK', 'Your verification code is 482913'],
  ['+12025550166', 'Your account blocked, pay now at bit.ly/restore-4u'],
  ['+12025550167', 'Dinner is at eight'],
] as const;
const TRIAL_TEXT = 'The first text of the trial';

test('5. Basic stays local: no request reaches the classification backend', async ({
  app,
  panel,
  completeOnboarding,
  getFunctionCalls,
}) => {
  await completeOnboarding();
  await app.getButton('Settings').click();
  await expect(app.getText('Signed in anonymously')).toBeVisible();
  await app.getButton('Back').click();

  for (const [address, body] of BASIC_TEXTS) {
    await panel.receiveText(address, body);
    await expect(app.getThreadRow(body)).toBeVisible();
  }
  await panel.pressButton('+10 min');
  expect(getFunctionCalls()).toEqual([]);

  // The queue is ordered, so a Basic text that had been held back would be sent before this one.
  await app.startTrial();
  await panel.receiveText('+12025550168', TRIAL_TEXT);
  await expect
    .poll(() =>
      getFunctionCalls('classifyMessage').map(
        request => request.postDataJSON().text,
      ),
    )
    .toEqual([TRIAL_TEXT]);
});
