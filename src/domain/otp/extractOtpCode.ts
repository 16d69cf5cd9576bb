import {describeSide} from './describeSide';
import {findCandidates, type Candidate} from './findCandidates';
import {findKeywords} from './findKeywords';
import {collectEvidence} from './messageEvidence';
import {normalizeMessage} from './normalizeMessage';
import {resolveAmbiguousCopulas} from './resolveAmbiguousCopulas';
import {scoreCandidate} from './scoreCandidate';
import {appendTokens, createToken, type Token} from './tokenize';

/** The last line of a WebOTP message: "@example.com #482913". */
const ORIGIN_BOUND_CODE =
  /(?:^|\s)@[\w-]+\.[\w.-]+ #(\d{4,8}|[A-Za-z\d]{6,8})(?:\s+[@%]\S+)?\s*$/;
/** The part of a link that can hold a number or a keyword. */
const LINK_TAIL = /(?::\/\/|\.[a-z]{2,12}\/)[!-~]*/g;

function selectCode(text: string, candidates: Candidate[]): string | null {
  const tokens: Token[] = [];
  const candidatesByTokenIndex = new Map<number, Candidate>();
  let offset = 0;
  for (const candidate of candidates) {
    appendTokens(tokens, text.slice(offset, candidate.start));
    candidatesByTokenIndex.set(tokens.length, candidate);
    // An alphanumeric candidate may be a brand inside another code's phrase.
    const kind = candidate.shape === 'digits' ? 'candidate' : 'word';
    tokens.push(createToken(kind, candidate.code));
    offset = candidate.end;
  }
  appendTokens(tokens, text.slice(offset));

  const keywords = findKeywords(tokens);
  if (
    keywords.size === 0 &&
    !tokens.some(({roles}) => roles.authentication || roles.inputVerb)
  ) {
    return null;
  }
  resolveAmbiguousCopulas(tokens);
  const evidence = collectEvidence(tokens, keywords);

  let bestCode: string | null = null;
  let bestScore = 0;
  candidatesByTokenIndex.forEach((candidate, index) => {
    const score = scoreCandidate({
      candidate,
      tokenIndex: index,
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
