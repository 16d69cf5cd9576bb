import {isPlainAscii} from '../text/isPlainAscii';
import {normalizeDigits} from '../text/normalizeDigits';
import {removeInvisibleCharacters} from '../text/removeInvisibleCharacters';

const SPACE_VARIANTS = /[\u00a0\u2000-\u200a\u202f\u3000]/g;
const HYPHEN_VARIANTS = /[\u2010-\u2012\u2212\uff0d]/g;

/**
 * Returns `text` with ASCII digits, spaces and hyphens and without invisible
 * characters. Unlike `foldText`, it keeps the case, which is part of a code.
 */
export function normalizeMessage(text: string): string {
  if (isPlainAscii(text)) {
    return text;
  }
  return normalizeDigits(removeInvisibleCharacters(text))
    .replace(SPACE_VARIANTS, ' ')
    .replace(HYPHEN_VARIANTS, '-');
}
