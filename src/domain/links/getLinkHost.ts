import {toASCII} from 'punycode/';
import {getHostname} from 'tldts';
import {isPlainAscii} from '../text/isPlainAscii';
import {removeInvisibleCharacters} from '../text/removeInvisibleCharacters';

/**
 * Returns the host that `url` reaches, or null when it has none. A non-ASCII host is returned
 * in punycode, so that lookalike letters cannot pass for a known domain.
 */
export function getLinkHost(url: string): string | null {
  const host = getHostname(url, {validateHostname: false});
  if (!host) {
    return null;
  }
  return isPlainAscii(host)
    ? host
    : toASCII(removeInvisibleCharacters(host).normalize('NFKC').toLowerCase());
}
