import {createCache} from '../memoize';
import {lexChunk} from './lexChunk';
import type {Term} from './lexicon';
import {createToken, type Token} from './token';

const MAX_CACHE_SIZE = 10_000;
const MAX_CACHED_CHUNK_LENGTH = 24;
/** A chunk with a long number is unlikely to recur and may be confidential. */
const LONG_NUMBER = /\d{3}/;

/** Most words recur across messages, so each is folded and looked up once. */
const tokensByChunk = createCache<Token[]>();

function lexAndCacheChunk(chunk: string): Token[] {
  const tokens = lexChunk(chunk);
  if (chunk.length <= MAX_CACHED_CHUNK_LENGTH && !LONG_NUMBER.test(chunk)) {
    if (tokensByChunk.size === MAX_CACHE_SIZE) {
      tokensByChunk.clear();
    }
    tokensByChunk.set(chunk, tokens);
  }
  return tokens;
}

/** Removes the leading words of one of `phrases` from the end of `tokens`. */
function popPhrase(
  tokens: Token[],
  phrases: Map<string, Term>,
): Term | undefined {
  const last = tokens[tokens.length - 1];
  if (last?.kind !== 'word') {
    return undefined;
  }
  const secondLast = tokens[tokens.length - 2];
  const longerPhrase =
    secondLast && phrases.get(`${secondLast.text} ${last.text}`);
  const phrase = longerPhrase ?? phrases.get(last.text);
  if (phrase) {
    tokens.length -= longerPhrase ? 2 : 1;
  }
  return phrase;
}

/**
 * Appends the words, phrases, numbers and punctuation of the normalized `text`
 * to `tokens`. Index loops are used because iterators are slow without a JIT.
 */
export function appendTokens(tokens: Token[], text: string) {
  const chunks = text.split(' ');
  for (let chunkIndex = 0; chunkIndex < chunks.length; chunkIndex++) {
    const chunk = chunks[chunkIndex] ?? '';
    const chunkTokens = tokensByChunk.get(chunk) ?? lexAndCacheChunk(chunk);
    for (
      let index = 0, token = chunkTokens[0];
      token;
      token = chunkTokens[++index]
    ) {
      const phrase = token.phrases && popPhrase(tokens, token.phrases);
      if (phrase) {
        tokens.push(createToken('word', phrase.text, phrase));
      } else if (
        token.text !== '.' ||
        !tokens[tokens.length - 1]?.roles.abbreviation
      ) {
        tokens.push(token);
      }
    }
  }
}
