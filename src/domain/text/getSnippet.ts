import {findMatchRanges} from './findMatchRanges';

const MAX_LEADING_CONTEXT_LENGTH = 16;
const MAX_SNIPPET_LENGTH = 160;
const ELLIPSIS = '…';
const LEADING_PARTIAL_CHARACTER = /^[\p{M}\udc00-\udfff]+/u;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns a one-line excerpt of `text` that starts shortly before the first match of `terms`. */
export function getSnippet(text: string, terms: readonly string[]): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const matchStart = findMatchRanges(line, terms)[0]?.start ?? 0;
  if (matchStart <= MAX_LEADING_CONTEXT_LENGTH) {
    return truncateLine(line);
  }
  const context = line.slice(
    matchStart - MAX_LEADING_CONTEXT_LENGTH,
    matchStart,
  );
  // Without a space, as in Chinese or Thai, the whole context is kept.
  const contextFromWordStart = context
    .slice(context.indexOf(' ') + 1)
    .replace(LEADING_PARTIAL_CHARACTER, '');
  return truncateLine(ELLIPSIS + contextFromWordStart + line.slice(matchStart));
}

function truncateLine(line: string): string {
  return line.length <= MAX_SNIPPET_LENGTH
    ? line
    : line.slice(0, MAX_SNIPPET_LENGTH).replace(TRAILING_HIGH_SURROGATE, '') +
        ELLIPSIS;
}
