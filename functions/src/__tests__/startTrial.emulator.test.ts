import {moveTrialStart} from '../../../dev/backend/moveTrialStart';
import {
  createProUser,
  createUser,
  emulatorConfig,
} from '../../../dev/testing/backendClient';
import {readEntitlement} from '../../../dev/testing/emulatorFirestore';
import {DAY_MS} from '../../../dev/testing/factories';

test('grants 14 days from the clock of the server', async () => {
  const user = await createUser();
  const callTime = Date.now();

  const {data} = await user.call('startTrial', {
    trialStartedAt: 1,
    tier: 'pro',
  });

  expect(data.trialStartedAt).toBeGreaterThanOrEqual(callTime);
  expect(data).toMatchObject({
    tier: 'trial',
    expiresAt: data.trialStartedAt + 14 * DAY_MS,
  });
  expect(await readEntitlement(user.uid)).toMatchObject(data);
});

test('grants one trial to concurrent calls', async () => {
  const user = await createUser();

  const responses = await Promise.all(
    [1, 2, 3].map(() => user.call('startTrial')),
  );

  const {trialStartedAt} = await readEntitlement(user.uid);
  for (const response of responses) {
    expect(response).toMatchObject({status: 200, data: {trialStartedAt}});
  }
});

test('refuses a second trial', async () => {
  const user = await createUser();
  await moveTrialStart(emulatorConfig, user.uid, Date.now() - 15 * DAY_MS);

  expect(await user.call('startTrial')).toMatchObject({
    status: 409,
    data: {error: {code: 'trial_already_used'}},
  });
});

test('leaves a subscriber on Pro with the trial unused', async () => {
  const user = await createProUser();

  await user.call('startTrial');

  expect(await readEntitlement(user.uid)).toMatchObject({
    tier: 'pro',
    trialStartedAt: null,
  });
});
