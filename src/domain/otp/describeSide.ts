import type {KeywordKind, Keywords} from './findKeywords';
import {NO_ROLES, type Roles} from './keywordTable';
import type {Token} from './token';

/** The nearest keyword on one side of a candidate, within its sentence. */
interface KeywordMatch {
  kind: KeywordKind;
  /** The tokens between the keyword and the candidate's connectors. */
  gap: Token[];
}

/** One side of a candidate. Connectors are copulas, fillers and punctuation. */
export interface Side {
  hasCopula: boolean;
  /** Whether a colon or a dash is among the connectors. */
  hasSeparator: boolean;
  hasBracket: boolean;
  /** Whether the sentence, line or clause ends beside the candidate. */
  isBoundary: boolean;
  /** The roles of the nearest token that is not a connector. */
  neighborRoles: Roles;
  keyword: KeywordMatch | null;
}

/** Bounds the work for each candidate, which keeps the total time linear. */
const MAX_CONNECTOR_COUNT = 8;
const MAX_GAP_LENGTH = 36;

const NON_BOUNDARY_KINDS = new Set(['word', 'number', 'candidate', 'colon']);

function isConnector({kind, roles}: Token): boolean {
  return kind === 'word'
    ? roles.copula || roles.filler
    : kind !== 'number' && kind !== 'candidate' && kind !== 'sentenceEnd';
}

function findKeyword(
  tokens: Token[],
  keywords: Keywords,
  startIndex: number,
  step: 1 | -1,
): KeywordMatch | null {
  const gap: Token[] = [];
  for (let index = startIndex; gap.length <= MAX_GAP_LENGTH; index += step) {
    const token = tokens[index];
    const kind = keywords[index];
    // Skips the keyword of another value, as in "OTP (ref code AB12) is 4821".
    if (kind && (kind !== 'nonOtp' || gap.length === 0)) {
      return {kind, gap};
    }
    if (!token || token.kind === 'sentenceEnd') {
      break;
    }
    gap.push(token);
  }
  return null;
}

/** Describes what precedes (`step` -1) or follows (`step` 1) a candidate. */
export function describeSide(
  tokens: Token[],
  keywords: Keywords,
  candidateIndex: number,
  step: 1 | -1,
): Side {
  let index = candidateIndex + step;
  let neighbor = tokens[index];
  const adjacentKind = neighbor?.kind ?? 'sentenceEnd';
  const endIndex = index + MAX_CONNECTOR_COUNT * step;
  let hasCopula = false;
  let hasSeparator = false;
  let hasLineBreak = false;
  let hasClauseEnd = false;
  while (
    neighbor &&
    isConnector(neighbor) &&
    !keywords[index] &&
    index !== endIndex
  ) {
    const {kind, roles} = neighbor;
    hasCopula ||= roles.copula;
    hasSeparator ||= kind === 'colon' || kind === 'dash';
    hasLineBreak ||= kind === 'lineBreak';
    hasClauseEnd ||= kind === 'comma' || kind === 'closingBracket';
    index += step;
    neighbor = tokens[index];
  }
  const isDetached =
    hasClauseEnd || (hasLineBreak && (step === 1 || !hasSeparator));
  return {
    hasCopula,
    hasSeparator,
    hasBracket:
      adjacentKind === 'openingBracket' || adjacentKind === 'closingBracket',
    isBoundary: !NON_BOUNDARY_KINDS.has(adjacentKind),
    neighborRoles: neighbor && !isDetached ? neighbor.roles : NO_ROLES,
    keyword: findKeyword(tokens, keywords, index, step),
  };
}
