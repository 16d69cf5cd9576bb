import {findLinks} from '../links/findLinks';
import type {TextRange} from '../text/textRange';
import {createCodePattern} from './createCodePattern';
import {findNumberRanges} from './findNumberRanges';
import {foldCharacters} from './foldCharacters';
import {findRanges, replaceRanges} from './textRanges';

/** Six to eight characters, or "X7K-9QP". */
const SHORT_WORD =
  /(?<![A-Za-z\d])(?:[A-Za-z\d]{6,8}|[A-Z\d]{3,4}-[A-Z\d]{3,4})(?![A-Za-z\d])/g;
/** A long token in a path or query, such as the secret of a sign-in link. */
const LINK_TOKEN = /(?<=[/=#])[\w-]{9,}/g;
/** "Rs5000" and "OTP-4821" lose only their number, and "24hours" is no code. */
const LABELLED_NUMBER =
  /^(?:[a-z]+|(?:otp|pin|code)-)\d{4,}$|^\d{1,3}(?:hours|days|mins)$/i;
/** Group 1 is the scheme and user info, group 2 the host and port. */
const LINK_AUTHORITY = /^((?:[a-z]+:\/\/)?(?:[^/?#\\]*@)?)([^/?#\\]*)/i;
/** Neither part of a token nor a separator, so no match includes a host. */
const HOST_PLACEHOLDER = '\0';

/**
 * Masks `otpCode` everywhere in `text`, and every other code-shaped token outside a link's host.
 * A digit becomes 0 and a letter A or a, so the length and every index stay the same.
 */
export function maskCodes(text: string, otpCode: string | null): string {
  const foldedText = foldCharacters(text);
  const hostFreeText = replaceRanges(foldedText, findHostRanges(text), range =>
    HOST_PLACEHOLDER.repeat(range.end - range.start),
  );
  const ranges = [
    ...(otpCode ? findRanges(foldedText, createCodePattern(otpCode)) : []),
    ...findNumberRanges(hostFreeText),
    ...findRanges(hostFreeText, SHORT_WORD, isAlphanumericCode),
    ...findRanges(hostFreeText, LINK_TOKEN, isAlphanumericCode),
  ];
  return replaceRanges(text, ranges, ({start, end}) =>
    foldedText
      .slice(start, end)
      .replace(/\d/g, '0')
      .replace(/[A-Z]/g, 'A')
      .replace(/[a-z]/g, 'a'),
  );
}

function isAlphanumericCode(word: string): boolean {
  return /\d/.test(word) && !LABELLED_NUMBER.test(word);
}

function findHostRanges(text: string): TextRange[] {
  return findLinks(text).map(link => {
    const [, prefix = '', host = ''] = LINK_AUTHORITY.exec(link.text) ?? [];
    const start = link.start + prefix.length;
    return {start, end: start + host.length};
  });
}
