import {expect} from '@playwright/test';
import {test} from '../support/fixtures';

const BODY =
  'Your code is 482913 for card 4111 1111 1111 1111. Help: velbnk.example.com/t/abc';
const REDACTED_BODY = 'Your code is # for card #. Help: velbnk.example.com';

test('10. Mistake report redaction: hidden while off, and masked when sent', async ({
  app,
  page,
  panel,
  completeOnboarding,
}) => {
  await completeOnboarding();
  await panel.receiveText('+12025550166', BODY);
  await app.openDetail(BODY);
  await expect(app.getButton('Report mistake')).toBeHidden();

  await panel.relaunchApp();
  await app.openPrivacy();
  await app.getControl('switch', 'Mistake reports').click();
  await expect(app.getControl('switch', 'Mistake reports')).toBeChecked();
  await panel.pressButton('Back');
  await panel.pressButton('Back');
  await app.openDetail(BODY);
  await app.getButton('Report mistake').click();
  await app.getControl('radio', 'Safe').click();
  await app.getControl('textbox', 'Note').fill('Not my code 482 913');
  await expect(app.getText(REDACTED_BODY)).toBeVisible();
  const [response] = await Promise.all([
    page.waitForResponse(
      candidate =>
        candidate.url().endsWith('/submitReport') &&
        candidate.request().method() === 'POST',
    ),
    app.getButton('Send report').click(),
  ]);

  expect(response.status()).toBe(200);
  expect(response.request().postDataJSON()).toEqual({
    redactedText: REDACTED_BODY,
    senderMasked: '***66',
    originalCategory: 'otp',
    suggestedCategory: 'safe',
    note: 'Not my code #',
  });
});
