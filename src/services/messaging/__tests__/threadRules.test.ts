import {receiveText} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {ADDRESSES, BODIES, buildRow} from '../../../../dev/testing/factories';
import {listMessages, listThreadIds} from '../../../../dev/testing/queries';

const {friend, stranger} = ADDRESSES;

describe('a trusted sender', () => {
  async function createAppWithTrust() {
    const app = await createTestApp({rows: [buildRow({body: BODIES.review})]});
    await app.services.threads.setTrusted(friend, true);
    return app;
  }

  test('leaves Review', async () => {
    expect(await listThreadIds(await createAppWithTrust(), 'review')).toEqual(
      [],
    );
  });

  test.each([
    ['safe', BODIES.review],
    ['suspicious', BODIES.suspicious],
  ])('has a new text displayed as %s', async (expectedCategory, body) => {
    const app = await createAppWithTrust();
    await receiveText(app, {body});
    expect((await listMessages(app)).at(-1).displayedCategory).toBe(
      expectedCategory,
    );
  });

  test('returns to Review when the trust is removed', async () => {
    const app = await createAppWithTrust();
    await app.services.threads.setTrusted(friend, false);
    expect(await listThreadIds(app, 'review')).toEqual([friend]);
  });
});

test('a pinned thread precedes a newer one', async () => {
  const app = await createTestApp({rows: [buildRow()]});
  await app.services.threads.setPinned([friend], true);
  await receiveText(app, {address: stranger});
  expect(await listThreadIds(app)).toEqual([friend, stranger]);
});

test.each([
  [true, 0],
  [false, 1],
])('isMuted %s gives %i notifications', async (isMuted, expectedCount) => {
  const app = await createTestApp({rows: [buildRow()]});
  await app.services.threads.setMuted([friend], isMuted);
  await receiveText(app);
  expect(app.phone.shade.getNotifications()).toHaveLength(expectedCount);
});
