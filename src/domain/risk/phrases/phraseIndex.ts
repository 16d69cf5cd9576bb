import {foldText} from '../../text/foldText';
import {isNumber, tokenize} from '../tokenize';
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
  /** The group of the pattern that is complete in this state. */
  group: PhraseGroup | null;
}

const NUMBER_WILDCARD = '#';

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
  const matches: PhraseMatch[] = [];
  function collectMatches(state: PhraseIndex, start: number, end: number) {
    if (state.group) {
      matches.push({group: state.group, start, end});
    }
    const token = tokens[end] ?? '';
    const visitState = (next: PhraseIndex) =>
      collectMatches(next, start, end + 1);
    state.transitions.get(token)?.forEach(visitState);
    if (isNumber(token)) {
      state.transitions.get(NUMBER_WILDCARD)?.forEach(visitState);
    }
  }

  tokens.forEach((token, start) => {
    if (index.transitions.has(token) || isNumber(token)) {
      collectMatches(index, start, start);
    }
  });
  return matches.sort((a, b) => a.start - b.start || b.end - a.end);
}

function createState(): PhraseIndex {
  return {transitions: new Map(), group: null};
}

/** Adds `slot` after each of `sources`, and returns the states in which it can end. */
function addSlot(sources: PhraseIndex[], slot: string): PhraseIndex[] {
  const isOptional = slot.endsWith('?');
  const alternatives = foldText(isOptional ? slot.slice(0, -1) : slot).split(
    '|',
  );
  const endState = createState();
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
