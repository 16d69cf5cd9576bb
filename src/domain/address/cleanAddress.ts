import {isPlainAscii} from '../text/isPlainAscii';
import {normalizeDigits} from '../text/normalizeDigits';
import {removeInvisibleCharacters} from '../text/removeInvisibleCharacters';

/** Returns `address` trimmed, with ASCII digits and no invisible or compatibility characters. */
export function cleanAddress(address: string): string {
  if (isPlainAscii(address)) {
    return address.trim();
  }
  return normalizeDigits(removeInvisibleCharacters(address))
    .normalize('NFKC')
    .trim();
}
