import {screen} from '@testing-library/react-native';
import {receiveText} from '../../../../dev/testing/actions';
import {BODIES, buildRow} from '../../../../dev/testing/factories';
import {
  performAction,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

const DISK_FULL_TITLE = 'Your phone is out of storage';

async function receiveOnFullDisk() {
  const app = await renderApp({rows: [buildRow({body: 'Earlier text'})]});
  app.sql.setBatchesFailing(true);
  await performAction(() => receiveText(app));
  return app;
}

test('explains a disk that fills while the app runs', async () => {
  await receiveOnFullDisk();
  expect(screen.getByText(DISK_FULL_TITLE)).toBeOnTheScreen();
});

test('stays closed after Keep reading, although writes still fail', async () => {
  const app = await receiveOnFullDisk();
  await pressButton('Keep reading');
  await performAction(() => receiveText(app));
  expect(screen.queryByText(DISK_FULL_TITLE)).toBeNull();
  expect(screen.getByText('Earlier text')).toBeOnTheScreen();
});

test('shows the refused text after a retry with free space', async () => {
  const app = await receiveOnFullDisk();
  app.sql.setBatchesFailing(false);
  await pressButton('Try again');
  expect(await screen.findByText(BODIES.safe)).toBeOnTheScreen();
  expect(screen.queryByText(DISK_FULL_TITLE)).toBeNull();
});
