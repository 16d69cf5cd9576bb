import fc from 'fast-check';
import {assessMessage} from './riskTestUtils';

describe('link signal', () => {
  test.each([
    ['bit.ly/3kTq', 'shortened_link'],
    ['HTTPS://WWW.TinyURL.com/y7', 'shortened_link'],
    ['https://example.com@cutt.ly/a', 'shortened_link'],
    ['http://203.0.113.9/login', 'ip_link'],
    ['203.0.113.9/login', 'ip_link'],
    ['http://3405803785/', 'ip_link'],
    ['http://0xcb007109/', 'ip_link'],
    ['http://[2001:db8::1]/', 'ip_link'],
  ])('scores %s as %s', (link, reason) => {
    expect(assessMessage(`Photos: ${link}`)).toEqual({
      riskScore: 30,
      reasons: [reason],
      reasonEvidence: {[reason]: link},
      riskyLinks: [link],
    });
  });

  test('adds its points once for several links', () => {
    expect(assessMessage('bit.ly/a t.co/b 203.0.113.9/c')).toMatchObject({
      riskScore: 30,
      reasons: ['shortened_link', 'ip_link'],
      riskyLinks: ['bit.ly/a', 't.co/b', '203.0.113.9/c'],
    });
  });

  test.each([
    'https://example.com/bit.ly',
    'rabbit.ly/a',
    'https://goo.gl/maps/x7KpQ',
    'pat@t.co',
    'example.com/urgent/pay-now',
  ])('ignores %s', text => {
    expect(assessMessage(text).riskScore).toBe(0);
  });
});

describe('urgency signal', () => {
  test.each([
    ['URGENT: call the office', 'URGENT'],
    ['Your SIM was Blocked', 'Blocked'],
    ['Reply within\u00a024  hours', 'within 24 hours'],
    ['Reply within ४८hrs', 'within ४८hrs'],
    ['ﬁnal word: Ür\u200bgent!', 'Ür\u200bgent'],
    ['See usps.com/a, your card has been locked', 'card has been locked'],
  ])('quotes the evidence in %j', (text, urgency) => {
    expect(assessMessage(text)).toMatchObject({
      riskScore: 20,
      reasonEvidence: {urgency},
    });
  });

  test.each([
    'The drain is unblocked',
    'A film about insurgents',
    'I locked the door',
  ])('ignores %j', text => {
    expect(assessMessage(text).riskScore).toBe(0);
  });
});

describe('payment signal', () => {
  test.each([
    ['Pay now to keep your line', 'Pay now'],
    ['You can pay Rs.1,499 by card', 'pay Rs.1,499'],
    ['Could you send me £250?', 'send me £250'],
    ['Settle the outstanding toll', 'Settle the outstanding toll'],
    ['Update your billing details', 'Update your billing details'],
  ])('quotes the evidence in %j', (text, evidence) => {
    expect(assessMessage(text)).toMatchObject({
      riskScore: 20,
      reasonEvidence: {payment_request: evidence},
    });
  });

  test.each([
    'Paid Rs 5000 on 12/03',
    'We received your payment of $40',
    'Pay attention in class',
    'Send me 2 photos',
  ])('ignores %j', text => {
    expect(assessMessage(text).riskScore).toBe(0);
  });
});

describe('lookalike sender signal', () => {
  test.each([
    'HDFC8K',
    'VM-1CICIB-S',
    'AX-K0TAKB',
    'SB1',
    'SBl',
    'H5BC',
    'BarcIays',
    'PayPa1',
    'Сhase',
    'VVellsFargo',
    'My8ank',
    'HDFC-B4NK',
  ])('scores %s', sender => {
    expect(assessMessage('Hello', sender)).toMatchObject({
      riskScore: 25,
      reasonEvidence: {lookalike_sender: sender},
    });
  });

  test.each([
    'VM-HDFCBK-S',
    'JD-ICICIB',
    'Barclays',
    'Lloyds Bank',
    'PayPal',
    'SBI24',
    'SBLIFE',
    'Chase1',
    'AMAZ0N',
    '581',
    '+14155550132',
  ])('ignores %s', sender => {
    expect(assessMessage('Hello', sender).riskScore).toBe(0);
  });
});

describe('code request signal', () => {
  test.each([
    ['Please send me the code', 'send me the code'],
    ['Share the OTP with our officer to stop the debit', 'Share the OTP'],
    ['Reply with the 6-digit code to continue', 'Reply with the 6-digit code'],
    ['Don’t worry, just tell us your PIN', 'tell us your PIN'],
    ['I sent you a code by mistake. Forward it to me', 'Forward it to me'],
    [
      'Never tell strangers. Text me the verification code',
      'Text me the verification code',
    ],
    ['Your courier here, send me the OTP', 'send me the OTP'],
  ])('quotes the evidence in %j', (text, evidence) => {
    expect(assessMessage(text)).toMatchObject({
      riskScore: 40,
      reasonEvidence: {code_request: evidence},
    });
  });

  test.each([
    'Do not share this code',
    'DON’T SHARE YOUR OTP',
    'Never disclose, forward or share your PIN',
    'We will never ask you to send us your code',
    'If anyone asks you to read out the code, hang up',
    'We will send the code shortly',
    'Share the OTP with the delivery agent',
    'Send me the discount code',
    'Found the zip code list? Send it to me',
  ])('ignores %j', text => {
    expect(assessMessage(text).riskScore).toBe(0);
  });
});

test('caps the score at 100', () => {
  const text = 'Urgent: pay now at bit.ly/a and send us the code';
  expect(assessMessage(text, 'H5BC').riskScore).toBe(100);
});

test('quotes evidence exactly after any text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), prefix => {
      expect(
        assessMessage(`${prefix} . Final Notice`).reasonEvidence.urgency,
      ).toBe('Final Notice');
    }),
    {seed: 1, numRuns: 500},
  );
});
