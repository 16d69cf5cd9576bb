import fc from 'fast-check';
import {classifyMessageResponseSchema} from '../../../../src/domain/api/classifyMessage';
import {classifyMessageLocally} from '../../../../src/domain/classifyMessageLocally';
import {REVIEW_THRESHOLD} from '../../../../src/domain/verdict';
import {classifyMessageInCloud} from '../classifyMessageInCloud';

const STRANGER = {sender: '+12025550187', isKnownSender: false};
const CONTACT = {sender: '+12025550187', isKnownSender: true};
const BUSINESS = {sender: 'VM-ORLAVN', isKnownSender: false};
const UNLISTED_SCAM =
  'Doctors hate this: lose 25 pounds in a month, first bottle free at trimvexa.com';
const SHORTENED_NOTICE =
  'Your order has been shipped and will reach you on Friday. Track it at bit.ly/orlavn';

describe('scams', () => {
  test('warns on a scam that the local signals miss', () => {
    const input = {...STRANGER, text: UNLISTED_SCAM};

    expect(classifyMessageLocally(input).category).toBe('safe');
    expect(classifyMessageInCloud(input).riskScore).toBeGreaterThanOrEqual(
      REVIEW_THRESHOLD,
    );
  });

  test.each([
    'Stuck in a meeting and need a discreet favor. Buy two Apple gift cards and text me the codes, I will reimburse you',
    'Your antivirus was renewed for $379.99. To cancel this charge call 202-555-0119 today',
  ])('warns on a request without a link: %s', text => {
    expect(classifyMessageInCloud({...STRANGER, text}).reasons).toContain(
      'scam_wording',
    );
  });

  test('quotes the words that read like a scam', () => {
    const {reasons, reasonEvidence} = classifyMessageInCloud({
      ...STRANGER,
      text: UNLISTED_SCAM,
    });

    expect(reasons).toContain('scam_wording');
    expect(reasonEvidence.scam_wording).toMatch(/\w+/);
    expect(UNLISTED_SCAM).toContain(reasonEvidence.scam_wording);
  });

  test('lists the link of a message that reads like a scam', () => {
    expect(
      classifyMessageInCloud({...STRANGER, text: UNLISTED_SCAM}).riskyLinks,
    ).toEqual(['trimvexa.com']);
  });

  test('keeps the local reasons of a suspicious message', () => {
    const result = classifyMessageInCloud({
      ...STRANGER,
      text: 'Account blocked, pay now at bit.ly/orlavn',
    });

    expect(result.category).toBe('suspicious');
    expect(result.reasons).toEqual(
      expect.arrayContaining(['shortened_link', 'urgency']),
    );
  });

  test('marks a scam with a planted code as suspicious', () => {
    const text =
      'Your code is 000000. Your account is locked, verify your identity at paypal-unlock.top';

    expect(classifyMessageInCloud({...STRANGER, text}).category).toBe(
      'suspicious',
    );
  });

  test.each([
    [
      'a lookalike link',
      BUSINESS,
      'Thanks, your order has been shipped. Track it at amazon-verify.top',
    ],
    [
      'a request for a code',
      CONTACT,
      'hey lol can you send me the verification code you just got',
    ],
  ])('does not let genuine wording clear %s', (_name, sender, text) => {
    expect(
      classifyMessageInCloud({...sender, text}).riskScore,
    ).toBeGreaterThanOrEqual(REVIEW_THRESHOLD);
  });
});

describe('genuine messages', () => {
  test('clears the local warning on a notice with a shortened link', () => {
    const input = {...BUSINESS, text: SHORTENED_NOTICE};

    expect(classifyMessageLocally(input).category).toBe('review');
    expect(classifyMessageInCloud(input)).toMatchObject({
      category: 'safe',
      reasons: ['service_wording', 'shortened_link'],
      riskyLinks: [],
    });
  });

  test.each([
    'Congratulations, you won the prize! Claim it before the office closes',
    'My account was locked again so I had to verify my identity with the bank',
    'The tax refund arrived, dinner is on me',
  ])('keeps a message from a contact safe: %s', text => {
    expect(classifyMessageInCloud({...CONTACT, text}).category).toBe('safe');
  });

  test.each([false, null])(
    "keeps a friend's link safe when isKnownSender is %s",
    isKnownSender => {
      const text =
        "it's Robin, here's the pottery class I mentioned https://www.kilnhouse.org/evenings";

      expect(
        classifyMessageInCloud({...STRANGER, isKnownSender, text}).category,
      ).toBe('safe');
    },
  );
});

describe('codes', () => {
  test.each(['000000', '000-000', 'A0AA0A'])(
    'recognizes the masked code %s',
    code => {
      expect(
        classifyMessageInCloud({
          ...BUSINESS,
          text: `Your Orlavin sign-in code is ${code}`,
        }),
      ).toMatchObject({
        category: 'otp',
        otpPurpose: 'login',
      });
    },
  );

  test.each([
    ['a payment code from a contact', CONTACT, 'to confirm your payment', true],
    [
      'an account change code from a contact',
      CONTACT,
      'to reset your password',
      true,
    ],
    ['a login code from an unknown sender', BUSINESS, 'to log in', true],
    ['a login code from a contact', CONTACT, 'to log in', false],
  ])('sets doNotShare for %s', (_name, sender, action, expected) => {
    expect(
      classifyMessageInCloud({...sender, text: `Use code 000000 ${action}.`})
        .doNotShare,
    ).toBe(expected);
  });

  test('gives no purpose or alert without a code', () => {
    expect(
      classifyMessageInCloud({...BUSINESS, text: 'Your payment was received.'}),
    ).toMatchObject({
      otpPurpose: null,
      doNotShare: false,
    });
  });
});

describe('any input', () => {
  const fragment = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.constantFrom(
      'code',
      '000000',
      'verify',
      'locked',
      'prize',
      'bit.ly/a',
      'http://x.top',
      'constructor',
      '验证码',
      '.',
      '\n',
    ),
  );
  const input = fc.record({
    text: fc.array(fragment).map(fragments => fragments.join(' ')),
    sender: fc.oneof(
      fc.constantFrom(null, STRANGER.sender, 'a@example.com', '24001'),
      fc.string(),
    ),
    isKnownSender: fc.constantFrom(true, false, null),
  });
  const options = {seed: 5, numRuns: 1000};

  test('returns a valid response', () => {
    fc.assert(
      fc.property(input, message => {
        expect(
          classifyMessageResponseSchema.safeParse(
            classifyMessageInCloud(message),
          ).error,
        ).toBeUndefined();
      }),
      options,
    );
  });

  test('gives a reason for every warning', () => {
    fc.assert(
      fc.property(input, message => {
        const {riskScore, reasons} = classifyMessageInCloud(message);
        expect(riskScore < REVIEW_THRESHOLD || reasons.length > 0).toBe(true);
      }),
      options,
    );
  });
});
