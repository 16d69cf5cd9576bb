import axios from 'axios';
import {
  callFunction,
  createTrialUser,
  createUser,
  emulatorConfig,
} from '../../../dev/testing/backendClient';
import {
  getEntitlementReference,
  readEntitlement,
} from '../../../dev/testing/emulatorFirestore';
import {
  DAILY_LIMITS,
  MAX_REQUEST_BYTES,
  MAX_TEXT_LENGTH,
} from '../../../src/domain/api/limits';

const VALID_BODIES = {
  classifyMessage: {text: 'See you at six', sender: null},
  startTrial: {},
  verifyPurchase: {token: 'receipt'},
  submitReport: {
    redactedText: 'Your code is #',
    senderMasked: '***VN',
    originalCategory: 'otp',
    suggestedCategory: 'safe',
    note: '',
  },
  submitDiagnostics: {
    kind: 'crash',
    appVersion: '1.0.0',
    isFatal: true,
    errorClass: 'TypeError',
    frames: [],
  },
};
const FUNCTION_NAMES = Object.keys(DAILY_LIMITS);

const getToday = () => new Date().toISOString().slice(0, 10);
const setUsage = (uid, usage) => getEntitlementReference(uid).update({usage});

describe('authentication', () => {
  test.each(FUNCTION_NAMES)('%s refuses a call without a token', async name => {
    expect(await callFunction(name, VALID_BODIES[name], null)).toMatchObject({
      status: 401,
      data: {error: {code: 'unauthenticated'}},
    });
  });

  test('refuses a malformed token', async () => {
    expect((await callFunction('startTrial', {}, 'token')).status).toBe(401);
  });
});

describe('validation', () => {
  test('refuses GET', async () => {
    await expect(
      axios.get(`${emulatorConfig.functionsUrl}/startTrial`),
    ).rejects.toMatchObject({status: 405});
  });

  test.each([
    [400, 'classifyMessage', 'text', undefined],
    [400, 'classifyMessage', 'sender', 42],
    [400, 'classifyMessage', 'isKnownSender', 'yes'],
    [400, 'verifyPurchase', 'token', ''],
    [400, 'submitReport', 'redactedText', 'Your code is 482913'],
    [400, 'submitReport', 'senderMasked', 'ORLAVN'],
    [400, 'submitReport', 'suggestedCategory', 'spam'],
    [400, 'submitDiagnostics', 'errorClass', 'See you at six'],
    [400, 'submitDiagnostics', 'appVersion', 'See you at six'],
    [413, 'classifyMessage', 'text', 'a'.repeat(MAX_TEXT_LENGTH + 1)],
    [413, 'submitReport', 'note', 'a'.repeat(301)],
  ])('returns %i from %s and names %s', async (status, name, field, value) => {
    const user = await createUser();

    const response = await user.call(name, {
      ...VALID_BODIES[name],
      [field]: value,
    });

    expect(response).toMatchObject({status, data: {error: {field}}});
  });

  test('returns 413 for an oversized body', async () => {
    const user = await createUser();

    const response = await user.call('startTrial', {
      padding: 'a'.repeat(MAX_REQUEST_BYTES),
    });

    expect(response).toMatchObject({
      status: 413,
      data: {error: {field: 'body'}},
    });
  });

  test('accepts the longest text in a three-byte script', async () => {
    const user = await createTrialUser();

    const response = await user.call('classifyMessage', {
      text: '語'.repeat(MAX_TEXT_LENGTH),
      sender: null,
    });

    expect(response.status).toBe(200);
  });
});

describe('daily limits', () => {
  test.each(FUNCTION_NAMES)(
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
});
