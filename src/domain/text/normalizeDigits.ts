/** U+0660 is the first decimal digit outside ASCII. */
const POSSIBLE_NON_ASCII_DIGIT = /[\u0660-\uffff]/;
const DECIMAL_DIGIT = /\p{Nd}/u;
const DECIMAL_DIGITS = /\p{Nd}/gu;

const asciiDigitCache = new Map<string, string>();

/** Replaces every Unicode decimal digit in `text` with its ASCII digit. */
export function normalizeDigits(text: string): string {
  return POSSIBLE_NON_ASCII_DIGIT.test(text)
    ? text.replace(DECIMAL_DIGITS, toAsciiDigit)
    : text;
}

function toAsciiDigit(digit: string): string {
  const asciiDigit = asciiDigitCache.get(digit) ?? String(getDigitValue(digit));
  asciiDigitCache.set(digit, asciiDigit);
  return asciiDigit;
}

/** Unicode encodes decimal digits in contiguous runs of 0 to 9, and some runs are adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) {
    runStart--;
  }
  return (codePoint - runStart) % 10;
}
