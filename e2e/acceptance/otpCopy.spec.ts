import {expect} from '@playwright/test';
import {test} from '../support/fixtures';

test('2. OTP copy: Copy on the notification copies the code and confirms it', async ({
  phone,
  panel,
  completeOnboarding,
}) => {
  await completeOnboarding();
  await panel.pressButton('Home');

  await panel.receiveText('VELMORA', 'Your verification code is 482913');
  await panel
    .getNotification('VELMORA')
    .getByRole('button', {name: 'Copy', exact: true})
    .click();

  await expect(phone.toast).toHaveText('Code copied');
  await expect.poll(() => phone.readClipboard()).toBe('482913');
});
