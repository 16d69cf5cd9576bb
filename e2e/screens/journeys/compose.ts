import type {Journey} from '../journey';

export const compose: Journey = {
  name: 'compose',
  async run({app, panel, completeOnboarding, recordScene}) {
    const recipientField = app.getControl('textbox', 'To');
    await completeOnboarding();
    await panel.setSwitch('Second SIM', true);
    await app.getButton('New message').click();
    await recordScene('new-message', app.getText('Contacts'));

    await recipientField.fill('12');
    await recipientField.press('Enter');
    await recordScene('invalid-recipient', app.getText(/too short/));

    await recipientField.fill('Zo');
    await app.getButton(/^Zoë Martín/).click();
    await app
      .getControl('textbox', 'Message')
      .fill(
        'Happy birthday, Zoë! 🎂 Dinner is on me next week, you choose where',
      );
    await recordScene('message-typed', app.getText(/left · \d SMS/));
    await app.getButton(/^Sending with SIM/).click();
    await recordScene('sim-picker', app.getText('Send with'));
    await panel.pressButton('Back');
    await app.getButton('Back').click();
    await recordScene('draft', app.getText(/Happy birthday/));
  },
};
