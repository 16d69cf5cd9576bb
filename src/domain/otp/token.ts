import {NO_ROLES, type Roles} from './keywordTable';
import type {Term} from './lexicon';

export type TokenKind =
  | 'word'
  | 'number'
  | 'candidate'
  | 'sentenceEnd'
  | 'lineBreak'
  | 'comma'
  | 'colon'
  | 'dash'
  | 'openingBracket'
  | 'closingBracket';

/** Immutable, because messages share the tokens of their common words. */
export interface Token {
  readonly kind: TokenKind;
  readonly text: string;
  readonly roles: Roles;
  readonly term: Term | undefined;
  /** The multi-word terms whose last word this is, by their leading words. */
  readonly phrases: Map<string, Term> | undefined;
}

export function createToken(
  kind: TokenKind,
  text: string,
  term?: Term,
  phrases?: Token['phrases'],
): Token {
  return {kind, text, roles: term ? term.roles : NO_ROLES, term, phrases};
}

/** Whether `token` is a word that no keyword table lists, such as a name. */
export function isUnknownWord(token: Token | undefined): boolean {
  return token?.kind === 'word' && token.roles === NO_ROLES;
}
