import fc from 'fast-check';
import {assessMessage, PHONE_NUMBER, SHORT_CODE} from './riskTestUtils';

const FRAGMENTS = [
  'your account',
  'is locked',
  'parcel',
  'on hold',
  'pay now',
  'USPS',
  ':',
  'call',
  '202-555-0147',
  'send me the code',
  'B0NUS',
  'http://',
  'example',
  '.com',
  '.top',
  'bit.ly',
  '(dot)',
  'xn--',
  '/a.apk',
  '@',
  '.',
  ' ',
  '\u200b',
  '．',
  'ｅ',
  'İ',
  '😀',
  '包裹无法',
];

const texts = fc
  .array(
    fc.oneof(
      {arbitrary: fc.constantFrom(...FRAGMENTS), weight: 8},
      {arbitrary: fc.string({unit: 'binary', maxLength: 4}), weight: 1},
    ),
    {maxLength: 20, size: 'max'},
  )
  .chain(parts => fc.constantFrom(parts.join(''), parts.join(' ')));
const senders = fc.oneof(
  fc.constantFrom(null, PHONE_NUMBER, SHORT_CODE, 'H5BC', 'kq7@example.net'),
  fc.string(),
);
const assessments = fc
  .tuple(
    texts,
    senders,
    fc.record({
      isKnownSender: fc.constantFrom(true, false, null),
      isOtp: fc.boolean(),
    }),
  )
  .map(([text, sender, options]) => ({
    text,
    sender,
    ...assessMessage(text, sender, options),
  }));
const PARAMETERS = {seed: 1, numRuns: 2000};

test('returns an integer score from 0 to 100', () => {
  fc.assert(
    fc.property(
      assessments,
      ({riskScore}) =>
        Number.isInteger(riskScore) && riskScore >= 0 && riskScore <= 100,
    ),
    PARAMETERS,
  );
});

test('gives reasons exactly when it gives points', () => {
  fc.assert(
    fc.property(assessments, ({riskScore, reasons}) => {
      expect(reasons.length > 0).toBe(riskScore > 0);
    }),
    PARAMETERS,
  );
});

test('gives evidence for every reason', () => {
  fc.assert(
    fc.property(assessments, ({reasons, reasonEvidence}) =>
      reasons.every(reason => Boolean(reasonEvidence[reason])),
    ),
    PARAMETERS,
  );
});

test('lists only links that the text contains', () => {
  fc.assert(
    fc.property(assessments, ({text, riskyLinks}) =>
      riskyLinks.every(link => text.includes(link)),
    ),
    PARAMETERS,
  );
});
