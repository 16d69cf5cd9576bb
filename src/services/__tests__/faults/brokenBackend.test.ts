import {inspect} from 'node:util';
import {receiveText} from '../../../../dev/testing/actions';
import {
  createTrialApp,
  getNewestMessage,
} from '../../../../dev/testing/cloudActions';
import {ADDRESSES, BODIES} from '../../../../dev/testing/factories';
import {serveBackend} from '../../../../dev/testing/faults/serveBackend';
import {listThreadIds} from '../../../../dev/testing/queries';
import {RETRY_DELAYS_MS} from '../../backend/retryDelays';
import {REQUEST_TIMEOUT_MS} from '../../backend/runWithTimeout';

const {friend, stranger} = ADDRESSES;
const SAFE_VERDICT = {
  category: 'safe',
  riskScore: 0,
  reasons: [],
  reasonEvidence: {},
  riskyLinks: [],
  otpPurpose: null,
  doNotShare: false,
};

const respondWith = (status, contentType, body) => (_request, response) =>
  response.writeHead(status, {'Content-Type': contentType}).end(body);
const respondWithJson = value =>
  respondWith(200, 'application/json', JSON.stringify(value));
const closeSocket = request => request.socket.destroy();

let server;
afterEach(() => server.close());

/** Resolves once the check of a suspicious text has reached a server that runs `handleRequest`. */
async function startCheck(handleRequest) {
  server = await serveBackend(handleRequest);
  const app = await createTrialApp();
  app.backend.adapter.post = server.post;
  await Promise.all([
    server.waitForRequest(),
    receiveText(app, {address: stranger, body: BODIES.suspicious}),
  ]);
  return app;
}

test('a valid response replaces the local verdict', async () => {
  const app = await startCheck(respondWithJson(SAFE_VERDICT));

  await app.services.work.waitUntilIdle();

  expect(await getNewestMessage(app, stranger)).toMatchObject({
    category: 'safe',
    categorySource: 'cloud',
  });
});

test.each([
  ['HTML with status 200', respondWith(200, 'text/html', '<h1>Sign in</h1>')],
  [
    'HTML with status 502',
    respondWith(502, 'text/html', '<h1>Bad gateway</h1>'),
  ],
  ['truncated JSON', respondWith(200, 'application/json', '{"category":"sa')],
  ['an unknown category', respondWithJson({...SAFE_VERDICT, category: 'ad'})],
  ['a closed socket', closeSocket],
])(
  '%s on every attempt fails the check and keeps the local verdict',
  async (_name, handleRequest) => {
    const app = await startCheck(handleRequest);
    const local = await getNewestMessage(app, stranger);

    await app.services.work.waitUntilIdle();
    for (const delayMs of RETRY_DELAYS_MS) {
      await app.advanceTime(delayMs);
      await app.services.work.waitUntilIdle();
    }

    expect(await getNewestMessage(app, stranger)).toEqual({
      ...local,
      category: 'suspicious',
      categorySource: 'local',
      cloudState: 'failed',
    });
  },
);

test('a failed request logs neither the text, the sender nor the ID token', async () => {
  const app = await startCheck(closeSocket);

  await app.services.work.waitUntilIdle();

  const log = inspect(app.phone.logger.getErrors(), {depth: 4});
  expect(log).toContain('ECONNRESET');
  expect(log).not.toMatch(/pay now|2025550103|cached-token/);
});

describe.each([
  ['before its headers', () => undefined],
  ['within its body', (_request, response) => response.write('{"category"')],
])('while a response hangs %s', (_name, handleRequest) => {
  test('another text is announced', async () => {
    const app = await startCheck(handleRequest);

    await receiveText(app);

    expect(app.phone.shade.getNotifications()).toMatchObject([
      {threadId: friend},
      {threadId: stranger},
    ]);
  });

  test('the user can send a text and see it listed', async () => {
    const app = await startCheck(handleRequest);

    await app.services.sending.sendMessage({address: friend, body: 'Hello'});

    expect(await listThreadIds(app)).toEqual([friend, stranger]);
  });

  test('the request times out', async () => {
    const app = await startCheck(handleRequest);

    await app.advanceTime(REQUEST_TIMEOUT_MS);

    expect(app.phone.logger.getErrors()).toMatchObject([
      {error: {code: 'timeout'}},
    ]);
  });

  test('the timeout keeps the local verdict and the queued check', async () => {
    const app = await startCheck(handleRequest);

    await app.advanceTime(REQUEST_TIMEOUT_MS);

    expect(await getNewestMessage(app, stranger)).toMatchObject({
      category: 'suspicious',
      categorySource: 'local',
      cloudState: 'queued',
    });
  });
});
