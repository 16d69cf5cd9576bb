import {isPlainAscii} from './isPlainAscii';
import {normalizeDigits} from './normalizeDigits';
import {removeInvisibleCharacters} from './removeInvisibleCharacters';

/**
 * Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic.
 * The combining marks of Indic scripts, Thai and kana distinguish words, so they stay.
 */
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670]/g;

/** Characters that have no Unicode decomposition but are typed as these replacements. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/**
 * Returns the form of `text` used for comparison: lower case, compatibility forms, ASCII
 * digits, no accents and no invisible characters. Its length may differ from that of `text`.
 */
export function foldText(text: string): string {
  if (isPlainAscii(text)) {
    return text.toLowerCase();
  }
  return normalizeDigits(removeInvisibleCharacters(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(REPLACED_CHARACTERS, match => REPLACEMENTS[match] ?? match)
    .normalize('NFC');
}
