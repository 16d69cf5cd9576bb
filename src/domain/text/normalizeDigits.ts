import {memoize} from '../memoize';

/**
 * Character class ranges that hold every decimal digit outside ASCII, and some letters. They scan
 * three times as fast as `\p{Nd}`.
 */
export const NON_ASCII_DIGIT_RANGES = String.raw`\u0660-\u0669\u06f0-\u06f9\u07c0-\u07c9\u0966-\u096f\u09e6-\u1c59\ua620-\uabf9\ud800-\ud83b\ud83e\uff10-\uff19`;
const POSSIBLE_NON_ASCII_DIGIT = new RegExp(`[${NON_ASCII_DIGIT_RANGES}]`);
const DECIMAL_DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /\p{Nd}(?<![0-9])/gu;

const toAsciiDigit = memoize(digit => String(getDigitValue(digit)));

/** Replaces every Unicode decimal digit in `text` with its ASCII digit. */
export function normalizeDigits(text: string): string {
  return POSSIBLE_NON_ASCII_DIGIT.test(text)
    ? text.replace(NON_ASCII_DIGITS, toAsciiDigit)
    : text;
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
