import {NO_ROLES, type Roles} from './keywordTable';
import {findTerm} from './lexicon';

/** A code-shaped part of the text, from `start` up to but excluding `end`. */
export interface Candidate {
  /** The value to copy, without separators or prefix. */
  code: string;
  shape: 'digits' | 'alphanumeric' | 'letters';
  start: number;
  end: number;
}

/** Part of every candidate with a digit, also before the text is normalized. */
const CANDIDATE_FRAGMENT =
  /\p{Nd}(?:\p{Nd}{3}|[^\p{Nd}.,:/]\p{Nd}|[A-Za-z\p{Cf}]|(?<=[A-Za-z]\d))/u;
/**
 * From a digit to the end of its word, date, amount or phone number. A duration
 * after a comma, as in "482913,5分钟", is not a decimal part.
 */
const NUMERIC_RUN =
  /\d[A-Za-z\d]*(?:(?:[-/:]|[.,](?!\d\d? ?(?:分|min)))\d[A-Za-z\d]*)*/g;
const SPACED_DIGITS = /\d{1,5}(?: \d{1,5}(?![A-Za-z\d]|[-.,/:]\d))+/y;
/** Three hyphenated pairs are a code only when the first is not a day. */
const SPLIT_CODE =
  /^(?:\d{3}[ -]\d{3}|\d{4}[ -]\d{4}|\d\d \d\d \d\d|(?:3[2-9]|[4-9]\d)-\d\d-\d\d|\d(?:[ -]\d){3,7})$/;
