import {foldText} from '../../text/foldText';
import {
  isNumber,
  isSentenceEnd,
  isUnspacedCharacter,
  tokenize,
} from '../tokenize';
import type {PhraseGroup, PhraseList} from './phraseList';

/** A phrase at token indexes `start` to `end`, exclusive. */
export interface PhraseMatch {
  group: PhraseGroup;
  start: number;
  end: number;
}

/** A state of the automaton that matches all patterns; the root is the index itself. */
export interface PhraseIndex {
  transitions: Map<string, PhraseIndex[]>;
  /** The states that follow a `*` slot. */
  gapTargets: PhraseIndex[];
  /** The group of the pattern that is complete in this state. */
  group: PhraseGroup | null;
}

interface Search {
  tokens: string[];
  matches: PhraseMatch[];
}

const NUMBER_WILDCARD = '#';
const GAP_WILDCARD = '*';
const MAX_GAP_WORD_COUNT = 6;
/** In scripts written without spaces, a token is one character. */
const MAX_GAP_CHARACTER_COUNT = 16;

/** Indexes patterns by token, so that a word that starts no phrase costs one lookup. */
export function buildPhraseIndex(phraseLists: PhraseList[]): PhraseIndex {
  const root = createState();
  for (const phraseList of phraseLists) {
    for (const group of Object.keys(phraseList) as PhraseGroup[]) {
      for (const pattern of phraseList[group] ?? []) {
        for (const state of pattern.split(' ').reduce(addSlot, [root])) {
          state.group = group;
        }
      }
    }
  }
  return root;
}

/** Returns every phrase in `tokens`, ordered by start index, then longest first. */
export function matchPhrases(
  index: PhraseIndex,
  tokens: string[],
): PhraseMatch[] {
  const search: Search = {tokens, matches: []};
  for (let start = 0; start < tokens.length; start++) {
    const token = tokens[start] ?? '';
    // Words sort after digits, so most tokens skip the call to `isNumber`.
    if (index.transitions.has(token) || (token < 'a' && isNumber(token))) {
      collectMatches(search, index, start, start);
    }
  }
  return search.matches.sort(comparePhrases);
}

function comparePhrases(a: PhraseMatch, b: PhraseMatch): number {
  return a.start - b.start || b.end - a.end;
}

function collectMatches(
  search: Search,
  state: PhraseIndex,
  start: number,
  end: number,
): void {
  const {tokens, matches} = search;
  if (state.group) {
    matches.push({group: state.group, start, end});
  }
  const token = tokens[end];
  if (token === undefined) {
    return;
  }
  state.transitions
    .get(token)
    ?.forEach(next => collectMatches(search, next, start, end + 1));
  if (token < 'a' && isNumber(token)) {
    state.transitions
      .get(NUMBER_WILDCARD)
      ?.forEach(next => collectMatches(search, next, start, end + 1));
  }
  if (state.gapTargets.length > 0) {
    const lastIndex =
      end +
      (isUnspacedCharacter(token)
        ? MAX_GAP_CHARACTER_COUNT
        : MAX_GAP_WORD_COUNT);
    for (
      let next = end;
      next <= lastIndex && !isSentenceEnd(tokens[next] ?? '.');
      next++
    ) {
      state.gapTargets.forEach(target =>
        collectMatches(search, target, start, next),
      );
    }
  }
}

function createState(): PhraseIndex {
  return {transitions: new Map(), gapTargets: [], group: null};
}

/** Adds `slot` after each of `sources`, and returns the states in which it can end. */
function addSlot(sources: PhraseIndex[], slot: string): PhraseIndex[] {
  const endState = createState();
  if (slot === GAP_WILDCARD) {
    sources.forEach(source => source.gapTargets.push(endState));
    return [endState];
  }
  const isOptional = slot.endsWith('?');
  const alternatives = foldText(isOptional ? slot.slice(0, -1) : slot).split(
    '|',
  );
  for (const tokens of alternatives.map(tokenize)) {
    let states = sources;
    tokens.forEach((token, tokenIndex) => {
      const target =
        tokenIndex === tokens.length - 1 ? endState : createState();
      for (const {transitions} of states) {
        transitions.set(token, [...(transitions.get(token) ?? []), target]);
      }
      states = [target];
    });
  }
  return isOptional ? [...sources, endState] : [endState];
}
