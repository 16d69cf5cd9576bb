import {fireEvent, screen} from '@testing-library/react-native';
import {receiveText} from '../../../../dev/testing/actions';
import {
  ADDRESSES,
  BODIES,
  buildContact,
  buildRow,
  buildRows,
  OTP_CODE,
  START_TIME,
} from '../../../../dev/testing/factories';
import {listMessages, listThreadIds} from '../../../../dev/testing/queries';
import {
  navigateTo,
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';
import {HIGHLIGHT_DURATION_MS} from '../MessageList';
import {openConversation, pressMenuItem} from './openConversation';

const openMessage = (fields: Parameters<typeof buildRow>[0]) =>
  openConversation({rows: [buildRow(fields)]});

describe('position', () => {
  async function openAtIndex(index: number) {
    const app = await renderApp({rows: buildRows(100)});
    const messageId = (await listMessages(app))[index].id;
    await navigateTo('Conversation', {threadId: ADDRESSES.friend, messageId});
    await screen.findByTestId('highlightedMessage');
    return app;
  }

  test('highlights the message that it opens at', async () => {
    await openAtIndex(5);
    expect(screen.getByTestId('highlightedMessage')).toHaveTextContent(
      /^Message 5\D/,
    );
  });

  test('removes the highlight after a moment', async () => {
    const app = await openAtIndex(5);
    await performAction(() => app.advanceTime(HIGHLIGHT_DURATION_MS));
    expect(screen.queryByTestId('highlightedMessage')).toBeNull();
  });

  test('jumps to a newest message that is not loaded', async () => {
    await openAtIndex(5);
    await pressButton('Go to newest message');
    expect(await screen.findByText('Message 99')).toBeOnTheScreen();
  });

  test('shows a message that arrives', async () => {
    const app = await openMessage({});
    await performAction(() => receiveText(app, {body: 'Make it one o’clock'}));
    expect(await screen.findByText('Make it one o’clock')).toBeOnTheScreen();
  });
});

describe('read state', () => {
  test('marks the thread read', async () => {
    const app = await openMessage({isRead: false});
    expect(await listMessages(app)).toMatchObject([{read: true}]);
  });

  test('does not announce a message of the open thread', async () => {
    const app = await openMessage({});
    await performAction(() => receiveText(app));
    expect(app.phone.shade.getNotifications()).toEqual([]);
  });

  test('announces messages again after the screen closes', async () => {
    const app = await openMessage({});
    await pressButton('Back');
    await performAction(() => receiveText(app));
    expect(app.phone.shade.getNotifications()).toHaveLength(1);
  });

  test('leaves a message unread when it arrives in the background', async () => {
    const app = await openMessage({});
    await performAction(() => app.phone.setForeground(false));
    await performAction(() => receiveText(app, {body: 'Are you there?'}));
    await screen.findByText('Are you there?');
    expect(await listMessages(app)).toMatchObject([
      {read: true},
      {read: false},
    ]);
  });
});

describe('codes', () => {
  test('copies the code', async () => {
    const app = await openMessage({body: BODIES.otp});
    await pressButton('Copy code 4 8 2 9 1 3');
    expect(app.phone.clipboard.getText()).toBe(OTP_CODE);
  });

  test('warns about a code that comes with a hidden link', async () => {
    await openMessage({body: `${BODIES.otp}. Confirm at bit.ly/c0nfirm`});
    expect(
      screen.getByRole('button', {name: 'Be careful with this code. Why?'}),
    ).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('opens the link of a safe message at once', async () => {
    const app = await openMessage({body: 'Menu: https://example.com/menu'});
    await pressControl('link', 'https://example.com/menu');
    expect(app.phone.links.getOpenedUrls()).toEqual([
      'https://example.com/menu',
    ]);
  });

  test.each(['suspicious', 'review'] as const)(
    'does not open the link of a %s message unconfirmed',
    async category => {
      const app = await openMessage({body: BODIES[category]});
      await pressControl('link', /^bit\.ly/);
      await pressButton('Cancel');
      expect(app.phone.links.getOpenedUrls()).toEqual([]);
    },
  );

  test('names the real host in the confirmation', async () => {
    await openMessage({body: 'Sign in: http://bank.example@203.0.113.9/login'});
    await pressControl('link', /203\.0\.113\.9/);
    expect(screen.getByText('203.0.113.9')).toBeOnTheScreen();
  });

  test('opens a confirmed link', async () => {
    const app = await openMessage({body: BODIES.suspicious});
    await pressControl('link', 'bit.ly/restore-4u');
    await pressButton('Open anyway');
    expect(app.phone.links.getOpenedUrls()).toEqual([
      'http://bit.ly/restore-4u',
    ]);
  });
});

describe('content', () => {
  test('gives each bubble of a group its category chip', async () => {
    await openConversation({rows: buildRows(3)});
    await screen.findByText('Message 0');
    expect(screen.getAllByText('Safe')).toHaveLength(3);
  });

  test('opens the detail from the chip of a bubble inside a group', async () => {
    await openConversation({
      rows: buildRows(2, index => ({date: START_TIME - 10 + index})),
    });
    await performAction(() => fireEvent.press(screen.getAllByText('Safe')[0]));
    expect(await screen.findByText('Checked on this phone')).toBeOnTheScreen();
  });

  test('tells a screen reader which bubbles are outgoing', async () => {
    await openConversation({
      rows: [buildRow(), buildRow({box: 'sent', body: 'Yes'})],
    });
    expect(screen.getByHintText('From you')).toHaveTextContent('Yes');
  });

  test('follows a change of the system time format', async () => {
    const app = await openMessage({
      date: new Date(2026, 2, 3, 21, 5).getTime(),
    });
    await performAction(() =>
      app.phone.changeSystemSettings({is24HourClock: true}),
    );
    expect(await screen.findByText('21:05')).toBeOnTheScreen();
  });

  test('labels an empty body', async () => {
    await openMessage({body: null});
    expect(screen.getByText('Empty message')).toBeOnTheScreen();
  });

  test('expands a 10,000-character body on request', async () => {
    await openMessage({body: 'word '.repeat(2000)});
    await pressButton('Show all');
    expect(screen.getByText(/^word word/).props.numberOfLines).toBeUndefined();
  });

  test('shows a placeholder for an attachment', async () => {
    await openMessage({table: 'mms', attachmentCount: 1});
    expect(screen.getByText('Media not supported')).toBeOnTheScreen();
  });

  test('downloads a pending picture message on request', async () => {
    const app = await openMessage({
      table: 'mms',
      attachmentCount: 1,
      isDownloadPending: true,
    });
    await pressButton('Download');
    await performAction(() => app.advanceTime(5000));
    expect(await screen.findByText('Media not supported')).toBeOnTheScreen();
  });

  test('says so when the thread does not exist', async () => {
    await renderApp();
    await navigateTo('Conversation', {threadId: ADDRESSES.stranger});
    expect(await screen.findByText('No messages here')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('opens on a long press', async () => {
    await openMessage({});
    await performAction(() =>
      fireEvent(screen.getByText(BODIES.safe), 'longPress'),
    );
    expect(await screen.findByText('Checked on this phone')).toBeOnTheScreen();
  });

  test('opens on the accessibility action', async () => {
    await openMessage({});
    await performAction(() =>
      fireEvent(screen.getByText(BODIES.safe), 'accessibilityAction'),
    );
    expect(await screen.findByText('Checked on this phone')).toBeOnTheScreen();
  });

  test('opens from the warning bar', async () => {
    await openMessage({body: BODIES.suspicious});
    await pressButton('This looks like a scam. Why?');
    expect(await screen.findByText('Shortened link')).toBeOnTheScreen();
  });
});

describe('groups', () => {
  const participants = [ADDRESSES.friend, ADDRESSES.colleague];
  const openGroup = () =>
    openConversation(
      {
        rows: [buildRow({table: 'mms', participants})],
        contacts: [buildContact('Ines')],
      },
      participants.join(','),
    );

  test('names the sender', async () => {
    await openGroup();
    expect(screen.getByText('Ines')).toBeOnTheScreen();
  });

  test('starts a reply to one member', async () => {
    await openGroup();
    await pressButton('Reply to one');
    await pressButton('(202) 555-0102');
    expect(
      screen.getByRole('heading', {name: 'New message'}),
    ).toBeOnTheScreen();
  });
});

describe('menu', () => {
  test('confirms a pin', async () => {
    await openMessage({});
    await pressMenuItem('Pin');
    expect(
      await screen.findByText('Pinned to the top of your Inbox'),
    ).toBeOnTheScreen();
  });

  test('archives the thread', async () => {
    const app = await openMessage({});
    await pressButton('More options');
    await pressControl('menuitem', 'Archive');
    expect(await listThreadIds(app, 'all', 'archived')).toEqual([
      ADDRESSES.friend,
    ]);
  });

  test('deletes the thread', async () => {
    const app = await openMessage({});
    await pressButton('More options');
    await pressControl('menuitem', 'Delete');
    expect(await listThreadIds(app)).toEqual([]);
  });
});
