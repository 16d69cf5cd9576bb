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

/**
 * From a digit to the end of its word, date, amount or phone number. Group 1 is
 * the letters before the digit. A leading `\d` lets the engine skip ahead.
 */
const NUMERIC_RUN = new RegExp(
  [
    // The first digit of a run.
    /\d(?<!\d[A-Za-z]*[-/:.,]?\d)(?<=([A-Za-z]*)\d)/,
    // Skips a short number, time or amount.
    /(?=\d{3}|\d{0,2}(?:[ -]\d|[A-Za-z])|(?<=[A-Za-z]\d))/,
    // A duration after a comma, as in "482913,5分钟", is not a decimal part.
    /[A-Za-z\d]*(?:(?:[-/:]|[.,](?!\d\d? ?(?:分|min)))\d[A-Za-z\d]*)*/,
  ]
    .map(part => part.source)
    .join(''),
  'g',
);
const SPACED_DIGITS = /\d{1,5}(?: \d{1,5}(?![A-Za-z\d]|[-.,/:]\d))+/y;
/** Three hyphenated pairs are a code only when the first is not a day. */
const SPLIT_CODE =
  /^(?:\d{3}[ -]\d{3}|\d{4}[ -]\d{4}|\d\d \d\d \d\d|(?:3[2-9]|[4-9]\d)-\d\d-\d\d|\d(?:[ -]\d){3,7})$/;
const MIN_CODE_LENGTH = 4;
const MIN_PHONE_DIGIT_COUNT = 9;
const LETTER = /[A-Za-z]/;
const DIGIT_CODE = /^\d{4,8}$/;
const ALPHANUMERIC_CODE = /^[A-Za-z\d]{6,8}$/;
const DIGITS_IN_WORD = /^([A-Za-z]*)(\d{4,8})([A-Za-z]*)$/;
const CAPITALIZED_WORD = /^(?:[A-Z][a-z]{2,}|Do|It|If)$/;
const MASKED_NUMBER = /^\d*[Xx]{2,}\d*$/;
/** "WKZRTB" or "X7K-9QP" as the last word of a clause that assigns it. */
const UPPERCASE_CODE =
  /[:：s](?<=[:：]| is) ?([A-Z]{6,8}|(?![\d-]{7})[A-Z\d]{3}-[A-Z\d]{3})(?=[.,，。\n]|$| ?\()/;
const STATUS_WORD = /^[A-Z]*(?:ED|ING|VALID)$/;
const BRAND_PREFIX = /(?<=(?<![A-Za-z\d-])([A-Z]{1,4})-)/y;
/** The symbols around a masked card, USSD code, phone number, path or address. */
const EMBEDDING_START = /(?<=[*+@_/•#]|\.\.|[*•] )/y;
const EMBEDDING_END = /[*#%_+]|[@/]\S/y;
/** The asterisks of "*4821*". */
const EMPHASIS_START = /(?<=(?<![*\d])\*)/y;
const EMPHASIS_END = /\*(?![*\d])/y;
/** "is #4821" gives a value, whereas "order #4821" names an order. */
const ASSIGNED_NUMBER_SIGN = /(?<=(?:is|code|otp|:) ?#)/iy;

function matchAt(stickyPattern: RegExp, text: string, index: number) {
  stickyPattern.lastIndex = index;
  return stickyPattern.exec(text);
}

function getRoles(word: string): Roles {
  return findTerm(word.toLowerCase())?.roles ?? NO_ROLES;
}

/** Whether the adjacent symbols make the range part of a longer expression. */
function isEmbedded(text: string, start: number, end: number): boolean {
  if (
    !matchAt(EMBEDDING_START, text, start) &&
    !matchAt(EMBEDDING_END, text, end)
  ) {
    return false;
  }
  return (
    !matchAt(ASSIGNED_NUMBER_SIGN, text, start) &&
    !(matchAt(EMPHASIS_START, text, start) && matchAt(EMPHASIS_END, text, end))
  );
}

/** The length of a prefix such as "G-" that ends at `start`, else 0. */
function getBrandPrefixLength(text: string, start: number): number {
  const prefix =
    text[start - 1] === '-' && matchAt(BRAND_PREFIX, text, start)?.[1];
  if (!prefix || (prefix.length > 1 && findTerm(prefix.toLowerCase()))) {
    return 0;
  }
  return prefix.length + 1;
}

function createDigitCandidate(
  code: string,
  text: string,
  start: number,
  end: number,
): Candidate {
  return {
    code,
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
  const parts = DIGITS_IN_WORD.exec(word);
  if (parts) {
    const {1: prefix = '', 2: digits = '', 3: suffix = ''} = parts;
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
      return createDigitCandidate(
        digits,
        text,
        digitStart,
        digitStart + digits.length,
      );
    }
  }
  return ALPHANUMERIC_CODE.test(word) && !MASKED_NUMBER.test(word)
    ? {code: word, shape: 'alphanumeric', start, end}
    : null;
}

function parseRun(text: string, start: number, end: number): Candidate | null {
  const run = text.slice(start, end);
  if (DIGIT_CODE.test(run)) {
    return createDigitCandidate(run, text, start, end);
  }
  if (LETTER.test(run)) {
    return parseMixedWord(text, start, end);
  }
  return SPLIT_CODE.test(run)
    ? createDigitCandidate(run.replace(/\D/g, ''), text, start, end)
    : null;
}

/** The end of a spaced code or phone number that begins at `start`, else null. */
function findSpacedNumberEnd(text: string, start: number): number | null {
  const number = matchAt(SPACED_DIGITS, text, start)?.[0];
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

/** The candidates of `text`, which must be normalized, in text order. */
export function findCandidates(text: string): Candidate[] {
  const candidates: Candidate[] = [];
  NUMERIC_RUN.lastIndex = 0;
  for (let run = NUMERIC_RUN.exec(text); run; run = NUMERIC_RUN.exec(text)) {
    const start = run.index - (run[1] ?? '').length;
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
