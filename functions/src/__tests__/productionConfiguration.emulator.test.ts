import {generateKeyPairSync} from 'node:crypto';
import {signReceipt} from '../../../dev/backend/signReceipt';
import {callFunction, createUser} from '../../../dev/testing/backendClient';
import {readEntitlement} from '../../../dev/testing/emulatorFirestore';
import {serveFunction} from '../../../dev/testing/serveFunction';
import {verifyPurchase} from '../handlers/verifyPurchase';

// The Functions emulator trusts the test key, so this file serves the function with its own environment.
const productionKey = generateKeyPairSync('ed25519').privateKey.export({
  format: 'jwk',
});
let server;

async function submitReceipt(privateKey?) {
  const {uid, idToken} = await createUser();
  const token = signReceipt(
    {receiptId: uid, expiresAt: Date.now() + 600_000},
    privateKey,
  );
  const {status} = await callFunction(
    'verifyPurchase',
    {token},
    idToken,
    server.url,
  );
  return {status, tier: (await readEntitlement(uid)).tier};
}

beforeAll(async () => {
  server = await serveFunction(verifyPurchase);
});

afterAll(() => server.close());

test('refuses every receipt when no key is configured', async () => {
  delete process.env.RECEIPT_PUBLIC_KEY;

  expect(await submitReceipt()).toEqual({status: 503, tier: undefined});
});

test('rejects the test key when a production key is configured', async () => {
  process.env.RECEIPT_PUBLIC_KEY = productionKey.x;

  expect(await submitReceipt()).toEqual({status: 422, tier: undefined});
});

test('accepts the configured production key', async () => {
  process.env.RECEIPT_PUBLIC_KEY = productionKey.x;

  expect(await submitReceipt(productionKey.d)).toEqual({
    status: 200,
    tier: 'pro',
  });
});
