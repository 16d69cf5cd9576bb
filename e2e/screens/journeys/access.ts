import type {Journey} from '../journey';

export const access: Journey = {
  name: 'access',
  // A read of the store may be pending when the permission is revoked.
  expectedError: /requires READ_SMS/,
  async run({app, phone, panel, recordScene}) {
    await app.getButton('Make Textward my SMS app').click();
    await phone.answerPrompt(/default SMS app/, 'Cancel');
    await recordScene('role-refused', app.getButton('Become default'));
    await app.getButton('Become default').click();
    await phone.grantAccess();
    await app.getButton('Not now').click();

    await panel.setRoleHeld(false);
    await recordScene('role-lost', app.getButton('Become default'));
    await app.getThreadRow('ten minutes late').click();
    await recordScene('read-only-thread', app.getText('(202) 555-0112'));
    await app.getButton('Back').click();
    await panel.setRoleHeld(true);

    await panel.setSwitch('SMS permission', false);
    await recordScene('sms-denied', app.getText(/^Allow the SMS permission/));
    await panel.setSwitch('SMS permission', true);

    await panel.setSwitch('Notification permission', false);
    await recordScene(
      'notifications-denied',
      app.getText(/^Notifications are off/),
    );

    await panel.setSwitch('Contacts permission', false);
    await app.getButton('New message').click();
    await recordScene(
      'contacts-denied',
      app.getText(/^Allow contacts to find/),
    );
  },
};
