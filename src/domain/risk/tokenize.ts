const UNSPACED_CHARACTER = String.raw`[\u0e00-\u0e7f\u3040-\u9fff]`;
const WORD = String.raw`[a-z\u00df-\u0963\u0970-\u0dff\u1e00-\u1fff\uac00-\ud7af]+(?:'[a-z]+)?`;
const NUMBER = String.raw`\d+(?:[.,]\d+)*`;
const PUNCTUATION = String.raw`[.!?,;\n\u0964\u3002]`;
const SYMBOL = '[#$£€₹¥₱]';

// "rs." is one token, so that its period does not end the sentence before the amount.
const TOKENS = new RegExp(
  [
    String.raw`rs\.`,
    WORD,
    NUMBER,
    PUNCTUATION,
    SYMBOL,
    UNSPACED_CHARACTER,
  ].join('|'),
  'g',
);

const UNSPACED_TOKEN = new RegExp(UNSPACED_CHARACTER);
const SENTENCE_ENDS = new Set(['.', '!', '?', ';', '\n', '\u0964', '\u3002']);

/**
 * Splits `foldedText` into words, numbers, punctuation and currency signs. In scripts written
 * without spaces, each character is a token.
 */
export function tokenize(foldedText: string): string[] {
  return foldedText.match(TOKENS) ?? [];
}

export function isSentenceEnd(token: string): boolean {
  return SENTENCE_ENDS.has(token);
}

export function isUnspacedCharacter(token: string): boolean {
  return UNSPACED_TOKEN.test(token);
}

export function isNumber(token: string): boolean {
  const firstCharacter = token.charAt(0);
  return firstCharacter >= '0' && firstCharacter <= '9';
}
