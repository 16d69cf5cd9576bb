import {deleteThread} from '../../../../dev/testing/actions';
import {
  createSignedInApp,
  getNewestMessage,
} from '../../../../dev/testing/cloudActions';
import {BODIES, buildRow, HOUR_MS} from '../../../../dev/testing/factories';
import {buildErrorResponse} from '../../../../dev/testing/fakeBackend';

const getBodies = app =>
  app.backend.getRequests('submitReport').map(({body}) => body);

async function createReportingApp() {
  const app = await createSignedInApp({rows: [buildRow({body: BODIES.otp})]});
  await app.services.settings.update({reportsEnabled: true});
  return app;
}

async function submitReport(app) {
  await app.services.reports.submitReport(await getNewestMessage(app), {
    suggestedCategory: 'safe',
    note: 'Call me on 202 555 0188',
  });
  await app.waitUntilIdle();
}

async function getStatus(app) {
  return app.services.reports.getReportStatus((await getNewestMessage(app)).id);
}

test('a report is refused while reports are off, as they are by default', async () => {
  const app = await createSignedInApp({rows: [buildRow()]});

  await expect(submitReport(app)).rejects.toThrow('reportsEnabled');
});

test('only the redacted text, sender and note are uploaded', async () => {
  const app = await createReportingApp();

  await submitReport(app);

  expect(getBodies(app)).toEqual([
    {
      redactedText: 'Your verification code is #',
      senderMasked: '***01',
      originalCategory: 'otp',
      suggestedCategory: 'safe',
      note: 'Call me on #',
    },
  ]);
});

test('a failed upload is retried after a relaunch', async () => {
  const app = await createReportingApp();
  const recoverBackend = app.backend.forceResponse(
    'submitReport',
    buildErrorResponse('internal'),
  );
  await submitReport(app);
  expect(await getStatus(app)).toEqual({
    uploadState: 'failed',
    willRetry: true,
  });

  recoverBackend();
  await app.relaunch({hasUi: false});
  await app.advanceTime(HOUR_MS);

  expect(await getStatus(app)).toEqual({uploadState: 'sent', willRetry: false});
  expect(getBodies(app)).toHaveLength(2);
});

test('a report that the server calls invalid is not retried', async () => {
  const app = await createReportingApp();
  app.backend.forceResponse(
    'submitReport',
    buildErrorResponse('invalid_request'),
  );

  await submitReport(app);
  await app.advanceTime(HOUR_MS);

  expect(getBodies(app)).toHaveLength(1);
});

test.each([
  [
    'turning reports off',
    app => app.services.settings.update({reportsEnabled: false}),
  ],
  ['deleting its message', app => deleteThread(app)],
])('%s discards a queued report', async (_name, cancelReport) => {
  const app = await createReportingApp();
  app.phone.setOnline(false);
  await submitReport(app);

  await cancelReport(app);
  app.phone.setOnline(true);
  await app.advanceTime(HOUR_MS);

  expect(getBodies(app)).toEqual([]);
  expect(app.sql.inspect('SELECT id FROM mistake_reports')).toEqual([]);
});

test('a report that waits for Undo is not shown as failed', async () => {
  const app = await createReportingApp();
  app.phone.setOnline(false);
  await submitReport(app);
  const selection = await deleteThread(app);
  app.phone.setOnline(true);
  await app.waitUntilIdle();

  await app.services.deletion.undoDeletion(selection);

  expect(await getStatus(app)).toEqual({
    uploadState: 'queued',
    willRetry: true,
  });
});

test('turning reports off during a slow sign-in stops the upload', async () => {
  const app = await createReportingApp();
  const releaseCalls = app.backend.holdCalls('signIn');
  await submitReport(app);

  await app.services.settings.update({reportsEnabled: false});
  releaseCalls();
  await app.waitUntilIdle();

  expect(getBodies(app)).toEqual([]);
});
