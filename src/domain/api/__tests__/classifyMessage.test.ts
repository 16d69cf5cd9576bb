import {classifyMessageResponseSchema} from '../classifyMessage';

const RESPONSE = {
  category: 'otp',
  riskScore: 0,
  reasons: [],
  reasonEvidence: {},
  riskyLinks: [],
  otpPurpose: 'login',
  doNotShare: false,
};

test('rejects an unknown category', () => {
  expect(
    classifyMessageResponseSchema.safeParse({...RESPONSE, category: 'spam'})
      .success,
  ).toBe(false);
});

test('reads a purpose from a later release as unknown', () => {
  expect(
    classifyMessageResponseSchema.parse({...RESPONSE, otpPurpose: 'voting'})
      .otpPurpose,
  ).toBe('unknown');
});
