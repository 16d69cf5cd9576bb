import {receiveText, setOnline} from '../../../../dev/testing/actions';
import {createTrialApp} from '../../../../dev/testing/cloudActions';
import {HOUR_MS} from '../../../../dev/testing/factories';
import {REQUEST_TIMEOUT_MS} from '../../backend/runWithTimeout';
import {
  createAppWithQueuedText,
  getCheckRequests,
  getCloudState,
} from './cloudChecks';

test('a check stays queued and unsent while offline', async () => {
  const app = await createAppWithQueuedText();

  await app.advanceTime(HOUR_MS);

  expect(await getCloudState(app)).toBe('queued');
  expect(getCheckRequests(app)).toEqual([]);
});

test('reconnecting sends at once', async () => {
  const app = await createAppWithQueuedText();

  await setOnline(app, true);

  expect(await getCloudState(app)).toBe('done');
});

test('a request interrupted by the loss of the connection consumes no attempt', async () => {
  const app = await createTrialApp();
  const releaseCalls = app.backend.holdCalls('classifyMessage');
  await receiveText(app);
  await setOnline(app, false);
  await app.advanceTime(REQUEST_TIMEOUT_MS);
  releaseCalls();

  await setOnline(app, true);

  expect(await getCloudState(app)).toBe('done');
});
