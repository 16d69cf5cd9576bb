import {isPlainAscii} from '../text/isPlainAscii';
import {normalizeCharacters} from '../text/normalizeCharacters';
import {normalizeWhitespace} from '../text/normalizeWhitespace';
import {removeInvisibleCharacters} from '../text/removeInvisibleCharacters';
import {UNSPACED_SCRIPTS} from './lexicon';

/** The spaces of these scripts are optional, also inside a keyword. */
const OPTIONAL_SPACE = new RegExp(
  ` (?<=[${UNSPACED_SCRIPTS}] )(?=[${UNSPACED_SCRIPTS}])`,
  'g',
);

/**
 * Returns `text` with ASCII digits and hyphens, single spaces and no invisible
 * characters. Unlike `foldText`, it keeps the case, which is part of a code.
 */
export function normalizeMessage(text: string): string {
  if (isPlainAscii(text)) {
    return normalizeWhitespace(text);
  }
  return normalizeWhitespace(
    normalizeCharacters(removeInvisibleCharacters(text)),
  ).replace(OPTIONAL_SPACE, '');
}
