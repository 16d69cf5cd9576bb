/** Unlike `\s`, it omits U+FEFF, which is invisible. */
const WHITESPACE = String.raw`[\t-\r \xa0\u2000-\u200a\u2028\u2029\u202f\u205f\u3000]`;
/** Any whitespace but a single space or line feed. */
const IRREGULAR_WHITESPACE = new RegExp(
  String.raw`${WHITESPACE}(?:${WHITESPACE}+|(?<![ \n]))`,
  'g',
);
const LINE_BREAK = /[\n\r\u2028\u2029]/;

/** Trims `text`, and replaces each run of whitespace with one space or one line feed. */
export function normalizeWhitespace(text: string): string {
  return text
    .trim()
    .replace(IRREGULAR_WHITESPACE, run => (LINE_BREAK.test(run) ? '\n' : ' '));
}
