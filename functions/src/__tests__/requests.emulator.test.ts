import axios from 'axios';
import {
  callFunction,
  createTrialUser,
  createUser,
  emulatorConfig,
} from '../../../dev/testing/backendClient';
import {
  DAILY_LIMITS,
  MAX_NOTE_LENGTH,
  MAX_REQUEST_BYTES,
  MAX_TEXT_LENGTH,
} from '../../../src/domain/api/limits';
import {VALID_BODIES} from './validBodies';

describe('authentication', () => {
  test.each(Object.keys(DAILY_LIMITS))(
    '%s refuses a call without a token',
    async name => {
      expect(await callFunction(name, VALID_BODIES[name], null)).toMatchObject({
        status: 401,
        data: {error: {code: 'unauthenticated'}},
      });
    },
  );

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
    [413, 'submitReport', 'note', 'a'.repeat(MAX_NOTE_LENGTH + 1)],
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
