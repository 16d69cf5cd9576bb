import {screen} from '@testing-library/react-native';
import {receiveText, resumeApp} from '../../../../dev/testing/actions';
import {ADDRESSES, BODIES, buildRow} from '../../../../dev/testing/factories';
import {
  navigateTo,
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';
import {
  openConversation,
  pressMenuItem,
} from '../../conversation/__tests__/openConversation';

const {bank, friend} = ADDRESSES;

function openBankConversation(body = BODIES.safe) {
  return openConversation({rows: [buildRow({address: bank, body})]}, bank);
}

test('blocking replaces the compose bar with a notice', async () => {
  await openConversation({rows: [buildRow()]});
  await pressMenuItem('Block');
  await pressButton('Block');
  expect(await screen.findByText('You blocked this sender')).toBeOnTheScreen();
});

test('Undo lifts a block', async () => {
  const app = await openConversation({rows: [buildRow()]});
  await pressMenuItem('Block');
  await pressButton('Block');
  await pressButton('Undo');
  expect(app.phone.blockList.getNumbers()).toEqual([]);
});

test('blocking a sender of codes warns about them', async () => {
  await openBankConversation(BODIES.otp);
  await pressMenuItem('Block');
  expect(await screen.findByText(/has sent you codes/)).toBeOnTheScreen();
});

describe('Mark suspicious', () => {
  async function markSuspicious(body) {
    await openBankConversation(body);
    await pressButton(/Show details$/);
    await pressButton('Mark suspicious');
    await screen.findByRole('button', {name: 'Undo your mark'});
  }

  test('offers to block the sender', async () => {
    await markSuspicious(BODIES.safe);
    expect(screen.getByText('Also block ORLAVN?')).toBeOnTheScreen();
  });

  test('makes no offer for a sender of codes', async () => {
    await markSuspicious(BODIES.otp);
    expect(screen.queryByText('Also block ORLAVN?')).toBeNull();
  });
});

describe('the Blocked list', () => {
  test('opens the texts that a blocked sender ID sent', async () => {
    const app = await renderApp();
    await performAction(async () => {
      await app.services.blocking.blockSender(bank);
      await receiveText(app, {address: bank, body: 'Spring offers'});
    });
    await pressButton('More options');
    await pressControl('menuitem', 'Blocked');
    await pressButton('ORLAVN, 1 unread');
    expect(await screen.findByText('Spring offers')).toBeOnTheScreen();
  });

  test('unblocks a number that another app blocked', async () => {
    const app = await renderApp();
    app.phone.blockList.setBlocked(friend, true);
    await performAction(() => resumeApp(app));
    await navigateTo('Blocked');
    await pressButton('Unblock (202) 555-0101');
    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  });
});
