import {classifyMessageLocally} from '../classifyMessageLocally';

function classifyText(text: string, sender: string | null = null) {
  return classifyMessageLocally({text, sender, isKnownSender: false});
}

describe('classifyMessageLocally', () => {
  test.each([
    ['', null, 0, 'safe'],
    ['Paid Rs 5000 on 12/03', null, 0, 'safe'],
    ['Call me, it is urgent', null, 20, 'safe'],
    ['Hello', 'HDFC8K', 25, 'safe'],
    ['Photos: bit.ly/a1', null, 30, 'review'],
    ['Photos: bit.ly/a1', 'HDFC8K', 55, 'review'],
    ['Account blocked, pay now', 'HDFC8K', 65, 'suspicious'],
    ['Account blocked, pay now: bit.ly/a1', null, 70, 'suspicious'],
    ['Account blocked, pay now: bit.ly/a1', '+14155550132', 70, 'suspicious'],
    ['Account blocked, pay now: bit.ly/a1', 'HDFC8K', 95, 'suspicious'],
  ])('scores %j from %j as %i, %s', (text, sender, riskScore, category) => {
    expect(classifyText(text, sender)).toMatchObject({riskScore, category});
  });

  test('is suspicious at exactly 60', () => {
    expect(classifyText('Urgent, send me the code')).toMatchObject({
      riskScore: 60,
      category: 'suspicious',
    });
  });

  test('applies the base signals to a saved contact', () => {
    const input = {
      text: 'Account blocked, pay now: bit.ly/a1',
      sender: '+14155550132',
      isKnownSender: true,
    };
    expect(classifyMessageLocally(input).riskScore).toBe(70);
  });

  test('returns the code and stated expiry of an OTP', () => {
    expect(
      classifyText(
        'Your verification code is 482913. It expires in 5 minutes.',
      ),
    ).toEqual({
      category: 'otp',
      riskScore: 0,
      reasons: [],
      reasonEvidence: {},
      riskyLinks: [],
      otpCode: '482913',
      otpExpirySeconds: 300,
      otpPurpose: null,
      doNotShare: false,
    });
  });

  test('skips the urgency, payment and sender signals on an OTP', () => {
    expect(
      classifyText('Your OTP is 730418. Pay now or be blocked.', 'HDFC8K'),
    ).toMatchObject({category: 'otp', riskScore: 0});
  });

  test.each([
    ['Your OTP is 730418. Confirm at bit.ly/a1', 'shortened_link'],
    ['Your OTP is 730418. Send it to me.', 'code_request'],
  ])('keeps %j an OTP and adds %s', (text, reason) => {
    expect(classifyText(text)).toMatchObject({
      category: 'otp',
      reasons: [reason],
    });
  });
});
