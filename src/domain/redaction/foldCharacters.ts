import {normalizeDigits} from '../text/normalizeDigits';

const NON_ASCII_CHARACTER = /\P{ASCII}/gu;
const ASCII_ALPHANUMERIC = /^[A-Za-z\d]$/;
const ZERO_WIDTH_SPACE = '\u200b';

/**
 * Replaces each digit of another script, and each full-width or styled letter, with its ASCII
 * form. Unlike `foldText` it keeps every index: a surrogate pair is padded with a zero-width space.
 */
export function foldCharacters(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, character => {
    const folded = normalizeDigits(character).normalize('NFKC');
    return ASCII_ALPHANUMERIC.test(folded)
      ? folded.padEnd(character.length, ZERO_WIDTH_SPACE)
      : character;
  });
}
