import {DIRECTION_MARKS} from './directionMarks';
import {normalizeDigits} from './normalizeDigits';

/**
 * Full-width, circled and mathematical forms of ASCII characters. The full-width comma and colon
 * are omitted: they separate two numbers, which "," and ":" would join.
 */
const ASCII_VARIANTS =
  /[\uff01-\uff0b\uff0d-\uff19\uff1b-\uff5e\u24b6-\u24e9]|\ud835[\udc00-\udea3]/g;
const HYPHEN_VARIANTS = /[\u2010-\u2012\u2212]/g;
const DIRECTION_MARK = new RegExp(`[${DIRECTION_MARKS}]`, 'g');
/** U+061C is the first character that `normalizeCharacters` changes. */
const POSSIBLE_VARIANT = /[\u061c-\uffff]/;

/**
 * Returns `text` with ASCII digits, hyphens and letter forms, and without direction marks.
 * Unlike `foldText`, it keeps case and accents.
 */
export function normalizeCharacters(text: string): string {
  if (!POSSIBLE_VARIANT.test(text)) {
    return text;
  }
  return normalizeDigits(text)
    .replace(ASCII_VARIANTS, variant => variant.normalize('NFKC'))
    .replace(HYPHEN_VARIANTS, '-')
    .replace(DIRECTION_MARK, '');
}
