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

    await panel.setFault('Reading texts', 'fail');
    await startButton.click();
    await phone.grantAccess();
    await recordScene('import-failed', app.getText('The import stopped'));

    await panel.pressButton('Load 100,000');
    await panel.setFault('Reading texts', 'hang');
    await app.getButton('Try again').click();
    await recordScene('import', app.getText(/^\d,\d+ of 100,000 messages$/));
    await app.getButton('Open inbox').click();
    await recordScene('inbox-importing', app.getTab('All'));

    // Only this journey has enough messages for an export of several pages.
    await panel.setFault('Writing files', 'hang');
    await app.openPrivacy();
    await app.getButton(/^Export/).click();
    await recordScene('export-running', app.getText(/^500 of /));
  },
};
