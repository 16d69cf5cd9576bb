import {normalizeMessage} from './normalizeMessage';
import type {Token} from './token';
import {appendTokens} from './tokenize';

const SECONDS_BY_UNIT = [
  ['second', 1],
  ['minute', 60],
  ['hour', 3600],
  ['day', 86_400],
] as const;
const NUMBER_WORDS = new Map([
  ['a', 1],
  ['an', 1],
  ['one', 1],
  ['two', 2],
  ['three', 3],
  ['four', 4],
  ['five', 5],
  ['ten', 10],
  ['fifteen', 15],
  ['twenty', 20],
  ['thirty', 30],
  ['sixty', 60],
]);
/** "5", "1.5" or "02:30". */
const QUANTITY = /^(\d{1,4}(?:[.,]\d)?)(?::([0-5]\d))?$/;
/** A word such as "r5m8wd" or "KA2s", which only looks like a duration. "1h30min" is one. */
const IDENTIFIER =
  /\b(?!(?:\d\d?(?:h|hrs?|m|mins?|s|secs?)){2}\b)[a-z\d]*(?:\d[a-z]+\d|[a-z]\d+[a-z]\b)[a-z\d]*/gi;
/** The code in "7305,30分钟", which is no decimal number. */
const CODE_BEFORE_PUNCTUATION = /\b\d{4,8}(?=[.,，])/g;
/** How many tokens from a duration its `validity` or `delay` keyword may be. */
const MAX_KEYWORD_DISTANCE = 8;

function parseQuantity({text}: Token, unitSeconds: number): number {
  const [, whole, sixtieths] = QUANTITY.exec(text) ?? [];
  if (!whole) {
    return NUMBER_WORDS.get(text) ?? 0;
  }
  if (sixtieths) {
    // "02:30 min" is a duration, but "14:30 hrs" is a time of day.
    return unitSeconds === 60 ? Number(whole) + Number(sixtieths) / 60 : 0;
  }
  const isTimeOfDay = unitSeconds === 3600 && whole.length === 4;
  return isTimeOfDay ? 0 : Number(whole.replace(',', '.'));
}

/** The seconds of a quantity at `index` and the unit after it, else 0. */
function parseDurationSeconds(tokens: Token[], index: number): number {
  const quantity = tokens[index];
  if (
    !quantity ||
    (quantity.kind !== 'number' && !NUMBER_WORDS.has(quantity.text))
  ) {
    return 0;
  }
  const next = tokens[index + 1];
  const isSeparated = next?.kind === 'dash' || next?.kind === 'closingBracket';
  const unit = isSeparated ? tokens[index + 2] : next;
  const unitSeconds = SECONDS_BY_UNIT.find(([role]) => unit?.roles[role])?.[1];
  return unitSeconds
    ? Math.round(parseQuantity(quantity, unitSeconds) * unitSeconds)
    : 0;
}

/** The tokens on one side of `index` that belong to the same clause. */
function getClauseSide(tokens: Token[], index: number, step: 1 | -1): Token[] {
  const side: Token[] = [];
  for (let distance = 1; distance <= MAX_KEYWORD_DISTANCE; distance++) {
    const token = tokens[index + distance * step];
    if (!token || ['sentenceEnd', 'lineBreak', 'comma'].includes(token.kind)) {
      break;
    }
    side.push(token);
  }
  return side;
}

function isValidityPeriod(tokens: Token[], index: number): boolean {
  const before = getClauseSide(tokens, index, -1);
  const after = getClauseSide(tokens, index, 1);
  const clause = [...before, ...after];
  const isParenthetical =
    before[0]?.kind === 'openingBracket' && after[1]?.kind === 'closingBracket';
  return (
    isParenthetical ||
    (clause.some(({roles}) => roles.validity) &&
      !clause.some(({roles}) => roles.delay))
  );
}

/** Returns how long `text` says that its code is valid, or null when it does not say. */
export function parseOtpExpirySeconds(text: string): number | null {
  const tokens: Token[] = [];
  appendTokens(
    tokens,
    normalizeMessage(text)
      .replace(IDENTIFIER, '')
      .replace(CODE_BEFORE_PUNCTUATION, ''),
  );
  for (let index = 0; index < tokens.length; index++) {
    const seconds = parseDurationSeconds(tokens, index);
    if (seconds > 0 && isValidityPeriod(tokens, index)) {
      // The second part of "1 hour 30 minutes".
      return seconds + parseDurationSeconds(tokens, index + 2);
    }
  }
  return null;
}
