import {deleteThread} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  BODIES,
  buildRow,
  HOUR_MS,
  MINUTE_MS,
  START_TIME,
} from '../../../../dev/testing/factories';
import {listMessages} from '../../../../dev/testing/queries';

async function listRecentCodes({services}) {
  const {items} = await services.messages.listRecentCodes(null);
  return items.map(({message}) => message.otpCode);
}

function buildCodeRow(code, ageMs) {
  return buildRow({
    body: `Your verification code is ${code}`,
    date: START_TIME - ageMs,
  });
}

describe('recent codes', () => {
  test('cover the last 24 hours, newest first', async () => {
    const app = await createTestApp({
      rows: [
        buildCodeRow('731902', 25 * HOUR_MS),
        buildCodeRow('550184', 23 * HOUR_MS),
        buildCodeRow('268417', MINUTE_MS),
        buildRow(),
      ],
    });

    expect(await listRecentCodes(app)).toEqual(['268417', '550184']);
  });

  test('exclude a message that was marked suspicious', async () => {
    const app = await createTestApp({rows: [buildRow({body: BODIES.otp})]});
    const [message] = await listMessages(app);

    await app.services.messages.setOverride(message, 'suspicious');

    expect(await listRecentCodes(app)).toEqual([]);
  });

  test('exclude a deleted message', async () => {
    const app = await createTestApp({rows: [buildRow({body: BODIES.otp})]});

    await deleteThread(app);

    expect(await listRecentCodes(app)).toEqual([]);
  });
});
