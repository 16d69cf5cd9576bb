import type {Journey} from '../journey';

export const settings: Journey = {
  name: 'settings',
  expectedError: /^exportData/,
  async run({app, panel, completeOnboarding, recordScene}) {
    await completeOnboarding();
    await app.getButton('Settings').click();
    await recordScene('settings', app.getText('Signed in anonymously'));

    await app.getButton(/^Notifications/).click();
    await recordScene('notifications', app.getText('Sender only'));
    await app.getButton('Back').click();

    await app.getControl('switch', 'Delete codes after 24 hours').click();
    await recordScene('delete-codes', app.getButton('Turn on'));
    await app.getButton('Cancel').click();

    await recordScene('theme', app.getControl('radio', 'System'));
    await app.getButton(/^About/).click();
    await recordScene('about', app.getText('Data credits'));
    await app.getButton('Back').click();

    await app.getButton(/^Data and privacy/).click();
    await recordScene('privacy', app.getText('50 messages as a JSON file'));
    await panel.setSwitch('Storage is full', true);
    await app.getButton(/^Export/).click();
    await recordScene('export-failed', app.getText('The export didn’t finish'));
    await app.getButton('Cancel').click();
    await panel.setSwitch('Storage is full', false);

    await app.getButton(/^Delete all local data/).click();
    await recordScene('delete-data', app.getButton('Delete everything'));
  },
};
