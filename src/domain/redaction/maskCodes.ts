import {findLinks} from '../links/findLinks';
import type {TextRange} from '../text/textRange';
import {createCodePattern} from './createCodePattern';
import {foldCharacters} from './foldCharacters';

/** Four or more digits, whole or in groups: "482913", "482 913", "4-8-2-9". */
const NUMBER =
  /\d(?:[\p{Zs}\p{Pd}\p{Default_Ignorable_Code_Point}]{0,3}\d){3,}/gu;
/** Six to eight characters, or "X7K-9QP". */
const SHORT_WORD =
  /(?<![A-Za-z\d])(?:[A-Za-z\d]{6,8}|[A-Z\d]{3,4}-[A-Z\d]{3,4})(?![A-Za-z\d])/g;
/** A long token in a path or query, such as the secret of a sign-in link. */
const LINK_TOKEN = /(?<=[/=#])[\w-]{9,}/g;
/** "Rs5000" and "OTP4821" lose only their number, and "24hours" is no code. */
const LABELLED_NUMBER = /^[A-Za-z]+\d{4,}$|^\d{1,3}(?:hours|days|mins)$/i;
/** Group 1 is the scheme and user info, group 2 the host and port. */
const LINK_AUTHORITY = /^((?:[a-z]+:\/\/)?(?:[^/?#\\]*@)?)([^/?#\\]*)/i;

/**
 * Masks `otpCode` everywhere in `text`, and every other code-shaped token outside a link's host.
 * A digit becomes 0 and a letter A or a, so the length and every index stay the same.
 */
export function maskCodes(text: string, otpCode: string | null): string {
  const foldedText = foldCharacters(text);
  const hostFreeText = replaceRanges(foldedText, findHostRanges(text), range =>
    '.'.repeat(range.end - range.start),
  );
  const ranges = [
    ...(otpCode ? findRanges(foldedText, createCodePattern(otpCode)) : []),
    ...findRanges(hostFreeText, NUMBER),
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

function findRanges(
  text: string,
  pattern: RegExp,
  isIncluded: (match: string) => boolean = () => true,
): TextRange[] {
  return Array.from(text.matchAll(pattern))
    .filter(([match]) => isIncluded(match))
    .map(match => ({start: match.index, end: match.index + match[0].length}));
}

/** `getReplacement` must keep the length of its range; ranges may overlap. */
function replaceRanges(
  text: string,
  ranges: TextRange[],
  getReplacement: (range: TextRange) => string,
): string {
  return ranges.reduce(
    (result, range) =>
      result.slice(0, range.start) +
      getReplacement(range) +
      result.slice(range.end),
    text,
  );
}