const MIN_CODE_LENGTH = 4;
const MIN_PHONE_DIGIT_COUNT = 9;
const DIGIT_CODE = /^\d{4,8}$/;
const ALPHANUMERIC_CODE = /^[A-Za-z\d]{6,8}$/;
const DIGITS_IN_WORD = /^([A-Za-z]*)(\d{4,8})([A-Za-z]*)$/;
const CAPITALIZED_WORD = /^(?:[A-Z][a-z]{2,}|Do|It|If)$/;
const MASKED_NUMBER = /^\d*[Xx]{2,}\d*$/;
/** "WKZRTB" or "X7K-9QP" as the last word of a clause that assigns it. */
const UPPERCASE_CODE =
  /[:：s](?<=[:：]| is) ?([A-Z]{6,8}|(?![\d-]{7})[A-Z\d]{3}-[A-Z\d]{3})(?=[.,\n]| ?$| \()/;
const STATUS_WORD = /^[A-Z]*(?:ED|ING|VALID)$/;
const BRAND_PREFIX = /(?:^|[^A-Za-z\d-])([A-Z]{1,4})-$/;
/** The symbols around a masked card, USSD code, phone number, path or address. */
const EMBEDDING_START = /(?:[*+@_/•]|\.\.|[*•] )$/;
const EMBEDDING_END = /^(?:[*#%_+]|[@/]\S)/;
/** The asterisks of "*4821*". */
const EMPHASIS_START = /(?:^|[^*\d])\*$/;
const EMPHASIS_END = /^\*[^*\d]?$/;
/** "is #4821" gives a value, whereas "order #4821" names an order. */
const ASSIGNED_NUMBER_SIGN = /(?:is|code|otp|:) ?#$/i;
const MAX_LOOKBEHIND_LENGTH = 6;

function isAsciiLetter(character: string): boolean {
  return (
    (character >= 'a' && character <= 'z') ||
    (character >= 'A' && character <= 'Z')
  );
}

/** The start of the ASCII letters that end at `end`. */
function findWordStart(text: string, end: number): number {
  let start = end;
  while (isAsciiLetter(text.charAt(start - 1))) {
    start--;
  }
  return start;
}

function getRoles(word: string): Roles {
  return findTerm(word.toLowerCase())?.roles ?? NO_ROLES;
}

/** Whether the adjacent symbols make the range part of a longer expression. */
function isEmbedded(text: string, start: number, end: number): boolean {
  const before = text.slice(Math.max(0, start - MAX_LOOKBEHIND_LENGTH), start);
  const after = text.slice(end, end + 2);
  if (before.endsWith('#')) {
    return !ASSIGNED_NUMBER_SIGN.test(before);
  }
  return (
    (EMBEDDING_START.test(before) || EMBEDDING_END.test(after)) &&
    !(EMPHASIS_START.test(before) && EMPHASIS_END.test(after))
  );
}

/** The length of a prefix such as "G-" that ends at `start`, else 0. */
function getBrandPrefixLength(text: string, start: number): number {
  if (text.charAt(start - 1) !== '-') {
    return 0;
  }
  const before = text.slice(Math.max(0, start - MAX_LOOKBEHIND_LENGTH), start);
  const prefix = BRAND_PREFIX.exec(before)?.[1];
  if (!prefix || (prefix.length > 1 && findTerm(prefix.toLowerCase()))) {
    return 0;
  }
  return prefix.length + 1;
}

function createDigitCandidate(
  text: string,
  start: number,
  end: number,
): Candidate {
  return {
    code: text.slice(start, end).replace(/\D/g, ''),
    shape: 'digits',
    start: start - getBrandPrefixLength(text, start),
    end,
  };
}

/** Parses a word of letters and digits: "HX4R9P", "OTP4821" or "Rs5000". */
function parseMixedWord(
  text: string,
  start: number,
  end: number,
): Candidate | null {
  const word = text.slice(start, end);
  const [, prefix = '', digits, suffix = ''] = DIGITS_IN_WORD.exec(word) ?? [];
  if (digits) {
    const prefixRoles = getRoles(prefix);
    const suffixRoles = getRoles(suffix);
    if (prefixRoles.currency || prefixRoles.label || suffixRoles.currency) {
      return null;
    }
    const isMissingSpace = prefix
      ? prefixRoles.otpNoun || prefixRoles.codeNoun || prefix === 'is'
      : suffix === 'is' || CAPITALIZED_WORD.test(suffix);
    if (isMissingSpace) {
      const digitStart = start + prefix.length;
      return createDigitCandidate(text, digitStart, digitStart + digits.length);
    }
  }
  return ALPHANUMERIC_CODE.test(word) && !MASKED_NUMBER.test(word)
    ? {code: word, shape: 'alphanumeric', start, end}
    : null;
}

function parseRun(text: string, start: number, end: number): Candidate | null {
  const run = text.slice(start, end);
  if (DIGIT_CODE.test(run) || SPLIT_CODE.test(run)) {
    return createDigitCandidate(text, start, end);
  }
  return /[A-Za-z]/.test(run) ? parseMixedWord(text, start, end) : null;
}

/** The end of a spaced code or phone number that begins at `start`, else null. */
function findSpacedNumberEnd(text: string, start: number): number | null {
  SPACED_DIGITS.lastIndex = start;
  const number = SPACED_DIGITS.exec(text)?.[0];
  return number &&
    (SPLIT_CODE.test(number) ||
      number.replaceAll(' ', '').length >= MIN_PHONE_DIGIT_COUNT)
    ? start + number.length
    : null;
}

function findUppercaseCandidate(text: string): Candidate | null {
  const match = UPPERCASE_CODE.exec(text);
  const word = match?.[1];
  if (!word || STATUS_WORD.test(word) || findTerm(word.toLowerCase())) {
    return null;
  }
  const end = match.index + match[0].length;
  return {
    code: word.replace('-', ''),
    shape: /\d/.test(word) ? 'alphanumeric' : 'letters',
    start: end - word.length,
    end,
  };
}

/** A quick test that lets most messages skip normalization. */
export function mayHaveCandidate(text: string): boolean {
  return CANDIDATE_FRAGMENT.test(text) || UPPERCASE_CODE.test(text);
}

/** The candidates of `text`, whose digits must be ASCII, in text order. */
export function findCandidates(text: string): Candidate[] {
  const candidates: Candidate[] = [];
  NUMERIC_RUN.lastIndex = 0;
  for (let run = NUMERIC_RUN.exec(text); run; run = NUMERIC_RUN.exec(text)) {
    const start = findWordStart(text, run.index);
    const end = findSpacedNumberEnd(text, start) ?? NUMERIC_RUN.lastIndex;
    NUMERIC_RUN.lastIndex = end;
    const candidate =
      end - start >= MIN_CODE_LENGTH && parseRun(text, start, end);
    if (candidate && !isEmbedded(text, start, end)) {
      candidates.push(candidate);
    }
  }
  const uppercaseCandidate = findUppercaseCandidate(text);
  if (uppercaseCandidate) {
    candidates.push(uppercaseCandidate);
    candidates.sort((first, second) => first.start - second.start);
  }
  return candidates;
}
