import {memoize} from '../../memoize';
import {foldText} from '../../text/foldText';
import {tokenize} from '../tokenize';
import type {PhraseGroup, PhraseList} from './phraseList';

/** A node of a trie of pattern tokens; the root is the index itself. */
export interface PhraseIndex {
  remainders: Remainder[];
  /** Null until a message first reaches the node, so that a cold start builds little of the trie. */
  edges: Edges | null;
}

interface Pattern {
  group: PhraseGroup;
  /** The index of the pattern in the concatenated phrase lists. */
  patternIndex: number;
}

/** The part of a pattern that is still to match at a node. */
interface Remainder {
  pattern: Pattern;
  /** The remaining tokens of an alternative of several words. They precede `slots`. */
  tokens: string[];
  slots: string[];
}

interface Edges {
  completePatterns: Pattern[];
  childByToken: Map<string, PhraseIndex>;
  /** The node that follows a `#` slot. */
  numberChild: PhraseIndex | null;
  /** The node that follows a `*` slot. */
  gapChild: PhraseIndex | null;
}

const NUMBER_WILDCARD = '#';
const GAP_WILDCARD = '*';
const OPTIONAL_SUFFIX = '?';

/** Returns the tokens of each alternative of `slot`. */
const parseAlternatives = memoize(slot =>
  foldText(slot.endsWith(OPTIONAL_SUFFIX) ? slot.slice(0, -1) : slot)
    .split('|')
    .map(tokenize),
);

/** Indexes patterns by token, so that matching costs one lookup per word of a phrase. */
export function buildPhraseIndex(phraseLists: PhraseList[]): PhraseIndex {
  const root = createNode();
  for (const phraseList of phraseLists) {
    for (const group of Object.keys(phraseList) as PhraseGroup[]) {
      for (const source of phraseList[group] ?? []) {
        root.remainders.push({
          pattern: {group, patternIndex: root.remainders.length},
          tokens: [],
          slots: source.split(' '),
        });
      }
    }
  }
  return root;
}

/** Builds and stores the edges of `node`. */
export function expandNode(node: PhraseIndex): Edges {
  const edges: Edges = {
    completePatterns: [],
    childByToken: new Map(),
    numberChild: null,
    gapChild: null,
  };
  node.remainders.forEach(remainder => addEdges(edges, remainder));
  edges.numberChild = edges.childByToken.get(NUMBER_WILDCARD) ?? null;
  node.edges = edges;
  return edges;
}

function createNode(): PhraseIndex {
  return {remainders: [], edges: null};
}

function addEdges(edges: Edges, remainder: Remainder): void {
  const {pattern, tokens} = remainder;
  const slot = remainder.slots[0];
  const slots = remainder.slots.slice(1);
  if (tokens.length > 0) {
    addTokenEdge(edges, remainder);
  } else if (slot === undefined) {
    edges.completePatterns.push(pattern);
  } else if (slot === GAP_WILDCARD) {
    edges.gapChild ??= createNode();
    edges.gapChild.remainders.push({pattern, tokens, slots});
  } else {
    for (const alternative of parseAlternatives(slot)) {
      addTokenEdge(edges, {pattern, tokens: alternative, slots});
    }
    if (slot.endsWith(OPTIONAL_SUFFIX)) {
      addEdges(edges, {pattern, tokens, slots});
    }
  }
}

/** Adds what follows the first of `tokens` to the child of that token. */
function addTokenEdge(
  {childByToken}: Edges,
  {pattern, tokens, slots}: Remainder,
): void {
  const token = tokens[0];
  if (token !== undefined) {
    const child = childByToken.get(token) ?? createNode();
    child.remainders.push({pattern, tokens: tokens.slice(1), slots});
    childByToken.set(token, child);
  }
}
