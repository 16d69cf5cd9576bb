import type {Journey} from '../journey';

export const faults: Journey = {
  name: 'faults',
  expectedError: /^startApp|disk is full|malformed/,
  async run({app, panel, completeOnboarding, recordScene}) {
    await completeOnboarding();
    await panel.setSwitch('Storage is full', true);
    await panel.pressButton('Family text');
    await recordScene('disk-full', app.getButton('Keep reading'));
    await panel.setSwitch('Storage is full', false);

    await panel.pressButton('Damage database');
    await recordScene(
      'damaged-data',
      app.getText('Textward’s data is damaged'),
    );
    await app.getButton('Rebuild inbox').click();
    await recordScene('rebuild-dialog', app.getButton('Rebuild'));
    await app.getButton('Rebuild').click();
    await app.getThreadRow('904318').waitFor();

    await panel.pressButton('Newer database');
    await recordScene('newer-data', app.getText('Update Textward'));

    await panel.pressButton('Damage settings');
    await recordScene('damaged-settings', app.getButton('Reset settings'));
  },
};
