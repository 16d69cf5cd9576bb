import {randomBytes, randomUUID} from 'node:crypto';
import {signReceipt} from '../../../dev/backend/signReceipt';
import {createTrialUser, createUser} from '../../../dev/testing/backendClient';
import {readEntitlement} from '../../../dev/testing/emulatorFirestore';
import {DAY_MS} from '../../../dev/testing/factories';

const NOW = Math.floor(Date.now() / 1000) * 1000;

function buildReceipt(dayCount = 365) {
  return {receiptId: randomUUID(), expiresAt: NOW + dayCount * DAY_MS};
}

function getSegments() {
  return signReceipt(buildReceipt()).split('.');
}

async function readTiers(users) {
  const entitlements = await Promise.all(
    users.map(({uid}) => readEntitlement(uid)),
  );
  return entitlements.map(({tier}) => tier);
}

test('grants Pro until the expiry in the receipt', async () => {
  const user = await createUser();
  const receipt = buildReceipt();

  const {data} = await user.call('verifyPurchase', {
    token: signReceipt(receipt),
  });

  expect(data).toEqual({tier: 'pro', trialStartedAt: null, ...receipt});
  expect(await readEntitlement(user.uid)).toMatchObject(data);
});

test.each([
  [
    'forged',
    signReceipt(buildReceipt(), randomBytes(32).toString('base64url')),
  ],
  ['altered', getSegments().with(1, getSegments()[1]).join('.')],
  ['expired', signReceipt(buildReceipt(-1))],
  [
    'unsigned',
    `${Buffer.from('{"alg":"none"}').toString('base64url')}.${getSegments()[1]}.`,
  ],
  ['malformed', 'receipt'],
])('grants nothing for a receipt that is %s', async (_, token) => {
  const user = await createUser();

  const response = await user.call('verifyPurchase', {token});

  expect(response).toMatchObject({
    status: 422,
    data: {error: {code: 'receipt_rejected'}},
  });
  expect(await readEntitlement(user.uid)).not.toHaveProperty('tier');
});

test('moves a replayed receipt to the new account', async () => {
  const users = [await createUser(), await createUser()];
  const token = signReceipt(buildReceipt());

  for (const user of users) {
    await user.call('verifyPurchase', {token});
  }

  expect(await readTiers(users)).toEqual(['basic', 'pro']);
});

test('keeps the trial start of both accounts when a receipt moves', async () => {
  const users = [await createTrialUser(), await createTrialUser()];
  const readTrialStarts = () =>
    Promise.all(
      users.map(async ({uid}) => (await readEntitlement(uid)).trialStartedAt),
    );
  const expectedTrialStarts = await readTrialStarts();
  const token = signReceipt(buildReceipt());

  for (const user of users) {
    await user.call('verifyPurchase', {token});
  }

  expect(await readTrialStarts()).toEqual(expectedTrialStarts);
});

test('leaves one Pro account after concurrent Restores', async () => {
  const users = await Promise.all([createUser(), createUser(), createUser()]);
  const token = signReceipt(buildReceipt());

  await Promise.all(users.map(user => user.call('verifyPurchase', {token})));

  expect((await readTiers(users)).sort()).toEqual(['basic', 'basic', 'pro']);
});

test('does not shorten a subscription with an older receipt', async () => {
  const user = await createUser();
  const renewal = buildReceipt(365);
  await user.call('verifyPurchase', {token: signReceipt(renewal)});

  await user.call('verifyPurchase', {token: signReceipt(buildReceipt(2))});

  expect(await readEntitlement(user.uid)).toMatchObject(renewal);
});

test('does not shorten a trial with a receipt that expires sooner', async () => {
  const user = await createTrialUser();
  const {expiresAt} = await readEntitlement(user.uid);

  await user.call('verifyPurchase', {token: signReceipt(buildReceipt(2))});

  expect(await readEntitlement(user.uid)).toMatchObject({
    tier: 'pro',
    expiresAt,
  });
});
