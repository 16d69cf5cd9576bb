import {fireEvent, screen} from '@testing-library/react-native';
import {
  ADDRESSES,
  buildContact,
  buildRow,
} from '../../../../dev/testing/factories';
import {
  performAction,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

const renderInbox = () =>
  renderApp({
    rows: [
      buildRow(),
      buildRow({address: ADDRESSES.colleague, body: 'Meet at the Café Rouge'}),
    ],
    contacts: [buildContact('Mum')],
  });

const typeQuery = query =>
  performAction(() =>
    fireEvent.changeText(screen.getByRole('searchbox'), query),
  );

test('finds a thread by contact name', async () => {
  await renderInbox();
  await typeQuery('mum');
  await screen.findByRole('heading', {name: 'Conversations'});
  expect(screen.getByRole('button', {name: /^Mum/})).toBeOnTheScreen();
});

test('highlights the match whatever its case and accents', async () => {
  await renderInbox();
  await typeQuery('CAFE');
  expect(await screen.findByText('Café')).toHaveStyle({fontWeight: '700'});
});

test('hides the threads that do not match', async () => {
  await renderInbox();
  await typeQuery('rouge');
  await screen.findByRole('heading', {name: 'Messages'});
  expect(screen.queryByRole('button', {name: /^Mum/})).toBeNull();
});

test('includes archived threads and marks them', async () => {
  const app = await renderInbox();
  await performAction(() =>
    app.services.threads.setArchived([ADDRESSES.colleague], true),
  );
  await typeQuery('rouge');
  expect(
    await screen.findByRole('button', {name: /Archived, .*Café Rouge/}),
  ).toBeOnTheScreen();
});

test('says so when nothing matches', async () => {
  await renderInbox();
  await typeQuery('100%');
  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('returns to the tabs when cleared', async () => {
  await renderInbox();
  await typeQuery('rouge');
  await pressButton('Clear search');
  expect(await screen.findByRole('button', {name: /^Mum/})).toBeOnTheScreen();
});
