import {fireEvent, screen} from '@testing-library/react-native';
import {createTestApp} from '../../../dev/testing/createTestApp';
import {ADDRESSES, buildRow} from '../../../dev/testing/factories';
import {
  mountApp,
  navigateTo,
  performAction,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {navigationRef} from '../navigationRef';

const SMS_LINK = {recipients: [ADDRESSES.friend], body: 'On my way'};

const getRouteNames = () =>
  navigationRef.getRootState().routes.map(route => route.name);

test('a notification tap puts the conversation directly above the Inbox', async () => {
  const app = await renderApp({rows: [buildRow()]});
  await navigateTo('Settings');
  await performAction(() => app.phone.launchApp({threadId: ADDRESSES.friend}));
  expect(getRouteNames()).toEqual(['Inbox', 'Conversation']);
});

test('a notification tap opens the conversation from a cold start', async () => {
  const app = await createTestApp({rows: [buildRow()]});
  app.phone.launchApp({threadId: ADDRESSES.friend});
  await mountApp(app);
  expect(getRouteNames()).toEqual(['Inbox', 'Conversation']);
});

test('an sms: link fills in Compose without sending', async () => {
  const app = await renderApp();
  await performAction(() => app.phone.launchApp(SMS_LINK));
  expect(await screen.findByDisplayValue(SMS_LINK.body)).toBeOnTheScreen();
  expect(app.phone.sender.getTransmissions()).toEqual([]);
});

test('an sms: link with several recipients keeps the first and says so', async () => {
  const app = await renderApp();
  await performAction(() =>
    app.phone.launchApp({recipients: [ADDRESSES.friend, ADDRESSES.colleague]}),
  );
  expect(navigationRef.getCurrentRoute().params.recipient).toBe(
    ADDRESSES.friend,
  );
  expect(await screen.findByText(/only the first recipient/)).toBeOnTheScreen();
});

test('an sms: link waits until Onboarding ends', async () => {
  const app = await renderApp({isOnboarded: false});
  await performAction(() => app.phone.launchApp(SMS_LINK));
  await pressButton('Make Textward my SMS app');
  expect(await screen.findByDisplayValue(SMS_LINK.body)).toBeOnTheScreen();
});

test('a notification tap for the open thread keeps the typed reply', async () => {
  const app = await renderApp({rows: [buildRow()]});
  await navigateTo('Conversation', {threadId: ADDRESSES.friend});
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Almost there');
  await performAction(() => app.phone.launchApp({threadId: ADDRESSES.friend}));
  expect(screen.getByDisplayValue('Almost there')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Discard'})).toBeNull();
});
