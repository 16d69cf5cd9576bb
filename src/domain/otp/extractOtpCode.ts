import {describeSide} from './describeSide';
import {findCandidates, type Candidate} from './findCandidates';
import {findKeywords} from './findKeywords';
import {mayHaveCandidate} from './mayHaveCandidate';
import {collectEvidence} from './messageEvidence';
import {normalizeMessage} from './normalizeMessage';
import {resolveAmbiguousWords} from './resolveAmbiguousWords';
import {scoreCandidate} from './scoreCandidate';
import {createToken, type Token} from './token';
import {appendTokens} from './tokenize';

/** The last line of a WebOTP message: "@example.com #482913". */
const ORIGIN_BOUND_CODE =
  /(?:^|\s)@[\w-]+\.[\w.-]+ #(\d{4,8}|[A-Za-z\d]{6,8})(?:\s+[@%]\S+)?\s*$/;
/** The part of a link that can hold a number or a keyword. */
const LINK_TAIL = /(?::\/\/|\.[a-z]{2,12}\/)[!-~]*/g;

function canIntroduceCode({term, roles}: Token): boolean {
  return (
    term !== undefined &&
    (roles.codeNoun ||
      roles.otpNoun ||
      roles.authentication ||
      roles.inputVerb ||
      roles.passwordNoun ||
      roles.ambiguousCodeNoun)
  );
}

function selectCode(text: string, candidates: Candidate[]): string | null {
  const tokens: Token[] = [];
  let offset = 0;
  const tokenIndexes = candidates.map(({code, shape, start, end}) => {
    appendTokens(tokens, text.slice(offset, start));
    // An alphanumeric candidate may be a brand inside another code's phrase.
    tokens.push(createToken(shape === 'digits' ? 'candidate' : 'word', code));
    offset = end;
    return tokens.length - 1;
  });
  appendTokens(tokens, text.slice(offset));

  if (!tokens.some(canIntroduceCode)) {
    return null;
  }
  resolveAmbiguousWords(tokens);
  const keywords = findKeywords(tokens);
  const evidence = collectEvidence(tokens, keywords);

  let bestCode: string | null = null;
  let bestScore = 0;
  candidates.forEach((candidate, candidateIndex) => {
    const tokenIndex = tokenIndexes[candidateIndex] ?? 0;
    const score = scoreCandidate({
      candidate,
      tokens,
      tokenIndex,
      before: describeSide(tokens, keywords, tokenIndex, -1),
      after: describeSide(tokens, keywords, tokenIndex, 1),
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
  if (!mayHaveCandidate(text)) {
    return null;
  }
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
