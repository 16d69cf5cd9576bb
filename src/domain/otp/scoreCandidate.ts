import type {Side} from './candidateContext';
import type {Candidate} from './findCandidates';
import type {KeywordKind} from './findKeywords';
import type {Token} from './tokenize';

/** What the text contains anywhere, beside or away from the candidate. */
export interface MessageEvidence {
  hasOtpKeyword: boolean;
  hasCodeKeyword: boolean;
  hasAuthentication: boolean;
  hasSecrecy: boolean;
  hasNonOtpContext: boolean;
}

export interface CandidateContext {
  candidate: Candidate;
  before: Side;
  after: Side;
  evidence: MessageEvidence;
}

interface Pattern {
  score: number;
  /** The kind of keyword that introduces the candidate; falsy for no match. */
  match(context: CandidateContext): KeywordKind | false | null | undefined;
}

const YEAR = /^(?:19|20)\d\d$/;
/** A word and a number, as in "SAVE20". */
const COUPON = /^(?:[A-Za-z]{3,}\d+[A-Za-z]?|\d+[A-Za-z]{3,})$/;
const MAX_SHORT_GAP_LENGTH = 8;
/** Patterns below this score accept only digits that are not a year. */
const MIN_EXPLICIT_SCORE = 50;
const UNQUALIFIED_PENALTY = 15;
const NON_DIGIT_PENALTY = 25;
const SIX_DIGIT_BONUS = 4;

/** Whether lower-case letters and digits alternate, which no coupon does. */
function hasRandomShape(code: string): boolean {
  return /\d[a-z]+\d/.test(code);
}

function isLabeled({neighborRoles}: Side): boolean {
  return Boolean(neighborRoles.label || neighborRoles.nonOtpQualifier);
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

function isUnattached(before: Side): boolean {
  return !isLabeled(before) && !before.neighborRoles.preposition;
}

function getMessageKeywordKind(evidence: MessageEvidence) {
  return evidence.hasOtpKeyword
    ? 'otp'
    : evidence.hasCodeKeyword && evidence.hasAuthentication && 'code';
}

/** The ways in which a text introduces its code, by descending score. */
const PATTERNS: Pattern[] = [
  {
    // "Your code is 4821"
    score: 100,
    match: ({before}) =>
      before.keyword?.gap.length === 0 && before.keyword.kind,
  },
  {
    // "4821 is your Acme code"
    score: 90,
    match: ({before, after: {hasCopula, keyword}}) =>
      hasCopula &&
      keyword &&
      keyword.gap.length <= MAX_SHORT_GAP_LENGTH &&
      isOneClause(keyword.gap) &&
      !keyword.gap.some(
        ({kind, roles}) =>
          kind === 'candidate' || (roles.preposition && !isUnattached(before)),
      ) &&
      keyword.kind,
  },
  {
    // "The OTP for card 7742 is 4821"
    score: 80,
    match: ({before}) =>
      before.hasCopula &&
      before.keyword &&
      (!isLabeled(before) || isPurposeClause(before.keyword.gap)) &&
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
      isUnattached(before) &&
      keyword &&
      keyword.gap.length <= (before.isBoundary ? MAX_SHORT_GAP_LENGTH : 1) &&
      !keyword.gap.some(
        ({kind, roles}) => kind === 'candidate' || roles.secrecy,
      ) &&
      keyword.kind,
  },
  {
    // "Enter 4821 to verify your number"
    score: 55,
    match: ({before, after, evidence}) =>
      (before.neighborRoles.inputVerb ||
        (after.neighborRoles.inputVerb && isUnattached(before))) &&
      (evidence.hasOtpKeyword ? 'otp' : evidence.hasAuthentication && 'code'),
  },
  {
    // "OTP to verify your mobile number: 4821"
    score: 45,
    match: ({before}) =>
      before.hasSeparator &&
      before.keyword &&
      isPurposeClause(before.keyword.gap) &&
      before.keyword.kind,
  },
  {
    // "Your code for Acme 4821."
    score: 40,
    match: ({before, after}) =>
      isUnattached(before) &&
      before.keyword &&
      (after.isBoundary || after.hasCopula || before.keyword.gap.length <= 3) &&
      before.keyword.gap.length <= MAX_SHORT_GAP_LENGTH &&
      !before.keyword.gap.some(({roles}) => roles.secrecy || roles.label) &&
      before.keyword.kind,
  },
  {
    // "Acme verification: 4821"
    score: 35,
    match: ({before}) =>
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
      getMessageKeywordKind(evidence),
  },
];

function isAmount({before, after}: CandidateContext): boolean {
  const isAfterOtpKeyword =
    before.keyword?.kind === 'otp' && before.keyword.gap.length === 0;
  return Boolean(
    (before.neighborRoles.currency &&
      !before.hasCopula &&
      !after.hasCopula &&
      !(before.hasSeparator && after.isBoundary && before.keyword)) ||
    ((after.neighborRoles.currency || after.neighborRoles.unit) &&
      !after.hasSeparator &&
      !after.hasCopula &&
      !isAfterOtpKeyword),
  );
}

/** Whether a keyword of `kind` can introduce this candidate in this message. */
function isPlausible(
  kind: KeywordKind,
  {candidate, before, after, evidence}: CandidateContext,
): boolean {
  if (kind === 'otp' || kind === 'nonOtp') {
    return kind === 'otp';
  }
  const hasOtpEvidence = evidence.hasAuthentication || evidence.hasSecrecy;
  if (candidate.shape === 'digits') {
    return hasOtpEvidence || !evidence.hasNonOtpContext;
  }
  return (
    kind === 'code' &&
    candidate.shape === 'alphanumeric' &&
    !evidence.hasNonOtpContext &&
    !COUPON.test(candidate.code) &&
    (hasOtpEvidence ||
      hasRandomShape(candidate.code) ||
      before.hasCopula ||
      before.hasSeparator ||
      after.hasCopula)
  );
}

function getMinPatternScore({code, shape}: Candidate): number {
  if (shape === 'letters') {
    return 100;
  }
  return shape === 'digits' && !YEAR.test(code) ? 0 : MIN_EXPLICIT_SCORE;
}

/** How strongly the text presents the candidate as its code; 0 rejects it. */
export function scoreCandidate(context: CandidateContext): number {
  const {candidate, before} = context;
  const isNonOtpCode = before.keyword?.kind === 'nonOtp';
  if (isNonOtpCode || isAmount(context)) {
    return 0;
  }
  const minPatternScore = getMinPatternScore(candidate);
  for (const {score, match} of PATTERNS) {
    const kind = score >= minPatternScore && match(context);
    if (kind && isPlausible(kind, context)) {
      return (
        score -
        (kind === 'otp' ? 0 : UNQUALIFIED_PENALTY) -
        (candidate.shape === 'digits' ? 0 : NON_DIGIT_PENALTY) +
        (candidate.code.length === 6 ? SIX_DIGIT_BONUS : 0)
      );
    }
  }
  return 0;
}
