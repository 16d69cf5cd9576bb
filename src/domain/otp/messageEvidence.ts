import type {Keywords} from './findKeywords';
import type {Token} from './tokenize';

/** What the text contains anywhere, beside or away from a candidate. */
export interface MessageEvidence {
  /** The strongest keyword that is not the object of a warning. */
  keywordKind: 'otp' | 'code' | null;
  hasAuthentication: boolean;
  /** Whether the text has a secrecy warning or a validity in minutes. */
  hasOtpAdvice: boolean;
  /** The token index of the first sentence with a `nonOtpContext` keyword. */
  nonOtpSentenceIndex: number | null;
}

const MAX_WARNING_DISTANCE = 5;

/**
 * Whether the keyword is in a general warning ("never share your OTP"), which
 * unlike "never share this OTP" also ends messages that have no code.
 */
function isInWarning(tokens: Token[], keywordIndex: number): boolean {
  const start = Math.max(0, keywordIndex - MAX_WARNING_DISTANCE);
  const precedingTokens = tokens.slice(start, keywordIndex);
  return (
    precedingTokens.some(({roles}) => roles.secrecy) &&
    !precedingTokens.some(({roles}) => roles.demonstrative)
  );
}

function findStrongestKeywordKind(
  tokens: Token[],
  keywords: Keywords,
): MessageEvidence['keywordKind'] {
  const kinds = [...keywords]
    .filter(([index]) => !isInWarning(tokens, index))
    .map(([, kind]) => kind);
  return (['otp', 'code'] as const).find(kind => kinds.includes(kind)) ?? null;
}

export function collectEvidence(
  tokens: Token[],
  keywords: Keywords,
): MessageEvidence {
  const evidence: MessageEvidence = {
    keywordKind: findStrongestKeywordKind(tokens, keywords),
    hasAuthentication: false,
    hasOtpAdvice: false,
    nonOtpSentenceIndex: null,
  };
  let sentenceIndex = 0;
  tokens.forEach(({kind, roles}, index) => {
    if (kind === 'sentenceEnd') {
      sentenceIndex = index + 1;
    }
    if (roles.authentication) {
      evidence.hasAuthentication = true;
    }
    if (
      roles.secrecy ||
      (roles.minute && tokens[index - 1]?.kind === 'number')
    ) {
      evidence.hasOtpAdvice = true;
    }
    if (roles.nonOtpContext) {
      evidence.nonOtpSentenceIndex ??= sentenceIndex;
    }
  });
  return evidence;
}
