import {describeSide} from './candidateContext';
import {findCandidates, type Candidate} from './findCandidates';
import {findKeywords, type Keywords} from './findKeywords';
import {normalizeMessage} from './normalizeMessage';
import {scoreCandidate, type MessageEvidence} from './scoreCandidate';
import {
  appendTokens,
  createToken,
  resolveAmbiguousCopulas,
  type Token,
} from './tokenize';

/** The last line of a WebOTP message: "@example.com #482913". */
const ORIGIN_BOUND_CODE =
  /(?:^|\s)@[\w-]+\.[\w.-]+ #([A-Za-z\d]{4,8})(?:\s+[@%]\S+)?\s*$/;
/** The part of a link that can hold a number or a keyword. */
const LINK_TAIL = /(?::\/\/|\.[a-z]{2,12}\/)[!-~]*/g;

function collectEvidence(tokens: Token[], keywords: Keywords): MessageEvidence {
  const keywordKinds = new Set(keywords.values());
  return {
    hasOtpKeyword: keywordKinds.has('otp'),
    hasCodeKeyword: keywordKinds.has('code'),
    hasAuthentication: tokens.some(({roles}) => roles.authentication),
    hasSecrecy: tokens.some(({roles}) => roles.secrecy),
    hasNonOtpContext: tokens.some(({roles}) => roles.nonOtpContext),
  };
}

function selectCode(text: string, candidates: Candidate[]): string | null {
  const tokens: Token[] = [];
  const candidatesByTokenIndex = new Map<number, Candidate>();
  let offset = 0;
  for (const candidate of candidates) {
    appendTokens(tokens, text.slice(offset, candidate.start));
    candidatesByTokenIndex.set(tokens.length, candidate);
    tokens.push(createToken('candidate', candidate.code));
    offset = candidate.end;
  }
  appendTokens(tokens, text.slice(offset));

  const keywords = findKeywords(tokens);
  if (keywords.size === 0 && !tokens.some(({roles}) => roles.authentication)) {
    return null;
  }
  resolveAmbiguousCopulas(tokens);
  const evidence = collectEvidence(tokens, keywords);

  let bestCode: string | null = null;
  let bestScore = 0;
  candidatesByTokenIndex.forEach((candidate, index) => {
    const score = scoreCandidate({
      candidate,
      before: describeSide(tokens, keywords, index, -1),
      after: describeSide(tokens, keywords, index, 1),
      evidence,
    });
    if (score > bestScore) {
      bestCode = candidate.code;
      bestScore = score;
    }
  });
  return bestCode;
}

/**
 * Returns the one-time code in `text` as it should be copied, with ASCII digits
 * and no separators or prefix, or null when no keyword introduces one.
 */
export function extractOtpCode(text: string): string | null {
  const normalizedText = normalizeMessage(text);
  const originBoundCode =
    normalizedText.includes(' #') &&
    ORIGIN_BOUND_CODE.exec(normalizedText)?.[1];
  if (originBoundCode) {
    return originBoundCode;
  }
  const linkFreeText = normalizedText.includes('/')
    ? normalizedText.replace(LINK_TAIL, ' ')
    : normalizedText;
  const candidates = findCandidates(linkFreeText);
  return candidates.length > 0 ? selectCode(linkFreeText, candidates) : null;
}
