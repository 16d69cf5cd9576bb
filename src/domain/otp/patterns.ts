import type {Side} from './describeSide';
import type {Candidate} from './findCandidates';
import type {KeywordKind} from './findKeywords';
import type {MessageEvidence} from './messageEvidence';
import {isUnknownWord, type Token} from './token';

export interface CandidateContext {
  candidate: Candidate;
  tokens: Token[];
  tokenIndex: number;
  before: Side;
  after: Side;
  evidence: MessageEvidence;
}

interface Pattern {
  score: number;
  /** The kind of keyword that introduces the candidate; falsy for no match. */
  match: (context: CandidateContext) => KeywordKind | false | null | undefined;
}

/** Token counts between a keyword and its candidate. */
const MAX_SHORT_GAP_LENGTH = 8;
const MAX_NAME_LENGTH = 3;
/** Without a code noun, "1499" and "250000" are more often amounts than codes. */
const ROUND_AMOUNT = /^\d\d(?:00|49|50|99)$|000$/;

function isLabeled({neighborRoles}: Side): boolean {
  return (
    neighborRoles.label ||
    neighborRoles.nonOtpQualifier ||
    neighborRoles.currency
  );
}

/** Whether neither a label nor a preposition gives the candidate a meaning. */
function isUnattached(before: Side): boolean {
  return !isLabeled(before) && !before.neighborRoles.preposition;
}

export function hasSixDigits({shape, code}: Candidate): boolean {
  return shape === 'digits' && code.length === 6;
}

function isOneClause(gap: Token[]): boolean {
  return gap.every(({kind}) => kind !== 'comma' && kind !== 'lineBreak');
}

/**
 * Whether a label ends a purpose clause ("OTP to verify your number: 4821")
 * rather than naming the value ("OTP sent, ref number: 4821").
 */
function isPurposeClause(gap: Token[]): boolean {
  return (
    gap.length > 1 &&
    isOneClause(gap) &&
    gap.some(({roles}) => roles.preposition || roles.authentication) &&
    !gap.some(
      ({kind, roles}) => kind === 'colon' || roles.copula || roles.secrecy,
    )
  );
}

/** Whether the words between "4821 is" and a keyword only describe the keyword. */
function isNounPhrase(gap: Token[], before: Side): boolean {
  const hasOtherSubject =
    !isUnattached(before) || gap.some(({roles}) => roles.label);
  return (
    gap.length <= MAX_SHORT_GAP_LENGTH &&
    isOneClause(gap) &&
    !gap.some(
      ({kind, roles}) =>
        kind === 'candidate' || (roles.preposition && hasOtherSubject),
    )
  );
}

