import fc from 'fast-check';
import {findMatchRanges} from '../findMatchRanges';
import {getSnippet} from '../getSnippet';
import {getSearchTerms} from '../searchTerms';

function getMatchedTexts(text: string, query: string) {
  return findMatchRanges(text, getSearchTerms(query)).map(({start, end}) =>
    text.slice(start, end),
  );
}

describe('getSearchTerms', () => {
  test.each([
    ['  Café \u3000 NOIR cafe', ['cafe', 'noir']],
    ['50% "off"', ['50%', '"off"']],
    [' \u200b\n', []],
  ])('splits %j', (query, expected) => {
    expect(getSearchTerms(query)).toEqual(expected);
  });
});

describe('findMatchRanges', () => {
  test.each([
    ['Rent is due. RENT!', 'rent', ['Rent', 'RENT']],
    ['Un cafe\u0301 noir', 'CAFÉ', ['cafe\u0301']],
    ['Große Straße 5', 'strasse', ['Straße']],
    ['🎉 ﬁne par\u200bty', 'party fine', ['ﬁne', 'par\u200bty']],
    ['कोड ४८२९ है', '4829', ['४८२९']],
    ['ｶﾞｽ料金のお知らせ', '料金', ['料金']],
    ['birthday', 'birth thday', ['birthday']],
    ['a.b axb', 'a.b', ['a.b']],
    ['Lunch?', 'dinner', []],
  ])('in %j finds %j', (text, query, expected) => {
    expect(getMatchedTexts(text, query)).toEqual(expected);
  });

  test('locates a term after any text', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme'}), prefix => {
        expect(getMatchedTexts(`${prefix} Ñandú!`, 'nandu')).toEqual(['Ñandú']);
      }),
      {seed: 1, numRuns: 1000},
    );
  });
});

describe('getSnippet', () => {
  test('joins lines', () => {
    expect(getSnippet(' Milk\n\nEggs ', [])).toBe('Milk Eggs');
  });

  test('starts at a word shortly before a late match', () => {
    const text = 'We should leave early tomorrow and bring the passports along';
    expect(getSnippet(text, ['passport'])).toBe(
      '…and bring the passports along',
    );
  });

  test('does not split an emoji at either end', () => {
    const emojis = '😀'.repeat(200);
    expect(getSnippet(`${emojis}-keys-${emojis}`, ['keys'])).toMatch(
      /^…😀+-keys-😀+…$/u,
    );
  });
});
