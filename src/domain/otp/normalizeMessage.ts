import {isPlainAscii} from '../text/isPlainAscii';
import {normalizeDigits} from '../text/normalizeDigits';
import {removeInvisibleCharacters} from '../text/removeInvisibleCharacters';
import {UNSPACED_SCRIPTS} from './lexicon';

const SPACE_VARIANTS = /[\u00a0\u2000-\u200a\u202f\u3000]/g;
const HYPHEN_VARIANTS = /[\u2010-\u2012\u2212\uff0d]/g;
/** The spaces of these scripts are optional, also inside a keyword. */
const OPTIONAL_SPACES = new RegExp(
  ` (?<=[${UNSPACED_SCRIPTS}] ) *(?=[${UNSPACED_SCRIPTS}])`,
  'g',
);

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
    .replace(OPTIONAL_SPACES, '')
    .replace(HYPHEN_VARIANTS, '-');
}
