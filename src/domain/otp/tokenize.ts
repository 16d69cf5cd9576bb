import {foldText} from '../text/foldText';
import {
  findTerm,
  getLexicon,
  isUnspaced,
  SUFFIX_KEY_LENGTH,
  UNSPACED_SCRIPTS,
  type Roles,
  type Term,
} from './lexicon';

type TokenKind =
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

export interface Token {
  kind: TokenKind;
  text: string;
  roles: Roles;
  term: Term | undefined;
}

const NO_ROLES: Roles = {};

export function createToken(kind: TokenKind, text: string, term?: Term): Token {
  return {kind, text, roles: term ? term.roles : NO_ROLES, term};
}

function createSymbolTokens(
  symbols: string,
  kind: TokenKind,
  roles = NO_ROLES,
): [string, Token][] {
  return Array.from(symbols, text => [
    text,
    {kind, text, roles, term: undefined},
  ]);
}

/** Folding has already turned full-width symbols into these. */
const SYMBOL_TOKENS = new Map([
  ...createSymbolTokens('.!?;|。।۔؟', 'sentenceEnd'),
  ...createSymbolTokens('\n', 'lineBreak'),
  ...createSymbolTokens(',、،', 'comma'),
  ...createSymbolTokens(':=', 'colon'),
  ...createSymbolTokens('-–—', 'dash'),
  ...createSymbolTokens('([<【「『', 'openingBracket'),
  ...createSymbolTokens(')]>】」』', 'closingBracket'),
  ...createSymbolTokens('$€£¥₹₽₩₱₺₫₦฿', 'word', {currency: true}),
  ...createSymbolTokens('%٪', 'word', {unit: true, nonOtpContext: true}),
]);

/** Latin, Greek, Cyrillic, Hebrew, Arabic and Indic letters and marks. */
const LETTER =
  '[a-z\\u00df-\\u05ea\\u0620-\\u065f\\u066e-\\u06d3\\u0900-\\u0963\\u0970-\\u0dff]';
const SYMBOLS = [...SYMBOL_TOKENS.keys()].join('').replace(/[\]-]/g, '\\$&');
const LEXEME = new RegExp(
  [
    // A host name is one word, so its periods do not end the sentence.
    `(?:www\\.)?${LETTER}+(?:\\.(?:com|net|org|in|co|io)\\b)*`,
    '2fa|\\d+(?:[.,:/-]\\d+)*',
    // A hyphen between two letters only separates words.
    `[${SYMBOLS}](?<!${LETTER}-(?=${LETTER}))`,
    `[${UNSPACED_SCRIPTS}][${UNSPACED_SCRIPTS} ]*`,
  ].join('|'),
  'g',
);

/** Of the lexemes that are not symbols, only numbers sort before it. */
const FIRST_LETTER = 'a';

/** Appends the terms of `run`, and one word for each gap between them. */
function appendUnspacedRun(tokens: Token[], run: string) {
  const {unspacedTerms} = getLexicon();
  let gapStart = 0;
  let index = 0;
  while (index < run.length) {
    const start = index;
    const term = unspacedTerms
      .get(run.charAt(start))
      ?.find(({text}) => run.startsWith(text, start));
    index += term ? term.text.length : 1;
    if (term) {
      if (gapStart < start) {
        tokens.push(createToken('word', run.slice(gapStart, start)));
      }
      tokens.push(createToken('word', term.text, term));
      gapStart = index;
    }
  }
  if (gapStart < run.length) {
    tokens.push(createToken('word', run.slice(gapStart)));
  }
}

/** Appends `word`, as two tokens when it is a compound such as "Fehlercode". */
function appendWord(tokens: Token[], word: string) {
  const {exactTerms, suffixTerms} = getLexicon();
  const head = suffixTerms
    .get(word.slice(-SUFFIX_KEY_LENGTH))
    ?.find(term => word.endsWith(term.text));
  if (head && !exactTerms.has(word)) {
    const modifier = word.slice(0, -head.text.length);
    tokens.push(createToken('word', modifier, findTerm(modifier)));
    tokens.push(createToken('word', head.text, head));
  } else {
    tokens.push(createToken('word', word, findTerm(word)));
  }
}

/** The longest phrase that starts at `lexemes[index]`. */
function findPhrase(
  lexemes: string[],
  index: number,
  maxLength: number,
): Term | undefined {
  const {exactTerms} = getLexicon();
  for (let length = maxLength; length > 1; length--) {
    const term = exactTerms.get(lexemes.slice(index, index + length).join(' '));
    if (term) {
      return term;
    }
  }
  return undefined;
}

/** Appends the words, numbers and punctuation of `text` to `tokens`. */
export function appendTokens(tokens: Token[], text: string) {
  const {phraseLengths} = getLexicon();
  const lexemes = foldText(text).match(LEXEME) ?? [];
  for (let index = 0; index < lexemes.length; index++) {
    const lexeme = lexemes[index] ?? '';
    const symbolToken = SYMBOL_TOKENS.get(lexeme);
    if (symbolToken) {
      if (lexeme !== '.' || !tokens[tokens.length - 1]?.roles.abbreviation) {
        tokens.push(symbolToken);
      }
    } else if (lexeme < FIRST_LETTER && lexeme !== '2fa') {
      tokens.push(createToken('number', lexeme));
    } else if (isUnspaced(lexeme)) {
      appendUnspacedRun(tokens, lexeme.replaceAll(' ', ''));
    } else {
      const maxLength = phraseLengths.get(lexeme);
      const phrase = maxLength && findPhrase(lexemes, index, maxLength);
      if (phrase) {
        tokens.push(createToken('word', phrase.text, phrase));
        index += phrase.text.split(' ').length - 1;
      } else {
        appendWord(tokens, lexeme);
      }
    }
  }
}
