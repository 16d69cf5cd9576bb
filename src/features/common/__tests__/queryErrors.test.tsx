import {fireEvent, screen} from '@testing-library/react-native';
import {ADDRESSES, BODIES, buildRow} from '../../../../dev/testing/factories';
import {
  navigateTo,
  performAction,
  pressButton,
  pressControl,
} from '../../../../dev/testing/renderApp';
import {renderObservedApp} from './renderObservedApp';

const FIRST_MESSAGE_ID = '1';

/** Each entry names a view, opens it and gives a text of its loaded state. */
const VIEWS = [
  ['an Inbox tab', () => pressControl('tab', /^OTP/), BODIES.otp],
  ['the archived list', () => navigateTo('Archived'), 'Nothing archived'],
  ['the blocked list', () => navigateTo('Blocked'), 'Nobody is blocked'],
  ['the OTP hub', () => navigateTo('OtpHub'), '482 913'],
  [
    'a search',
    () =>
      performAction(() =>
        fireEvent.changeText(screen.getByRole('searchbox'), 'zebra'),
      ),
    'No results',
  ],
  [
    'a conversation',
    () => navigateTo('Conversation', {threadId: ADDRESSES.friend}),
    BODIES.otp,
  ],
  [
    'a message detail',
    () => navigateTo('MessageDetail', {messageId: FIRST_MESSAGE_ID}),
    'Checked on this phone',
  ],
  ['the contact list', () => navigateTo('Compose'), 'Who is it for?'],
];

test.each(VIEWS)(
  '%s recovers from a failed query with Try again',
  async (_name, openView, expectedText) => {
    const onQuery = jest.fn();
    await renderObservedApp({rows: [buildRow({body: BODIES.otp})]}, onQuery);
    onQuery.mockImplementation(() => {
      throw new Error('database is locked');
    });
    await openView();
    await screen.findByText(/couldn’t be loaded/);

    onQuery.mockReset();
    await pressButton('Try again');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
