import {isNumber, isSentenceEnd, isUnspacedCharacter} from '../tokenize';
import {expandNode, type PhraseIndex} from './phraseIndex';
import type {PhraseGroup} from './phraseList';

/** A phrase at token indexes `start` to `end`, exclusive. */
export interface PhraseMatch {
  group: PhraseGroup;
  patternIndex: number;
  start: number;
  end: number;
}

const MAX_GAP_WORD_COUNT = 6;
/** In scripts written without spaces, a token is one character. */
const MAX_GAP_CHARACTER_COUNT = 16;

/** Returns every phrase in `tokens`, ordered by start index, then longest first, then by pattern. */
export function matchPhrases(
  index: PhraseIndex,
  tokens: string[],
): PhraseMatch[] {
  const matches: PhraseMatch[] = [];
  const {childByToken, numberChild} = index.edges ?? expandNode(index);
  for (let start = 0; start < tokens.length; start++) {
    const token = tokens[start] ?? '';
    const child = childByToken.get(token);
    if (child) {
      collectMatches(child, tokens, start, start + 1, matches);
    }
    // Words sort after digits, so most tokens skip the call to `isNumber`.
    if (token < 'a' && numberChild && isNumber(token)) {
      collectMatches(numberChild, tokens, start, start + 1, matches);
    }
  }
  return matches.length > 1 ? matches.sort(comparePhrases) : matches;
}

function comparePhrases(a: PhraseMatch, b: PhraseMatch): number {
  return a.start - b.start || b.end - a.end || a.patternIndex - b.patternIndex;
}

/** Adds to `matches` the phrases through `node`, which the tokens from `start` to `end` lead to. */
function collectMatches(
  node: PhraseIndex,
  tokens: string[],
  start: number,
  end: number,
  matches: PhraseMatch[],
): void {
  const {completePatterns, childByToken, numberChild, gapChild} =
    node.edges ?? expandNode(node);
  if (completePatterns.length > 0) {
    for (const {group, patternIndex} of completePatterns) {
      matches.push({group, patternIndex, start, end});
    }
  }
  const token = tokens[end];
  if (token === undefined) {
    return;
  }
  const child = childByToken.get(token);
  if (child) {
    collectMatches(child, tokens, start, end + 1, matches);
  }
  if (numberChild && isNumber(token)) {
    collectMatches(numberChild, tokens, start, end + 1, matches);
  }
  if (gapChild) {
    const maxGapEnd =
      end +
      (isUnspacedCharacter(token)
        ? MAX_GAP_CHARACTER_COUNT
        : MAX_GAP_WORD_COUNT);
    for (
      let gapEnd = end;
      gapEnd <= maxGapEnd && !isSentenceEnd(tokens[gapEnd] ?? '.');
      gapEnd++
    ) {
      collectMatches(gapChild, tokens, start, gapEnd, matches);
    }
  }
}
