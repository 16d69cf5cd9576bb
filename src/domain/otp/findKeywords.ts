import type {Token} from './token';

/**
 * What a noun phrase names: a one-time code ("login code"), possibly one
 * ("code", "password"), or another kind of code ("promo code").
 */
export type KeywordKind = 'otp' | 'code' | 'password' | 'nonOtp';

/** The keyword kind of each token that is part of a keyword, by token index. */
export type Keywords = (KeywordKind | undefined)[];

const MAX_FILLER_COUNT = 2;

function getQualifierKind(token: Token | undefined): KeywordKind | undefined {
  if (token?.roles.nonOtpQualifier) {
    return 'nonOtp';
  }
  return token?.roles.otpNoun ||
    token?.roles.otpQualifier ||
    token?.roles.authentication
    ? 'otp'
    : undefined;
}

/** The index of the word that follows a noun, as in "code de sécurité". */
function findNextWordIndex(tokens: Token[], nounIndex: number): number {
  let index = nounIndex + 1;
  while (index <= nounIndex + MAX_FILLER_COUNT && tokens[index]?.roles.filler) {
    index++;
  }
  return index;
}

/** Finds each code noun and classifies it by the qualifiers on either side. */
export function findKeywords(tokens: Token[]): Keywords {
  const keywords: Keywords = [];
  for (let index = 0, token = tokens[0]; token; token = tokens[++index]) {
    const {roles} = token;
    if (!roles.otpNoun && !roles.codeNoun && !roles.passwordNoun) {
      continue;
    }
    const nextWordIndex = findNextWordIndex(tokens, index);
    const leadingKind = getQualifierKind(tokens[index - 1]);
    const trailingKind = getQualifierKind(tokens[nextWordIndex]);
    const unqualifiedKind = roles.codeNoun ? 'code' : 'password';
    const kind = roles.otpNoun
      ? 'otp'
      : (leadingKind ?? trailingKind ?? unqualifiedKind);
    const lastIndex = trailingKind === kind ? nextWordIndex : index;
    for (let memberIndex = index; memberIndex <= lastIndex; memberIndex++) {
      keywords[memberIndex] = kind;
    }
  }
  return keywords;
}
