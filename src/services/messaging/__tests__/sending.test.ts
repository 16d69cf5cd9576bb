import {SEND_DURATION_MS} from '../../../../dev/fakes/sender';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {ADDRESSES, buildRow} from '../../../../dev/testing/factories';
import {listBodies, listMessages} from '../../../../dev/testing/queries';
import {MAX_BODY_LENGTH} from '../../../domain/sms/countSegments';
import {SEND_TIMEOUT_MS} from '../createSendService';

const TEXT = {address: ADDRESSES.friend, body: 'On my way'};

async function sendWithOutcome(outcome) {
  const app = await createTestApp();
  app.phone.sender.setNextOutcome(outcome);
  await app.services.sending.sendMessage(TEXT);
  await app.advanceTime(SEND_DURATION_MS);
  return app;
}

test('a text is listed as sending as soon as the call resolves', async () => {
  const app = await createTestApp();

  await app.services.sending.sendMessage(TEXT);

  expect(await listMessages(app)).toMatchObject([
    {body: TEXT.body, direction: 'out', status: 'sending'},
  ]);
});

test.each(['sent', 'failed'])(
  'the status follows the result %s',
  async status => {
    const app = await sendWithOutcome(status);

    expect(await listMessages(app)).toMatchObject([{status}]);
  },
);

test.each([
  ['(202) 555-0101', ADDRESSES.friend],
  ['55512', '55512'],
])('a text to %s joins the thread %s', async (address, threadId) => {
  const app = await createTestApp();

  expect(await app.services.sending.sendMessage({...TEXT, address})).toBe(
    threadId,
  );
  expect(await listBodies(app, threadId)).toEqual([TEXT.body]);
});

test.each([
  {code: 'emptyBody', fields: {body: ' \n'}},
  {code: 'bodyTooLong', fields: {body: 'a'.repeat(MAX_BODY_LENGTH + 1)}},
  {code: 'invalidRecipient', fields: {address: ADDRESSES.bank}},
])('refuses with $code and transmits nothing', async ({code, fields}) => {
  const app = await createTestApp();

  await expect(
    app.services.sending.sendMessage({...TEXT, ...fields}),
  ).rejects.toMatchObject({code});

  expect(app.phone.sender.getTransmissions()).toEqual([]);
});

test('refuses when the role was lost since the last resume', async () => {
  const app = await createTestApp();
  app.phone.device.updateState({isRoleHeld: false});

  await expect(app.services.sending.sendMessage(TEXT)).rejects.toMatchObject({
    code: 'roleRequired',
  });
});

test('resolves when the text left but the database write failed', async () => {
  const app = await createTestApp();
  app.sql.setBatchesFailing(true);

  await expect(app.services.sending.sendMessage(TEXT)).resolves.toBe(
    ADDRESSES.friend,
  );
});

test('replies on the SIM that received the thread', async () => {
  const sims = [1, 2].map(id => ({
    subscriptionId: id,
    slotIndex: id - 1,
    displayName: `SIM ${id}`,
    isDefault: id === 1,
  }));
  const app = await createTestApp({
    rows: [buildRow({subscriptionId: 2})],
    deviceState: {sims},
  });

  await app.services.sending.sendMessage(TEXT);

  expect(app.phone.sender.getTransmissions()).toMatchObject([
    {subscriptionId: 2},
  ]);
});

describe('retry', () => {
  test('sends a failed text again under the same id', async () => {
    const app = await sendWithOutcome('failed');
    const [message] = await listMessages(app);

    await app.services.sending.retrySend(message);
    await app.advanceTime(SEND_DURATION_MS);

    expect(await listMessages(app)).toMatchObject([
      {id: message.id, status: 'sent'},
    ]);
  });

  test('a double tap transmits once more, not twice', async () => {
    const app = await sendWithOutcome('failed');
    const [message] = await listMessages(app);

    await Promise.all([
      app.services.sending.retrySend(message),
      app.services.sending.retrySend(message),
    ]);

    expect(app.phone.sender.getTransmissions()).toHaveLength(2);
  });
});

describe('a send without a result', () => {
  test('fails after the timeout', async () => {
    const app = await sendWithOutcome('held');

    await app.advanceTime(SEND_TIMEOUT_MS);

    expect(await listMessages(app)).toMatchObject([{status: 'failed'}]);
  });

  test('fails after a relaunch and is not repeated', async () => {
    const app = await sendWithOutcome('held');

    await app.relaunch();
    await app.advanceTime(SEND_TIMEOUT_MS);

    expect(await listMessages(app)).toMatchObject([{status: 'failed'}]);
    expect(app.phone.sender.getTransmissions()).toHaveLength(1);
  });
});
