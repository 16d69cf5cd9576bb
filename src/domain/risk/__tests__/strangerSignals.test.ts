import {assessMessage, PHONE_NUMBER, SHORT_CODE} from './riskTestUtils';

describe('stranger link signal', () => {
  const text = 'A note about your account: example.com/a';

  test.each([false, null])(
    'scores a phone number when isKnownSender is %s',
    isKnownSender => {
      expect(assessMessage(text, PHONE_NUMBER, {isKnownSender})).toMatchObject({
        riskScore: 30,
        reasonEvidence: {unknown_sender_link: PHONE_NUMBER},
        riskyLinks: ['example.com/a'],
      });
    },
  );

  test('scores an e-mail address without other evidence', () => {
    expect(assessMessage('See example.com/a', 'kq7@example.net')).toMatchObject(
      {riskScore: 30, reasonEvidence: {email_sender_link: 'kq7@example.net'}},
    );
  });

  test.each([null, SHORT_CODE, 'ELMBANK'])('ignores sender %s', sender => {
    expect(assessMessage(text, sender).riskScore).toBe(0);
  });

  test('ignores a contact', () => {
    expect(
      assessMessage(text, PHONE_NUMBER, {isKnownSender: true}).riskScore,
    ).toBe(0);
  });

  test.each([
    'Dinner here? example.com/menu',
    'Watch this youtu.be/x7KpQ',
    'Your account shows an appointment on Monday: example.com/a',
  ])('ignores the everyday link in %j', everydayText => {
    expect(assessMessage(everydayText, PHONE_NUMBER).riskScore).toBe(0);
  });
});

describe('new number signal', () => {
  test.each([
    ['Hi Dad, save my new number', 'my new number'],
    ['Smashed my phone. Can you send me £300?', 'Smashed my phone'],
    ['Hallo Papa, das ist meine neue Nummer', 'meine neue Nummer'],
  ])('quotes the evidence in %j', (text, evidence) => {
    expect(
      assessMessage(text, PHONE_NUMBER).reasonEvidence.new_number_pretext,
    ).toBe(evidence);
  });

  test.each([
    'Jo from choir here, this is my new number',
    'Hi Dad, home by six',
  ])('ignores %j', text => {
    expect(assessMessage(text, PHONE_NUMBER).riskScore).toBe(0);
  });

  test('ignores a contact', () => {
    expect(
      assessMessage('Hi Dad, save my new number', PHONE_NUMBER, {
        isKnownSender: true,
      }).riskScore,
    ).toBe(0);
  });
});

describe('callback signal', () => {
  test.each([
    ['An arrest warrant was filed. Call 202-555-0147', '202-555-0147'],
    [
      'If you did not authorize this order, call (888) 555-0147',
      '(888) 555-0147',
    ],
    ['You are our lucky winner. Contact desk@example.com', 'desk@example.com'],
  ])('quotes the address in %j', (text, address) => {
    expect(
      assessMessage(text, PHONE_NUMBER).reasonEvidence.callback_request,
    ).toBe(address);
  });

  test.each([
    'Call the front desk on 202-555-0147',
    'I may face a lawsuit, call me on 202-555-0147',
    'If you did not authorize this order, call 1-800-555-0147',
  ])('ignores %j', text => {
    expect(assessMessage(text, PHONE_NUMBER).riskScore).toBe(0);
  });

  test.each([
    ['Coinbase', 30],
    ['Elm Yoga', 0],
  ])('scores a %s code with a number to call as %i', (name, riskScore) => {
    const text = `${name} code 731904. If this was not you, call 202-555-0147`;
    expect(assessMessage(text, PHONE_NUMBER, {isOtp: true}).riskScore).toBe(
      riskScore,
    );
  });

  test('ignores a fraud alert from a short code', () => {
    expect(
      assessMessage('If this was not you, call 202-555-0147', SHORT_CODE)
        .riskScore,
    ).toBe(0);
  });
});
