import {assessMessage, PHONE_NUMBER, SHORT_CODE} from './riskTestUtils';

const LINK = 'https://example.com/a';
const PARCEL_TEXT = 'Your parcel is on hold.';

test.each([
  ['Your wallet is under review', 'account_pretext', 'wallet is under review'],
  ['We saw an unusual sign-in', 'activity_pretext', 'unusual sign-in'],
  ['Your renewal has failed', 'billing_pretext', 'renewal has failed'],
  ['The address is incomplete', 'parcel_pretext', 'address is incomplete'],
  ['Records show a speeding fine', 'toll_pretext', 'speeding fine'],
  ['You are owed a rebate', 'tax_pretext', 'owed a rebate'],
  ['Collect your winnings', 'prize_pretext', 'Collect your winnings'],
  ['Earn $450 a day', 'job_pretext', 'Earn $450 a day'],
  ['You have a new voicemail', 'message_pretext', 'have a new voicemail'],
])('quotes the pretext in %j', (text, reason, evidence) => {
  expect(assessMessage(`${text}: ${LINK}`)).toMatchObject({
    riskScore: 30,
    reasonEvidence: {[reason]: evidence},
  });
});

test.each([
  ['Spanish', 'Su paquete está retenido'],
  ['Dutch', 'Uw pakket ligt bij de douane'],
  ['French', 'Votre colis est en attente'],
  ['German', 'Ihr Paket liegt beim Zoll'],
  ['Italian', 'Il tuo pacco è in giacenza'],
  ['Portuguese', 'Sua encomenda foi retida'],
  ['Indonesian', 'Paket Anda tertahan'],
  ['Tagalog', 'Hindi maihatid ang padala'],
  ['Hindi', 'आपने कार जीती है'],
  ['Hinglish', 'Ghar baithe paise kamao'],
  ['Thai', 'พัสดุของท่านตกค้าง'],
  ['Japanese', 'お荷物は不在のため保管中です'],
  ['Chinese', '您的包裹无法派送'],
])('recognizes a pretext in %s', (_language, text) => {
  expect(assessMessage(`${text} ${LINK}`).riskScore).toBe(30);
});

test.each([
  ['no link', PARCEL_TEXT],
  ['an official link', `${PARCEL_TEXT} usps.com/a`],
  [
    'a link named after the sender',
    `Elm Freight: ${PARCEL_TEXT} elmfreight.com/a`,
  ],
  ['an abbreviation of the sender', `Elm Freight: ${PARCEL_TEXT} elmfrt.net/a`],
  ['a personal tone', `I think your parcel is on hold ${LINK}`],
  ['words from two sentences', `Got the parcel. The call is on hold ${LINK}`],
])('ignores a pretext with %s', (_description, text) => {
  expect(assessMessage(text, PHONE_NUMBER).riskScore).toBe(0);
});

test('ignores a pretext from a contact', () => {
  expect(
    assessMessage(`${PARCEL_TEXT} ${LINK}`, PHONE_NUMBER, {isKnownSender: true})
      .riskScore,
  ).toBe(0);
});

test.each([SHORT_CODE, 'VM-ELMFRT-S'])(
  'does not warn on a pretext alone from registered sender %s',
  sender => {
    expect(assessMessage(`${PARCEL_TEXT} ${LINK}`, sender).riskScore).toBe(20);
  },
);

test('does not warn on a pretext with a business short link', () => {
  expect(assessMessage(`${PARCEL_TEXT} trkr.io/a`).riskScore).toBe(20);
});

test('adds its points once for several pretexts', () => {
  expect(
    assessMessage(`${PARCEL_TEXT} Collect your winnings ${LINK}`),
  ).toMatchObject({
    riskScore: 30,
    reasons: ['parcel_pretext', 'prize_pretext'],
  });
});

test('scores words that are both urgent and a pretext once, at the higher value', () => {
  expect(assessMessage(`Your account is suspended ${LINK}`)).toMatchObject({
    riskScore: 30,
    reasons: ['urgency', 'account_pretext'],
  });
});

test('scores a repeated offer from a phone number without a link', () => {
  expect(
    assessMessage('No experience needed. Earn 900 daily!', PHONE_NUMBER),
  ).toMatchObject({riskScore: 30, reasons: ['job_pretext']});
});

describe('on a one-time code', () => {
  test('scores a pretext', () => {
    expect(
      assessMessage(`Code 731904. ${PARCEL_TEXT} ${LINK}`, null, {isOtp: true})
        .riskScore,
    ).toBe(30);
  });

  test.each(['If this was not you, see', 'To verify your account, tap'])(
    'ignores %j',
    text => {
      expect(
        assessMessage(`Code 731904. ${text} ${LINK}`, PHONE_NUMBER, {
          isOtp: true,
        }).riskScore,
      ).toBe(0);
    },
  );
});
