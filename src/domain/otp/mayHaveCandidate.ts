import {DIRECTION_MARKS} from '../text/directionMarks';
import {NON_ASCII_DIGIT_RANGES} from '../text/normalizeDigits';

const DIGIT_FRAGMENT =
  /\d(?:\d{3}|(?:[^\d.,:/]|\s+)\d|[A-Za-z]|(?<=[A-Za-z]\d))/;
const UPPERCASE_FRAGMENT = /[A-Z]{3}(?<=(?:[:：]|is)\s*...)[A-Z-]/;
/** The digits, invisible characters and letter forms that hide a fragment until they are normalized. */
const CHARACTER_TO_NORMALIZE = new RegExp(
  String.raw`[${NON_ASCII_DIGIT_RANGES}${DIRECTION_MARKS}\xad\u200b-\u200d\u2060-\u2065\ufeff\u24b6-\u24e9\uff21-\uff5a]`,
);

/** A quick test that lets most messages skip normalization. */
export function mayHaveCandidate(text: string): boolean {
  return (
    DIGIT_FRAGMENT.test(text) ||
    UPPERCASE_FRAGMENT.test(text) ||
    CHARACTER_TO_NORMALIZE.test(text)
  );
}
