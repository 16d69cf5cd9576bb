import type {Journey} from '../journey';

const LONG_SENDER = 'alexandria.featherstonehaugh-cholmondeley@example.com';

export const conversations: Journey = {
  name: 'conversations',
  async run({app, panel, completeOnboarding, recordScene}) {
    await completeOnboarding();
    await app.getThreadRow('904318').click();
    await recordScene('code', app.getText(/doesn’t accept replies/));
    await panel.pressButton('Back');

    await app.getThreadRow('ten minutes late').click();
    await recordScene('contact', app.getButton('Call'));
    await app.getButton('More options').click();
    await recordScene('menu', app.getControl('menuitem', 'View contact'));
    await panel.pressButton('Back');
    await panel.setSwitch('Fail the next send', true);
    await app.getControl('textbox', 'Message').fill('The usual, then');
    await app.getButton('Send').click();
    await recordScene('failed-send', app.getButton('Retry sending'));
    await app.getButton(/^Not sent.*Show details$/).click();
    await recordScene('outgoing-detail', app.getButton('Forward'));
    await panel.pressButton('Back');
    await app.getButton('Back').click();

    await panel.pressButton('Group text');
    await app.getThreadRow('Who needs a ride').click();
    await recordScene('group', app.getButton('Reply to one'));
    await app.getButton('Reply to one').click();
    await recordScene('group-reply', app.getText('Reply to one person'));
    await panel.pressButton('Back');
    await app.getButton('Back').click();

    await panel.pressButton('Picture, not downloaded');
    await app.getThreadRow('Priya Raman, Unread').click();
    await recordScene('picture', app.getText('Not downloaded yet'));
    await panel.pressButton('Back');

    await panel.pressButton('Right-to-left text');
    await panel.receiveText(LONG_SENDER, 'The minutes are in your mailbox');
    await recordScene('long-name-row', app.getThreadRow('in your mailbox'));
    await app.getThreadRow('in your mailbox').click();
    await recordScene('long-name', app.getText('Email address'));
    await panel.pressButton('Back');
    await app.getThreadRow('Layla Haddad').click();
    await recordScene('right-to-left', app.getButton('Call'));
  },
};
