import {receiveText} from '../../../../dev/testing/actions';
import {
  createTrialApp,
  getNewestMessage,
} from '../../../../dev/testing/cloudActions';
import {HOUR_MS, MINUTE_MS} from '../../../../dev/testing/factories';
import {forceCheckError, getCheckRequests, getCloudState} from './cloudChecks';

test('a server error is retried after 30 s, 2 min and 10 min, then fails', async () => {
  const app = await createTrialApp();
  forceCheckError(app, 'internal');
  await receiveText(app);

  for (const [index, delayMs] of [
    30_000,
    2 * MINUTE_MS,
    10 * MINUTE_MS,
  ].entries()) {
    await app.advanceTime(delayMs - 1);
    expect(getCheckRequests(app)).toHaveLength(index + 1);
    expect(await getCloudState(app)).toBe('queued');
    await app.advanceTime(1);
  }

  expect(getCheckRequests(app)).toHaveLength(4);
  expect(await getCloudState(app)).toBe('failed');
});

test('the schedule survives the end of the process', async () => {
  const app = await createTrialApp();
  forceCheckError(app, 'internal');
  await receiveText(app);

  await app.relaunch({hasUi: false});
  await app.advanceTime(HOUR_MS);

  expect(getCheckRequests(app)).toHaveLength(4);
});

test('a failed check can be requested again', async () => {
  const app = await createTrialApp();
  const recoverBackend = forceCheckError(app, 'invalid_request');
  await receiveText(app);
  expect(await getCloudState(app)).toBe('failed');
  recoverBackend();

  await app.services.cloud.requestCheck(await getNewestMessage(app));
  await app.waitUntilIdle();

  expect(await getCloudState(app)).toBe('done');
});
