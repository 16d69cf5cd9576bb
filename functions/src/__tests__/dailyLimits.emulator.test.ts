import {setTimeout} from 'node:timers/promises';
import {createTrialUser, createUser} from '../../../dev/testing/backendClient';
import {
  getEntitlementReference,
  readEntitlement,
} from '../../../dev/testing/emulatorFirestore';
import {DAY_MS} from '../../../dev/testing/factories';
import {DAILY_LIMITS} from '../../../src/domain/api/limits';
import {VALID_BODIES} from './validBodies';

const MIDNIGHT_MARGIN_MS = 60_000;

const getToday = () => new Date().toISOString().slice(0, 10);
const setUsage = (uid, usage) => getEntitlementReference(uid).update({usage});

// The counts reset at midnight UTC, so no test starts shortly before it.
beforeEach(async () => {
  const remainingMs = DAY_MS - (Date.now() % DAY_MS);
  if (remainingMs < MIDNIGHT_MARGIN_MS) {
    await setTimeout(remainingMs + 1000);
  }
});

test.each(Object.keys(DAILY_LIMITS))(
  '%s allows the last call and refuses the next',
  async name => {
    const user = await createTrialUser();
    await setUsage(user.uid, {
      [getToday()]: {[name]: DAILY_LIMITS[name] - 1},
    });

    const lastCall = await user.call(name, VALID_BODIES[name]);
    const excessCall = await user.call(name, VALID_BODIES[name]);

    expect(lastCall.status).toBe(name === 'verifyPurchase' ? 422 : 200);
    expect(excessCall).toMatchObject({
      status: 429,
      data: {error: {code: 'daily_limit_exceeded'}},
    });
  },
);

test('replaces the counts of an earlier day', async () => {
  const user = await createTrialUser();
  await setUsage(user.uid, {'2020-01-01': DAILY_LIMITS});

  await user.call('submitReport', VALID_BODIES.submitReport);

  expect((await readEntitlement(user.uid)).usage).toEqual({
    [getToday()]: {submitReport: 1},
  });
});

test('counts every concurrent call', async () => {
  const user = await createUser();

  await Promise.all(
    [1, 2, 3].map(() => user.call('submitReport', VALID_BODIES.submitReport)),
  );

  expect((await readEntitlement(user.uid)).usage[getToday()]).toEqual({
    submitReport: 3,
  });
});
