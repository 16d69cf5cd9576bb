import fc from 'fast-check';

export const PROPERTY_OPTIONS = {seed: 20_270_110, numRuns: 1_000};

/** The zero of ASCII, Arabic, Persian, Devanagari, Thai, full-width and mathematical digits. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0xe50, 0xff10, 0x1d7ce];

const codeArbitrary = fc.oneof(
  fc.stringMatching(/^[1-9]\d{2,6}[1-9]$/),
  fc.stringMatching(/^[B-Z][B-Z1-9]{5,7}$/),
);

const fillerArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(
        ' ',
        '\n',
        '.',
        '-',
        'Rs ',
        'code',
        '验证码',
        '٤٥',
        '\u200b',
        ' pay.example.com ',
      ),
      fc.stringMatching(/^\d{1,5}$/),
      fc.string({unit: 'grapheme', maxLength: 4}),
    ),
    {maxLength: 8},
  )
  .map(parts => parts.join(''));

const templateArbitrary = fc.constantFrom(
  'Your code is CODE.',
  'CODE.Do not share',
  'G-CODE',
  '验证码CODE，请勿泄露',
  'https://example.com/verify/CODE?c=CODE',
  'https://CODE.example.com',
  '\n@example.com #CODE',
);

/** A text that holds `code` in some script and grouping, between arbitrary content. */
export const codeMessageArbitrary = fc
  .record({
    code: codeArbitrary,
    zero: fc.constantFrom(...ZERO_CODE_POINTS),
    separator: fc.constantFrom('', ' ', '-', '.', '\u00a0', '\u200b', ' - '),
    groupLength: fc.integer({min: 1, max: 4}),
    template: templateArbitrary,
    prefix: fillerArbitrary,
    suffix: fillerArbitrary,
  })
  .map(({code, zero, separator, groupLength, template, prefix, suffix}) => {
    const spelling = code
      .match(new RegExp(`.{1,${groupLength}}`, 'g'))
      .join(separator)
      .replace(/\d/g, digit => String.fromCodePoint(zero + Number(digit)));
    return {
      code,
      text: `${prefix} ${template.replaceAll('CODE', spelling)} ${suffix}`,
    };
  });
