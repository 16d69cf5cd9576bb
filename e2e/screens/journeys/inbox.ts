import type {Journey} from '../journey';

const LONG_PRESS_MS = 700;

export const inbox: Journey = {
  name: 'inbox',
  async run({app, panel, completeOnboarding, recordScene, expireToast}) {
    await completeOnboarding();
    await recordScene('inbox', app.getThreadRow('904318'));
    await app.getTab('OTP').click();
    await recordScene('otp-tab', app.getThreadRow('5302'));
    await app.getTab('Suspicious').click();
    await recordScene('suspicious-tab', app.getThreadRow('unpaid toll'));
    await app.getTab('Review').click();
    await recordScene('review-tab', app.getThreadRow('open house'));
    await app.getTab('Safe').click();
    await recordScene('safe-tab', app.getThreadRow('ten minutes late'));
    await app.getTab('All').click();

    await app.getButton('Codes').click();
    await recordScene('codes', app.getText('Expired'));
    await app.getButton('Copy code 9 0 4 3 1 8').click();
    await recordScene('code-copied', app.getText('Code copied'));
    await expireToast();
    await app.getButton('Back').click();

    await app.search('or');
    await recordScene('search', app.getText('Messages'));
    await app.search('');

    await app.getThreadRow('5302').click({delay: LONG_PRESS_MS});
    await recordScene('selection', app.getButton('Clear selection'));
    await app.getButton('Archive').click();
    await recordScene('undo', app.getButton('Undo'));
    await expireToast();
    await app.getButton('More options').click();
    await recordScene('inbox-menu', app.getControl('menuitem', 'Archived'));
    await app.getControl('menuitem', 'Archived').click();
    await recordScene('archived', app.getThreadRow('5302'));
    await panel.pressButton('Back');

    await app.getTab('Suspicious').click();
    await app.getThreadRow('orl-pay').click();
    await app.selectMenuItem('Block');
    await recordScene('block-dialog', app.getButton('Block'));
    await app.getButton('Block').click();
    await app.getButton('Undo').waitFor();
    await expireToast();
    await recordScene('blocked-sender', app.getText('You blocked this sender'));
    await panel.pressButton('Back');
    await app.selectMenuItem('Blocked');
    await recordScene('blocked', app.getButton(/^Unblock /));
  },
};
