import {screen} from '@testing-library/react-native';
import {buildRow} from '../../../../dev/testing/factories';
import {pressButton, pressControl} from '../../../../dev/testing/renderApp';
import {
  openConversation,
  typeText,
} from '../../conversation/__tests__/openConversation';

const sims = [
  {subscriptionId: 1, slotIndex: 0, displayName: 'Home', isDefault: true},
  {subscriptionId: 7, slotIndex: 1, displayName: 'Work', isDefault: false},
];

function openWithSims(simCount: number, subscriptionId: number) {
  return openConversation({
    rows: [buildRow({subscriptionId})],
    deviceState: {sims: sims.slice(0, simCount)},
  });
}

test('has no picker with one SIM', async () => {
  await openWithSims(1, 1);
  expect(screen.queryByRole('button', {name: /^Sending with/})).toBeNull();
});

test('has no label with one SIM', async () => {
  await openWithSims(1, 1);
  expect(screen.queryByText(/SIM/)).toBeNull();
});

test('labels a message with its SIM', async () => {
  await openWithSims(2, 7);
  expect(screen.getByText(/· SIM 2$/)).toBeOnTheScreen();
});

test('starts with the SIM that the thread last used', async () => {
  await openWithSims(2, 7);
  expect(
    await screen.findByRole('button', {name: /^Sending with SIM 2/}),
  ).toBeOnTheScreen();
});

test('sends with the chosen SIM', async () => {
  const app = await openWithSims(2, 1);
  await pressButton(/^Sending with SIM 1/);
  await pressControl('radio', 'SIM 2, Work');
  await typeText('Message', 'Hello');
  await pressButton('Send');
  expect(app.phone.sender.getTransmissions()).toMatchObject([
    {subscriptionId: 7},
  ]);
});
