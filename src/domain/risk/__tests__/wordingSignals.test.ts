import {assessMessage, PHONE_NUMBER} from './riskTestUtils';

describe('disguised text signal', () => {
  test.each([
    'B0NUS',
    'deIivery',
    'DEBlT',
    'w!thdraw',
    'аccount',
    'ver\u200bify',
    'NetfIix',
  ])('scores %j', word => {
    expect(assessMessage(`About the ${word} today`)).toMatchObject({
      riskScore: 30,
      reasonEvidence: {disguised_text: word},
    });
  });

  test.each([
    'See you l8r, b4noon',
    'McIntyre has an iPhone',
    'Booking ref A1B0C4',
    'Привет, всё хорошо',
    'Un crédit',
  ])('ignores %j', text => {
    expect(assessMessage(text).riskScore).toBe(0);
  });
});

describe('details request signal', () => {
  test.each([
    ['Reply with your card number', 'Reply with your card number', 30],
    ['Confirm your identity at example.com/a', 'Confirm your identity', 20],
  ])('quotes the evidence in %j', (text, evidence, riskScore) => {
    expect(assessMessage(text)).toMatchObject({
      riskScore,
      reasonEvidence: {details_request: evidence},
    });
  });

  test.each([
    'Never share your PIN or CVV',
    'Confirm your identity at any branch',
    'Confirm your identity at irs.gov',
    'Send me your address',
  ])('ignores %j', text => {
    expect(assessMessage(text).riskScore).toBe(0);
  });
});

describe('code request signal', () => {
  test('ignores a contact who asks for an unspecified code', () => {
    expect(
      assessMessage('At the gate, send me the code', PHONE_NUMBER, {
        isKnownSender: true,
      }).riskScore,
    ).toBe(0);
  });

  test('scores a contact who asks for a verification code', () => {
    expect(
      assessMessage('Send me the verification code', PHONE_NUMBER, {
        isKnownSender: true,
      }).riskScore,
    ).toBe(40);
  });

  test('ignores a code that a business sends for a handover', () => {
    expect(
      assessMessage('OTP 7319. Share this OTP at the counter', 'VM-ELMMRT', {
        isOtp: true,
      }).riskScore,
    ).toBe(0);
  });
});
