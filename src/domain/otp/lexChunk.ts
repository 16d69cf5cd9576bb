import {foldText} from '../text/foldText';
import {NO_ROLES, type Roles} from './keywordTable';
import {
  findTerm,
  getLexicon,
  isUnspaced,
  SUFFIX_KEY_LENGTH,
  UNSPACED_SCRIPTS,
} from './lexicon';
import {createToken, type Token, type TokenKind} from './token';

function createSymbolTokens(
  symbols: string,
  kind: TokenKind,
  roles: Partial<Roles> = {},
): [string, Token][] {
  return Array.from(symbols, text => [
    text,
    {...createToken(kind, text), roles: {...NO_ROLES, ...roles}},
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
    'o\\.t\\.p',
    // A host name is one word, so its periods do not end the sentence.
    `(?:www\\.)?${LETTER}+(?:\\.(?:com|net|org|in|co|io)\\b)*`,
    '2fa|\\d+(?:[.,:/-]\\d+)*',
    // A hyphen between two letters only separates words.
    `[${SYMBOLS}](?<!${LETTER}-(?=${LETTER}))`,
    `[${UNSPACED_SCRIPTS}]+`,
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
  const {exactTerms, suffixTerms, phraseTerms} = getLexicon();
  const head = suffixTerms
    .get(word.slice(-SUFFIX_KEY_LENGTH))
    ?.find(term => word.endsWith(term.text));
  if (head && !exactTerms.has(word)) {
    const modifier = word.slice(0, -head.text.length);
    tokens.push(createToken('word', modifier, findTerm(modifier)));
    tokens.push(createToken('word', head.text, head));
  } else {
    tokens.push(
      createToken('word', word, findTerm(word), phraseTerms.get(word)),
    );
  }
}

/** The words, numbers and punctuation of `chunk`, a text without spaces. */
export function lexChunk(chunk: string): Token[] {
  const tokens: Token[] = [];
  for (const lexeme of foldText(chunk).match(LEXEME) ?? []) {
    const symbolToken = SYMBOL_TOKENS.get(lexeme);
    if (symbolToken) {
      tokens.push(symbolToken);
    } else if (lexeme < FIRST_LETTER && lexeme !== '2fa') {
      tokens.push(createToken('number', lexeme));
    } else if (isUnspaced(lexeme)) {
      appendUnspacedRun(tokens, lexeme);
    } else {
      appendWord(tokens, lexeme);
    }
  }
  return tokens;
}
