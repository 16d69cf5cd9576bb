import {screen} from '@testing-library/react-native';
import {receiveText} from '../../../../dev/testing/actions';
import {
  createSignedInApp,
  createTrialApp,
  getNewestMessage,
} from '../../../../dev/testing/cloudActions';
import {BODIES, buildRow} from '../../../../dev/testing/factories';
import {buildErrorResponse} from '../../../../dev/testing/fakeBackend';
import {
  mountApp,
  navigateTo,
  performAction,
  pressButton,
} from '../../../../dev/testing/renderApp';
import {MAX_TEXT_LENGTH} from '../../../domain/api/limits';

async function openDetail(app) {
  const {id: messageId} = await getNewestMessage(app);
  await mountApp(app);
  await navigateTo('MessageDetail', {messageId});
  await screen.findByRole('button', {name: 'Mark safe'});
}

test('Basic offers no cloud check', async () => {
  await openDetail(await createSignedInApp({rows: [buildRow()]}));
  expect(screen.queryByText(/cloud/i)).toBeNull();
});

test('checks an older code on request and shows its alert', async () => {
  const app = await createTrialApp({rows: [buildRow({body: BODIES.otp})]});
  await openDetail(app);

  await pressButton('Check now');
  await performAction(app.waitUntilIdle);

  expect(await screen.findByText('Checked in the cloud')).toBeOnTheScreen();
  expect(screen.getByText('Payment code. Do not share it.')).toBeOnTheScreen();
});

test('shows a queued check beside the local verdict', async () => {
  const app = await createTrialApp();
  app.phone.setOnline(false);
  await receiveText(app);

  await openDetail(app);

  expect(await screen.findByText(/when you’re back online/)).toBeOnTheScreen();
  expect(screen.getByText('Checked on this phone')).toBeOnTheScreen();
});

test('retries a failed check', async () => {
  const app = await createTrialApp();
  const recoverBackend = app.backend.forceResponse(
    'classifyMessage',
    buildErrorResponse('invalid_request'),
  );
  await receiveText(app);
  recoverBackend();
  await openDetail(app);

  await pressButton('Try again');
  await performAction(app.waitUntilIdle);

  expect(await screen.findByText('Checked in the cloud')).toBeOnTheScreen();
});

test('explains why an oversized text is not checked', async () => {
  const app = await createTrialApp();
  await receiveText(app, {body: 'a '.repeat(MAX_TEXT_LENGTH)});

  await openDetail(app);

  expect(screen.getByText(/too long for a cloud check/)).toBeOnTheScreen();
});
