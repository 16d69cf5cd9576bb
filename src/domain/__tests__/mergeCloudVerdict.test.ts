import {classifyMessageLocally} from '../classifyMessageLocally';
import {mergeCloudVerdict} from '../mergeCloudVerdict';

const CODE_TEXT = 'Your verification code is 482913. It expires in 5 minutes.';
const PLAIN_TEXT = 'See you at six';

function mergeResponse(text, fields) {
  const local = classifyMessageLocally({
    text,
    sender: null,
    isKnownSender: false,
  });
  const response = {
    category: 'safe',
    riskScore: 0,
    reasons: [],
    reasonEvidence: {},
    riskyLinks: [],
    otpPurpose: null,
    doNotShare: false,
    ...fields,
  };
  return mergeCloudVerdict(local, response, text);
}

test.each([
  [CODE_TEXT, 'safe', 'otp'],
  [CODE_TEXT, 'review', 'otp'],
  [CODE_TEXT, 'suspicious', 'suspicious'],
  [PLAIN_TEXT, 'review', 'review'],
  [PLAIN_TEXT, 'otp', 'safe'],
])(
  'merges %j and a cloud category of %s into %s',
  (text, category, expectedCategory) => {
    expect(mergeResponse(text, {category}).category).toBe(expectedCategory);
  },
);

test('keeps the code and its expiry', () => {
  expect(mergeResponse(CODE_TEXT, {category: 'suspicious'})).toMatchObject({
    otpCode: '482913',
    otpExpirySeconds: 300,
  });
});

test('takes the purpose and the alert for a message with a code', () => {
  const guidance = {otpPurpose: 'payment', doNotShare: true};

  expect(mergeResponse(CODE_TEXT, guidance)).toMatchObject(guidance);
});

test('drops the purpose and the alert for a message without a code', () => {
  expect(
    mergeResponse(PLAIN_TEXT, {otpPurpose: 'payment', doNotShare: true}),
  ).toMatchObject({otpPurpose: null, doNotShare: false});
});

test('drops a reason from a later release', () => {
  const {reasons, reasonEvidence} = mergeResponse(PLAIN_TEXT, {
    reasons: ['future_reason', 'urgency'],
    reasonEvidence: {future_reason: 'See', urgency: 'at six'},
  });

  expect({reasons, reasonEvidence}).toEqual({
    reasons: ['urgency'],
    reasonEvidence: {urgency: 'at six'},
  });
});

test('restores masked evidence', () => {
  const verdict = mergeResponse('Pay 4500 today', {
    reasons: ['payment_request'],
    reasonEvidence: {payment_request: 'Pay 0000'},
  });

  expect(verdict.reasonEvidence).toEqual({payment_request: 'Pay 4500'});
});

test('restores two links that share one masked form', () => {
  const verdict = mergeResponse('Open bit.ly/7731 or bit.ly/8842', {
    riskyLinks: ['bit.ly/0000'],
  });

  expect(verdict.riskyLinks).toEqual(['bit.ly/7731', 'bit.ly/8842']);
});
