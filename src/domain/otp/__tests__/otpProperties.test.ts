import fc from 'fast-check';
import {normalizeDigits} from '../../text/normalizeDigits';
import {extractOtpCode} from '../extractOtpCode';
import {parseOtpExpirySeconds} from '../parseOtpExpiry';

const PARAMETERS = {seed: 20_270_110, numRuns: 2000};
const WORDS =
  'code OTP is your card Rs valid min 验证码 код رمز G- https://a.example/';
const SEPARATORS = [' ', ' ', ': ', '-', '.', ',', '\n', '#', '*', '\u200e'];

const digitCode = fc.stringMatching(/^[0-9]{4,8}$/);
const message = fc
  .array(
    fc.oneof(
      {arbitrary: fc.constantFrom(...WORDS.split(' ')), weight: 3},
      {arbitrary: fc.constantFrom(...SEPARATORS), weight: 4},
      digitCode,
      fc.stringMatching(/^[A-Za-z0-9]{1,8}$/),
      fc.stringMatching(/^[٠-٩]{3,6}$/),
      fc.string({unit: 'binary', maxLength: 3}),
    ),
    {maxLength: 30, size: 'max'},
  )
  .map(parts => parts.join(''));

it('never throws on arbitrary text', () => {
  fc.assert(
    fc.property(fc.oneof(message, fc.string({unit: 'binary'})), text => {
      expect(() => extractOtpCode(text)).not.toThrow();
      expect(() => parseOtpExpirySeconds(text)).not.toThrow();
    }),
    PARAMETERS,
  );
});

it('returns only a code that is in the text, digits and separators normalized', () => {
  fc.assert(
    fc.property(message, text => {
      const code = extractOtpCode(text);
      fc.pre(code !== null);

      expect(normalizeDigits(text).replace(/[^A-Za-z\d]/g, '')).toContain(code);
      expect(code).toMatch(/^(?:\d{4,8}|[A-Za-z\d]{6,8})$/);
    }),
    {...PARAMETERS, numRuns: 500},
  );
});

it('returns any 4 to 8 digits that are stated as the code', () => {
  fc.assert(
    fc.property(digitCode, code => {
      expect(extractOtpCode(`Your verification code is ${code}.`)).toBe(code);
    }),
    PARAMETERS,
  );
});
