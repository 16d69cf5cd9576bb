import {RECOVERY_DELAY_MS} from '../../../../dev/fakes/receiver';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {ADDRESSES, OTP_CODE, BODIES} from '../../../../dev/testing/factories';
import {createInterceptedApp} from '../../../../dev/testing/faults/createInterceptedApp';
import {countMessageRows, listSummaries} from '../../../../dev/testing/queries';

const TEXT_COUNT = 500;

function buildTexts(senderCount: number) {
  return Array.from({length: TEXT_COUNT}, (_, index) => ({
    address: `+1202555${1000 + (index % senderCount)}`,
    body: `Text ${index}`,
  }));
}

async function receiveInSequence(app, texts) {
  for (const text of texts) {
    app.clock.advance(1);
    await app.phone.receiveSms(text);
  }
}

function receiveConcurrently(app, texts) {
  return Promise.all(
    texts.map(text => {
      app.clock.advance(1);
      return app.phone.receiveSms(text);
    }),
  );
}

function receiveInOneMillisecond(app, texts) {
  return Promise.all(texts.map(app.phone.receiveSms));
}

async function receiveBeforeJavaScriptStarts(app, texts) {
  app.phone.detachApp();
  await receiveInSequence(app, texts);
  await app.relaunch({hasUi: app.phone.isForeground()});
  await app.advanceTime(RECOVERY_DELAY_MS);
}

describe.each([
  ['in sequence', receiveInSequence],
  ['concurrently', receiveConcurrently],
  ['in one millisecond', receiveInOneMillisecond],
  ['before JavaScript starts', receiveBeforeJavaScriptStarts],
])('500 texts that arrive %s', (_name, receiveTexts) => {
  test.each([
    {senderCount: 1, hasUi: true},
    {senderCount: 1, hasUi: false},
    {senderCount: TEXT_COUNT, hasUi: true},
    {senderCount: TEXT_COUNT, hasUi: false},
  ])(
    'are stored and announced (senders: $senderCount, UI: $hasUi)',
    async ({senderCount, hasUi}) => {
      const app = await createTestApp({hasUi});
      const texts = buildTexts(senderCount);

      await receiveTexts(app, texts);
      await app.waitUntilIdle();

      const newestBodies = texts.slice(-senderCount).map(text => text.body);
      const shownBodies = app.phone.shade
        .getNotifications()
        .map(({lines}) => lines.at(-1).text);
      const unreadCounts = (await listSummaries(app)).map(
        ({thread}) => thread.unreadCount,
      );
      expect(countMessageRows(app)).toBe(TEXT_COUNT);
      expect(unreadCounts).toEqual(
        Array(senderCount).fill(TEXT_COUNT / senderCount),
      );
      expect(shownBodies.reverse()).toEqual(newestBodies);
      expect(app.phone.journal.getDeliveries()).toEqual([]);
      expect(app.phone.shade.getFallbacks()).toEqual([]);
    },
  );
});

test('a backlog from one sender costs one notification post', async () => {
  const app = await createTestApp({hasUi: false});

  await receiveBeforeJavaScriptStarts(app, buildTexts(1));

  expect(app.phone.shade.getAlertCount()).toBe(1);
});

test('a backlog is stored before its first notification is posted', async () => {
  const app = await createInterceptedApp({hasUi: false});
  let storedCount = 0;
  app.beforeNextCall('postNotification', () => {
    storedCount = countMessageRows(app);
  });

  await receiveConcurrently(app, buildTexts(TEXT_COUNT));

  expect(storedCount).toBe(TEXT_COUNT);
});

test('Copy takes the newest code of a backlog', async () => {
  const app = await createTestApp({hasUi: false});
  const bodies = ['Your verification code is 111222', BODIES.otp, BODIES.safe];
  await receiveConcurrently(
    app,
    bodies.map(body => ({address: ADDRESSES.bank, body})),
  );

  const notifications = app.phone.shade.getNotifications();
  await app.phone.shade.pressCopy(
    notifications.find(({channel}) => channel === 'codes'),
  );

  expect(app.phone.clipboard.getText()).toBe(OTP_CODE);
});
