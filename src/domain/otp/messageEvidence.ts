import type {Keywords} from './findKeywords';
import {NO_ROLES} from './keywordTable';
import {isUnknownWord, type Token} from './token';

/** What the text contains anywhere, beside or away from a candidate. */
export interface MessageEvidence {
  /** The strongest keyword that is not the object of a warning. */
  keywordKind: 'otp' | 'code' | null;
  hasAuthentication: boolean;
  /** Whether the text has a secrecy warning or a validity in minutes. */
  hasOtpAdvice: boolean;
  hasNonOtpTopic: boolean;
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

/** Whether the word is part of the name in "your Free Fall code". */
function isInServiceName(
  tokens: Token[],
  keywords: Keywords,
  index: number,
): boolean {
  return (
    !tokens[index]?.roles.unit &&
    (keywords[index + 1] === 'code'
      ? isUnknownWord(tokens[index - 1])
      : keywords[index + 2] === 'code' &&
        (isUnknownWord(tokens[index + 1]) ||
          tokens[index + 1]?.roles.filler === true))
  );
}

export function collectEvidence(
  tokens: Token[],
  keywords: Keywords,
): MessageEvidence {
  const evidence: MessageEvidence = {
    keywordKind: null,
    hasAuthentication: false,
    hasOtpAdvice: false,
    hasNonOtpTopic: false,
    nonOtpSentenceIndex: null,
  };
  let sentenceIndex = 0;
  for (let index = 0, token = tokens[0]; token; token = tokens[++index]) {
    const {kind, roles} = token;
    if (kind === 'sentenceEnd') {
      sentenceIndex = index + 1;
    }
    if (roles === NO_ROLES) {
      continue;
    }
    const keywordKind = keywords[index];
    if (
      (keywordKind === 'otp' || keywordKind === 'code') &&
      evidence.keywordKind !== 'otp' &&
      !isInWarning(tokens, index)
    ) {
      evidence.keywordKind = keywordKind;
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
    if (roles.nonOtpTopic) {
      evidence.hasNonOtpTopic = true;
    }
    if (roles.nonOtpContext && !isInServiceName(tokens, keywords, index)) {
      evidence.nonOtpSentenceIndex ??= sentenceIndex;
    }
  }
  return evidence;
}
