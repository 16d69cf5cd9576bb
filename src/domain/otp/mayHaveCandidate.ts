const DIGIT_FRAGMENT =
  /\d(?:\d{3}|(?:[^\d.,:/]|\s+)\d|[A-Za-z]|(?<=[A-Za-z]\d))/;
const UPPERCASE_FRAGMENT = /[A-Z]{3}(?<=(?:[:：]|is)\s*...)[A-Z-]/;
/**
 * The Unicode blocks of the digits, letter forms and invisible characters that
 * hide a fragment until they are normalized. Plain ranges scan three times as
 * fast as `\p{Nd}`.
 */
const CHARACTER_TO_NORMALIZE =
  /[\xad\u061c\u0660-\u0669\u06f0-\u06f9\u07c0-\u07c9\u0966-\u096f\u09e6-\u1c59\u200b-\u200f\u202a-\u202e\u2060-\u2069\u24b6-\u24e9\ua620-\uabf9\ufeff\uff10-\uff19\uff21-\uff5a\ud800-\ud83b\ud83e]/;

/** A quick test that lets most messages skip normalization. */
export function mayHaveCandidate(text: string): boolean {
  return (
    DIGIT_FRAGMENT.test(text) ||
    UPPERCASE_FRAGMENT.test(text) ||
    CHARACTER_TO_NORMALIZE.test(text)
  );
}
