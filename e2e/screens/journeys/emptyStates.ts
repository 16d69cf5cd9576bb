import type {Journey} from '../journey';

export const emptyStates: Journey = {
  name: 'empty-states',
  async run({app, phone, panel, recordScene}) {
    await panel.pressButton('Load 0');
    await app.getButton('Make Textward my SMS app').click();
    await phone.grantAccess();
    await recordScene('no-messages', app.getText('No messages yet'));
    await app.getTab('Suspicious').click();
    await recordScene('nothing-suspicious', app.getText('Nothing suspicious'));

    await app.search('parcel');
    await recordScene('no-results', app.getText('No results'));
    await app.search('');

    await app.getButton('Codes').click();
    await recordScene('no-codes', app.getText('No recent codes'));
    await app.getButton('Back').click();

    await app.selectMenuItem('Archived');
    await recordScene('nothing-archived', app.getText('Nothing archived'));
    await app.getButton('Back').click();

    await app.selectMenuItem('Blocked');
    await recordScene('nobody-blocked', app.getText('Nobody is blocked'));
  },
};