/** The ways in which a text introduces its code, by descending score. */
export const PATTERNS: readonly Pattern[] = [
  {
    // "Your code is 4821"
    score: 100,
    match: ({before: {keyword}}) => keyword?.gap.length === 0 && keyword.kind,
  },
  {
    // "4821 is your Acme code"
    score: 90,
    match: ({before, after: {hasCopula, keyword}}) =>
      hasCopula && keyword && isNounPhrase(keyword.gap, before) && keyword.kind,
  },
  {
    // "The OTP for card 7742 is 4821"
    score: 80,
    match: ({before}) =>
      before.hasCopula &&
      before.keyword &&
      (!isLabeled(before) ||
        before.neighborRoles.currency ||
        isPurposeClause(before.keyword.gap)) &&
      before.keyword.kind,
  },
  {
    // "Code to sign in to Acme: 4821"
    score: 70,
    match: ({before}) =>
      (before.hasSeparator || before.hasBracket) &&
      !isLabeled(before) &&
      before.keyword?.kind,
  },
  {
    // "4821 - your login code"
    score: 60,
    match: ({before, after: {keyword}}) =>
      before.isBoundary &&
      isUnattached(before) &&
      keyword &&
      isNounPhrase(keyword.gap, before) &&
      !keyword.gap.some(({roles}) => roles.secrecy) &&
      keyword.kind,
  },
  {
    // "Enter 4821 to verify your number"
    score: 55,
    match: ({candidate, before, after, evidence}) =>
      (before.neighborRoles.inputVerb ||
        (after.neighborRoles.inputVerb && isUnattached(before))) &&
      (evidence.keywordKind ??
        ((evidence.hasAuthentication ||
          (evidence.hasOtpAdvice && hasSixDigits(candidate))) &&
          'code')),
  },
  {
    // "OTP to verify your mobile number: 4821"
    score: 45,
    match: ({before: {hasSeparator, keyword}}) =>
      hasSeparator && keyword && isPurposeClause(keyword.gap) && keyword.kind,
  },
  {
    // "Login code Acme ID: 4821"
    score: 44,
    match: ({before: {hasSeparator, keyword}}) =>
      hasSeparator &&
      keyword?.kind === 'otp' &&
      keyword.gap.length === 2 &&
      isUnknownWord(keyword.gap[1]) &&
      'otp',
  },
  {
    // "Kuryeye 4821 teslimat kodunu söyleyin"
    score: 42,
    match: ({before, after: {keyword, isBoundary}}) =>
      isUnattached(before) &&
      !isBoundary &&
      keyword &&
      keyword.gap.length <= 1 &&
      keyword.kind,
  },
  {
    // "Your code for Acme 4821."
    score: 40,
    match: ({before, after}) =>
      isUnattached(before) &&
      before.keyword &&
      before.keyword.gap.length <=
        (after.isBoundary || after.hasCopula
          ? MAX_SHORT_GAP_LENGTH
          : MAX_NAME_LENGTH) &&
      !before.keyword.gap.some(({roles}) => roles.secrecy || roles.label) &&
      before.keyword.kind,
  },
  {
    // "Acme verification: 482913"
    score: 35,
    match: ({candidate, before}) =>
      !ROUND_AMOUNT.test(candidate.code) &&
      before.neighborRoles.authentication &&
      (before.hasSeparator || before.hasCopula) &&
      'code',
  },
  {
    // "Use this code to log in. 4821"
    score: 30,
    match: ({before, after, evidence}) =>
      (before.isBoundary || before.hasCopula || before.hasSeparator) &&
      after.isBoundary &&
      isUnattached(before) &&
      (evidence.keywordKind === 'otp' || evidence.hasAuthentication) &&
      evidence.keywordKind,
  },
  {
    // "482913 to verify your account"
    score: 20,
    match: ({candidate, before, after, evidence}) =>
      hasSixDigits(candidate) &&
      isUnattached(before) &&
      (evidence.keywordKind ??
        (evidence.hasAuthentication &&
          before.isBoundary &&
          after.neighborRoles.preposition &&
          'code')),
  },
  {
    // "Verify your account with 4821"
    score: 18,
    match: ({candidate, before, after, evidence}) =>
      evidence.hasAuthentication &&
      evidence.nonOtpSentenceIndex === null &&
      before.neighborRoles.instrumental &&
      (after.isBoundary || hasSixDigits(candidate)) &&
      !ROUND_AMOUNT.test(candidate.code) &&
      'code',
  },
  {
    // "Type 482913 in the app"
    score: 16,
    match: ({candidate, before, after}) =>
      hasSixDigits(candidate) &&
      before.neighborRoles.inputVerb &&
      after.neighborRoles.preposition &&
      !ROUND_AMOUNT.test(candidate.code) &&
      'code',
  },
  {
    // "Do not tell anyone: 482913"
    score: 16,
    match: ({candidate, before, after}) =>
      hasSixDigits(candidate) &&
      before.hasSeparator &&
      before.neighborRoles.secrecy &&
      !isLabeled(after) &&
      !ROUND_AMOUNT.test(candidate.code) &&
      'code',
  },
];
