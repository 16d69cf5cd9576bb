import {fireEvent, screen} from '@testing-library/react-native';
import {receiveText} from '../../../../dev/testing/actions';
import {
  ADDRESSES,
  BODIES,
  buildContact,
  buildRow,
  buildRows,
  OTP_CODE,
} from '../../../../dev/testing/factories';
import {listMessages, listThreadIds} from '../../../../dev/testing/queries';
import {
  navigateTo,
  performAction,
  renderApp,
} from '../../../../dev/testing/renderApp';
import {HIGHLIGHT_DURATION_MS} from '../MessageList';
import {openConversation, pressControl} from './openConversation';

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

  it('highlights the message that it opens at', async () => {
    await openAtIndex(5);
    expect(screen.getByTestId('highlightedMessage')).toHaveTextContent(
      /^Message 5\D/,
    );
  });

  it('removes the highlight after a moment', async () => {
    const app = await openAtIndex(5);
    await performAction(() => app.advanceTime(HIGHLIGHT_DURATION_MS));
    expect(screen.queryByTestId('highlightedMessage')).toBeNull();
  });

  it('jumps to a newest message that is not loaded', async () => {
    await openAtIndex(5);
    await pressControl('Go to newest message');
    expect(await screen.findByText('Message 99')).toBeOnTheScreen();
  });

  it('shows a message that arrives', async () => {
    const app = await openMessage({});
    await performAction(() => receiveText(app, {body: 'Make it one o’clock'}));
    expect(await screen.findByText('Make it one o’clock')).toBeOnTheScreen();
  });
});

describe('read state', () => {
  it('marks the thread read', async () => {
    const app = await openMessage({isRead: false});
    expect(await listMessages(app)).toMatchObject([{read: true}]);
  });

  it('does not announce a message of the open thread', async () => {
    const app = await openMessage({});
    await performAction(() => receiveText(app));
    expect(app.phone.shade.getNotifications()).toEqual([]);
  });

  it('announces messages again after the screen closes', async () => {
    const app = await openMessage({});
    await pressControl('Back');
    await performAction(() => receiveText(app));
    expect(app.phone.shade.getNotifications()).toHaveLength(1);
  });

  it('leaves a message unread when it arrives in the background', async () => {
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
  it('copies the code', async () => {
    const app = await openMessage({body: BODIES.otp});
    await pressControl('Copy code 4 8 2 9 1 3');
    expect(app.phone.clipboard.getText()).toBe(OTP_CODE);
  });

  it('warns about a code that comes with a hidden link', async () => {
    await openMessage({body: `${BODIES.otp}. Confirm at bit.ly/c0nfirm`});
    expect(
      screen.getByRole('button', {name: 'Be careful with this code. Why?'}),
    ).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('opens the link of a safe message at once', async () => {
    const app = await openMessage({body: 'Menu: https://example.com/menu'});
    await pressControl('https://example.com/menu', 'link');
    expect(app.phone.links.getOpenedUrls()).toEqual([
      'https://example.com/menu',
    ]);
  });

  it.each(['suspicious', 'review'] as const)(
    'does not open the link of a %s message unconfirmed',
    async category => {
      const app = await openMessage({body: BODIES[category]});
      await pressControl(/^bit\.ly/, 'link');
      await pressControl('Cancel');
      expect(app.phone.links.getOpenedUrls()).toEqual([]);
    },
  );

  it('names the real host in the confirmation', async () => {
    await openMessage({body: 'Sign in: http://bank.example@203.0.113.9/login'});
    await pressControl(/203\.0\.113\.9/, 'link');
    expect(screen.getByText('203.0.113.9')).toBeOnTheScreen();
  });

  it('opens a confirmed link', async () => {
    const app = await openMessage({body: BODIES.suspicious});
    await pressControl('bit.ly/restore-4u', 'link');
    await pressControl('Open anyway');
    expect(app.phone.links.getOpenedUrls()).toEqual([
      'http://bit.ly/restore-4u',
    ]);
  });
});

describe('content', () => {
  it('gives each bubble of a group its category chip', async () => {
    await openConversation({rows: buildRows(3)});
    await screen.findByText('Message 0');
    expect(screen.getAllByText('Safe')).toHaveLength(3);
  });

  it('tells a screen reader which bubbles are outgoing', async () => {
    await openConversation({
      rows: [buildRow(), buildRow({box: 'sent', body: 'Yes'})],
    });
    expect(screen.getByHintText('From you')).toHaveTextContent('Yes');
  });

  it('follows a change of the system time format', async () => {
    const app = await openMessage({
      date: new Date(2026, 2, 3, 21, 5).getTime(),
    });
    await performAction(() =>
      app.phone.changeSystemSettings({is24HourClock: true}),
    );
    expect(await screen.findByText('21:05')).toBeOnTheScreen();
  });

  it('labels an empty body', async () => {
    await openMessage({body: null});
    expect(screen.getByText('Empty message')).toBeOnTheScreen();
  });

  it('expands a 10,000-character body on request', async () => {
    await openMessage({body: 'word '.repeat(2000)});
    await pressControl('Show all');
    expect(screen.getByText(/^word word/).props.numberOfLines).toBeUndefined();
  });

  it('shows a placeholder for an attachment', async () => {
    await openMessage({table: 'mms', attachmentCount: 1});
    expect(screen.getByText('Media not supported')).toBeOnTheScreen();
  });

  it('downloads a pending picture message on request', async () => {
    const app = await openMessage({
      table: 'mms',
      attachmentCount: 1,
      isDownloadPending: true,
    });
    await pressControl('Download');
    await performAction(() => app.advanceTime(5000));
    expect(await screen.findByText('Media not supported')).toBeOnTheScreen();
  });

  it('says so when the thread does not exist', async () => {
    await renderApp();
    await navigateTo('Conversation', {threadId: ADDRESSES.stranger});
    expect(await screen.findByText('No messages here')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('opens on a long press', async () => {
    await openMessage({});
    await performAction(() =>
      fireEvent(screen.getByText(BODIES.safe), 'longPress'),
    );
    expect(await screen.findByText('Checked on this phone')).toBeOnTheScreen();
  });

  it('opens on the accessibility action', async () => {
    await openMessage({});
    await performAction(() =>
      fireEvent(screen.getByText(BODIES.safe), 'accessibilityAction'),
    );
    expect(await screen.findByText('Checked on this phone')).toBeOnTheScreen();
  });

  it('opens from the warning bar', async () => {
    await openMessage({body: BODIES.suspicious});
    await pressControl('This looks like a scam. Why?');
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

  it('names the sender', async () => {
    await openGroup();
    expect(screen.getByText('Ines')).toBeOnTheScreen();
  });

  it('starts a reply to one member', async () => {
    await openGroup();
    await pressControl('Reply to one');
    await pressControl('(202) 555-0102');
    expect(
      screen.getByRole('heading', {name: 'New message'}),
    ).toBeOnTheScreen();
  });
});

describe('menu', () => {
  it('archives the thread', async () => {
    const app = await openMessage({});
    await pressControl('More options');
    await pressControl('Archive', 'menuitem');
    expect(await listThreadIds(app, 'all', 'archived')).toEqual([
      ADDRESSES.friend,
    ]);
  });

  it('deletes the thread', async () => {
    const app = await openMessage({});
    await pressControl('More options');
    await pressControl('Delete', 'menuitem');
    expect(await listThreadIds(app)).toEqual([]);
  });
});
