import type {Journey} from '../journey';

const PAYMENT_CODE_BODY =
  '317640 is the OTP for your $89.00 payment to Avelun Air';

export const subscription: Journey = {
  name: 'subscription',
  expectedError: /^verifyPurchase/,
  usesBackendClock: true,
  async run({app, phone, panel, recordScene}) {
    await app.getButton('Make Textward my SMS app').click();
    await phone.grantAccess();
    await recordScene('trial-offer', app.getButton('See the free trial'));
    await app.getButton('See the free trial').click();
    await recordScene('paywall', app.getButton(/^Subscribe yearly · /));
    await panel.setOnline(false);
    await recordScene('paywall-offline', app.getText(/^Offline/));
    await panel.setOnline(true);

    await app.getButton('Start 14-day trial').click();
    await app.waitForToastToExpire('Your 14-day trial has started');
    await recordScene('trial', app.getText(/^Trial: \d+ days left$/));
    await app.getButton('Done').click();

    await panel.setOnline(false);
    await panel.receiveText('VELBNK', PAYMENT_CODE_BODY);
    await app.openDetail('317640');
    await recordScene('cloud-queued', app.getText(/^Cloud check queued/));
    await panel.setOnline(true);
    await recordScene('cloud-detail', app.getText('Checked in the cloud'));

    await panel.backdateTrial(15);
    await panel.setBackend('Returns errors');
    await panel.relaunchApp();
    await app.openPaywall();
    await recordScene('trial-ended', app.getText('Your trial has ended'));
    await app.getButton(/^Subscribe yearly/).click();
    await recordScene('provisional', app.getText('Pro is on for now'));

    await panel.setBackend('Works');
    await panel.pressButton('+10 min');
    await app.waitForToastToExpire('Purchase confirmed');
    await recordScene('pro', app.getText('Pro is active'));
  },
};
