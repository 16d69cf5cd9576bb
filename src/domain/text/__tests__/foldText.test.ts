import fc from 'fast-check';
import {foldText} from '../foldText';
import {normalizeDigits} from '../normalizeDigits';

describe('normalizeDigits', () => {
  test.each([
    ['Arabic-Indic', '٠١٢٣٤٥٦٧٨٩'],
    ['Persian', '۰۱۲۳۴۵۶۷۸۹'],
    ['Devanagari', '०१२३४५६७८९'],
    ['Thai', '๐๑๒๓๔๕๖๗๘๙'],
    ['full-width', '０１２３４５６７８９'],
    ['mathematical monospace', '𝟶𝟷𝟸𝟹𝟺𝟻𝟼𝟽𝟾𝟿'],
  ])('converts %s digits', (_script, digits) => {
    expect(normalizeDigits(digits)).toBe('0123456789');
  });

  test('converts every decimal digit of Unicode', () => {
    const digits = Array.from({length: 0x20000}, (_, codePoint) =>
      String.fromCodePoint(codePoint),
    ).filter(character => /\p{Nd}/u.test(character));

    expect(digits.map(normalizeDigits).join('')).toMatch(/^(0123456789)+$/);
  });

  test('keeps characters that are not decimal digits', () => {
    expect(normalizeDigits('कोड 42 ½ Ⅳ 四')).toBe('कोड 42 ½ Ⅳ 四');
  });
});

describe('foldText', () => {
  test.each([
    ['Hello\nWORLD', 'hello\nworld'],
    ['Crème BRÛLÉE', 'creme brulee'],
    ['Straße Łódź', 'strasse lodz'],
    ['İSTANBUL ılık', 'istanbul ilik'],
    ['Đường', 'duong'],
    ['ΟΔΌΣ οδός', 'οδοσ οδοσ'],
    ['ＵＲＧＥＮＴ 𝐁𝐚𝐧𝐤', 'urgent bank'],
    ['ur\u200bge\u00adnt\u0000', 'urgent'],
    ['don’t', "don't"],
    ['مَرْحَبًا ٤٢', 'مرحبا 42'],
    ['ｶﾞｽ', 'ガス'],
  ])('folds %j to %j', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  test.each(['किताब', 'தொலைபேசி', 'ไม่ได้', 'がっこう', '인증번호', '验证码'])(
    'keeps %s unchanged',
    text => {
      expect(foldText(text)).toBe(text);
    },
  );

  test('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme'}), text => {
        expect(foldText(foldText(text))).toBe(foldText(text));
      }),
      {seed: 1, numRuns: 1000},
    );
  });
});
