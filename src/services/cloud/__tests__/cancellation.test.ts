import {
  deleteThread,
  receiveText,
  setOnline,
} from '../../../../dev/testing/actions';
import {
  createTrialApp,
  getNewestMessage,
} from '../../../../dev/testing/cloudActions';
import {DAY_MS} from '../../../../dev/testing/factories';
import {
  createAppWithQueuedText,
  getCheckRequests,
  getCloudState,
} from './cloudChecks';

test('turning checks off returns a queued message to none', async () => {
  const app = await createAppWithQueuedText();

  await app.services.settings.update({cloudEnabled: false});
  await setOnline(app, true);

  expect(await getCloudState(app)).toBe('none');
  expect(getCheckRequests(app)).toEqual([]);
});

test('the end of the trial returns a queued message to none', async () => {
  const app = await createAppWithQueuedText();

  app.clock.advance(15 * DAY_MS);
  await setOnline(app, true);

  expect(await getCloudState(app)).toBe('none');
  expect(getCheckRequests(app)).toEqual([]);
});

test('deleting a message stops its upload, even while Undo is offered', async () => {
  const app = await createAppWithQueuedText();

  await deleteThread(app);
  await setOnline(app, true);

  expect(getCheckRequests(app)).toEqual([]);
});

test.each([
  [
    'turning checks off',
    app => app.services.settings.update({cloudEnabled: false}),
  ],
  ['deleting the message', app => deleteThread(app)],
])('%s during a slow sign-in stops the upload', async (_name, cancelUpload) => {
  const app = await createTrialApp();
  const releaseCalls = app.backend.holdCalls('signIn');
  await receiveText(app);

  await cancelUpload(app);
  releaseCalls();
  await app.waitUntilIdle();

  expect(getCheckRequests(app)).toEqual([]);
});

test('aborting the work scope aborts the request and writes nothing back', async () => {
  const app = await createTrialApp();
  const releaseCalls = app.backend.holdCalls('classifyMessage');
  await receiveText(app);

  await app.services.work.abort();
  releaseCalls();
  await app.waitUntilIdle();

  expect(getCheckRequests(app)[0].signal.aborted).toBe(true);
  expect((await getNewestMessage(app)).categorySource).toBe('local');
});
