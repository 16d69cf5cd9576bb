import type {Journey} from '../journey';

export const onboarding: Journey = {
  name: 'onboarding',
  expectedError: /The simulated SMS store/,
  async run({app, phone, panel, recordScene}) {
    const startButton = app.getButton('Make Textward my SMS app');
    await recordScene('onboarding', startButton);
    await app.getButton(/^What changes/).click();
    await recordScene('limitations', app.getButton('Got it'));
    await app.getButton('Got it').click();

    await panel.setStoreReads('Fails');
    await startButton.click();
    await phone.grantAccess();
    await recordScene('import-failed', app.getText('The import stopped'));

    await panel.pressButton('Load 100,000');
    await panel.setStoreReads('Hangs after 5 pages');
    await app.getButton('Try again').click();
    await recordScene('import', app.getText(/^\d,\d+ of 100,000 messages$/));
    await app.getButton('Open inbox').click();
    await recordScene('inbox-importing', app.getTab('All'));
  },
};
