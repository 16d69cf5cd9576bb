import type {Candidate} from './findCandidates';
import type {KeywordKind} from './findKeywords';
import {hasSixDigits, PATTERNS, type CandidateContext} from './patterns';

const YEAR = /^(?:19|20)\d\d$/;
/** A word and a number, as in "SAVE20". */
const COUPON = /^(?:[A-Za-z]{3,}\d+[A-Za-z]?|\d+[A-Za-z]{3,})$/;
/** Lower-case letters between digits, which a coupon does not have. */
const RANDOM_CODE = /\d[a-z]+\d/;

/** The weakest pattern that may introduce each kind of doubtful candidate. */
const MIN_ALPHANUMERIC_SCORE = 55;
const MIN_YEAR_SCORE = 60;
const MIN_LETTERS_SCORE = 100;
const UNQUALIFIED_PENALTY = 15;
const NON_DIGIT_PENALTY = 25;
const SIX_DIGIT_BONUS = 4;
/** The token count from the verb of a text command to its candidate. */
const MAX_COMMAND_LENGTH = 3;

function isAssigned({
  before,
  after,
}: Pick<CandidateContext, 'before' | 'after'>): boolean {
  return before.hasCopula || before.hasSeparator || after.hasCopula;
}

function isQuantity({before, after}: CandidateContext): boolean {
  if (before.neighborRoles.currency && !isAssigned({before, after})) {
    return true;
  }
  const followsOtpKeyword =
    before.keyword?.kind === 'otp' && before.keyword.gap.length === 0;
  return (
    (after.neighborRoles.currency || after.neighborRoles.unit) &&
    !after.hasSeparator &&
    !after.hasCopula &&
    !followsOtpKeyword
  );
}

/** Whether the candidate is part of a text to send: "SMS PIN 4821 to 56161". */
function isInTextCommand({
  tokens,
  tokenIndex,
  before,
}: CandidateContext): boolean {
  const recipientKind = tokens[tokenIndex + 2]?.kind;
  return (
    (recipientKind === 'candidate' || recipientKind === 'number') &&
    !before.hasCopula &&
    !before.hasSeparator &&
    tokens[tokenIndex + 1]?.roles.preposition === true &&
    tokens
      .slice(Math.max(0, tokenIndex - MAX_COMMAND_LENGTH), tokenIndex)
      .some(({roles}) => roles.sendVerb)
  );
}

/** Offers borrow the qualifiers of one-time codes: "secret code SALE50". */
function isCoupon({candidate, evidence}: CandidateContext): boolean {
  return (
    candidate.shape !== 'digits' &&
    evidence.nonOtpSentenceIndex !== null &&
    (COUPON.test(candidate.code) || !evidence.hasAuthentication)
  );
}

/** Whether an unqualified "code" or "password" means a one-time code here. */
function isPlausibleOtp(kind: KeywordKind, context: CandidateContext): boolean {
  const {candidate, tokenIndex, evidence} = context;
  const {nonOtpSentenceIndex} = evidence;
  const hasOtpEvidence = evidence.hasAuthentication || evidence.hasOtpAdvice;
  if (candidate.shape === 'digits') {
    const isInNonOtpContext =
      nonOtpSentenceIndex !== null && nonOtpSentenceIndex <= tokenIndex;
    const isBareYear = YEAR.test(candidate.code) && !isAssigned(context);
    return hasOtpEvidence || !(isInNonOtpContext || isBareYear);
  }
  return (
    kind === 'code' &&
    candidate.shape === 'alphanumeric' &&
    nonOtpSentenceIndex === null &&
    !COUPON.test(candidate.code) &&
    (hasOtpEvidence || isAssigned(context) || RANDOM_CODE.test(candidate.code))
  );
}

function getMinPatternScore({code, shape}: Candidate): number {
  if (shape === 'digits') {
    return YEAR.test(code) ? MIN_YEAR_SCORE : 0;
  }
  return shape === 'letters' ? MIN_LETTERS_SCORE : MIN_ALPHANUMERIC_SCORE;
}

/** How strongly the text presents the candidate as its code; 0 rejects it. */
export function scoreCandidate(context: CandidateContext): number {
  const {candidate, before, evidence} = context;
  if (
    (evidence.hasNonOtpTopic && !evidence.hasOtpAdvice) ||
    isInTextCommand(context) ||
    before.keyword?.kind === 'nonOtp' ||
    isQuantity(context) ||
    isCoupon(context)
  ) {
    return 0;
  }
  const minPatternScore = getMinPatternScore(candidate);
  for (const {score, match} of PATTERNS) {
    const kind = score >= minPatternScore && match(context);
    if (
      kind &&
      kind !== 'nonOtp' &&
      (kind === 'otp' || isPlausibleOtp(kind, context))
    ) {
      return (
        score -
        (kind === 'otp' ? 0 : UNQUALIFIED_PENALTY) -
        (candidate.shape === 'digits' ? 0 : NON_DIGIT_PENALTY) +
        (hasSixDigits(candidate) ? SIX_DIGIT_BONUS : 0)
      );
    }
  }
  return 0;
}
