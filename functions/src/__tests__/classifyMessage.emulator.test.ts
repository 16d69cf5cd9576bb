import {moveTrialStart} from '../../../dev/backend/moveTrialStart';
import {
  createProUser,
  createTrialUser,
  createUser,
  emulatorConfig,
} from '../../../dev/testing/backendClient';
import {
  getEntitlementReference,
  listCloudRequests,
} from '../../../dev/testing/emulatorFirestore';
import {DAY_MS} from '../../../dev/testing/factories';
import {classifyMessageResponseSchema} from '../../../src/domain/api/classifyMessage';

const REQUEST = {
  text: '000000 is your OTP to log in to Orlavn.',
  sender: 'ORLAVN',
  isKnownSender: false,
};
const NOT_ENTITLED = {status: 403, data: {error: {code: 'not_entitled'}}};

test.each([
  ['trial', createTrialUser],
  ['Pro', createProUser],
])('returns a verdict to a %s user', async (_, createEntitledUser) => {
  const user = await createEntitledUser();

  const {data} = await user.call('classifyMessage', REQUEST);

  expect(classifyMessageResponseSchema.parse(data)).toMatchObject({
    category: 'otp',
    otpPurpose: 'login',
    doNotShare: true,
  });
});

test('refuses a Basic user and records nothing', async () => {
  const user = await createUser();

  expect(await user.call('classifyMessage', REQUEST)).toMatchObject(
    NOT_ENTITLED,
  );
  expect(await listCloudRequests(user.uid)).toEqual([]);
});

test('refuses a user whose trial has ended', async () => {
  const user = await createUser();
  await moveTrialStart(emulatorConfig, user.uid, Date.now() - 15 * DAY_MS);

  expect(await user.call('classifyMessage', REQUEST)).toMatchObject(
    NOT_ENTITLED,
  );
});

test('refuses a user whose subscription has ended', async () => {
  const user = await createProUser();
  await getEntitlementReference(user.uid).update({expiresAt: Date.now() - 1});

  expect(await user.call('classifyMessage', REQUEST)).toMatchObject(
    NOT_ENTITLED,
  );
});

test('records exactly userId, messageHash and createdAt', async () => {
  const user = await createTrialUser();

  await user.call('classifyMessage', REQUEST);

  expect(await listCloudRequests(user.uid)).toEqual([
    {
      userId: user.uid,
      messageHash: expect.stringMatching(/^[\da-f]{64}$/),
      createdAt: expect.any(Number),
    },
  ]);
});

test.each([
  ['a retry', REQUEST, 1],
  ['another message', {...REQUEST, text: 'See you at six'}, 2],
])('counts the records after %s', async (_, secondRequest, expectedCount) => {
  const user = await createTrialUser();
  await user.call('classifyMessage', REQUEST);

  await user.call('classifyMessage', secondRequest);

  expect(await listCloudRequests(user.uid)).toHaveLength(expectedCount);
});

test('hashes one message differently for two users', async () => {
  const hashes = new Set();
  for (const user of [await createTrialUser(), await createTrialUser()]) {
    await user.call('classifyMessage', REQUEST);
    hashes.add((await listCloudRequests(user.uid))[0].messageHash);
  }

  expect(hashes.size).toBe(2);
});
