import type {Journey} from '../journey';

export const warnings: Journey = {
  name: 'warnings',
  async run({app, panel, completeOnboarding, recordScene}) {
    await completeOnboarding();
    await panel.pressButton('Scam with a code');
    await app.getThreadRow('771204').click();
    await recordScene('warned-code', app.getButton(/Why\?$/));
    await panel.pressButton('Back');

    await app.getTab('Review').click();
    await app.openDetail('open house');
    await recordScene('review-detail', app.getText('Checked on this phone'));
    await panel.pressButton('Back');
    await app.getButton('Back').click();

    await app.getTab('Suspicious').click();
    await app.getThreadRow('orl-pay').click();
    const warningBar = app.getButton(/^This looks like a scam/);
    await recordScene('scam', warningBar);
    await app.getControl('link', 'bit.ly/orl-pay').click();
    await recordScene('link-confirmation', app.getButton('Open anyway'));
    await app.getButton('Cancel').click();
    await warningBar.click();
    await recordScene('scam-detail', app.getText('Checked on this phone'));
    await panel.pressButton('Back');
    await app.getButton('Back').click();

    await app.openPrivacy();
    await app.getControl('switch', 'Mistake reports').click();
    await app.getButton('Back').click();
    await app.getButton('Back').click();
    await app.openDetail('orl-pay');
    await app.getButton('Report mistake').click();
    await app.getControl('radio', 'Safe').click();
    await recordScene('report', app.getButton('Send report'));
    await app.getControl('textbox', 'Note').fill('I know this sender');
    await app.getButton('Back').click();
    await recordScene('discard-report', app.getText('Discard this report?'));
  },
};
