import {DIRECTION_MARKS} from '../text/directionMarks';
import {removeInvisibleCharacters} from '../text/removeInvisibleCharacters';
import {findLinks} from './findLinks';
import type {Link} from './link';

const LABEL = String.raw`[a-z\d-]{2,63}`;
const BRACKETED_DOT = String.raw` ?[([{] ?(?:dot|\.) ?[)\]}] ?`;
const SPACED_DOT = String.raw`(?: dot | \. ?|\. |\.\.)`;
/** After a spaced dot, only suffixes that do not start a sentence count. */
const NON_WORD_SUFFIX = '(?:com|org|xyz|icu|cfd|ly)';

const SPLIT_LINK_MARKER = new RegExp(
  String.raw`[([{] ?(?:dot|\.) ?[)\]}]|${SPACED_DOT}${NON_WORD_SUFFIX}\b`,
  'i',
);
const SPLIT_LINKS = new RegExp(
  String.raw`(?<![\w.-])(?:https?://)?(?:${LABEL}\.){0,4}${LABEL}` +
    String.raw`(?:(?:${BRACKETED_DOT}${LABEL}){1,4}|${SPACED_DOT}${NON_WORD_SUFFIX}(?=/|[.,!]?$|\n| (?:to|for|and|now)\b))(?:/\S*)?`,
  'gi',
);
const DOTS = new RegExp(`${BRACKETED_DOT}|${SPACED_DOT}`, 'gi');

/** Invisible characters, and circled, full-width and mathematical letters. */
const ENCODED_CHARACTER = String.raw`${DIRECTION_MARKS}\u00ad\u200b-\u200d\u2060-\u2064\ufeff\u2024\u24b6-\u24e9\uff0d-\uff19\uff21-\uff3a\uff41-\uff5a\u{1d400}-\u{1d7ff}`;
const ENCODED_LINK_MARKER = new RegExp(`[${ENCODED_CHARACTER}]`, 'u');
const WORDS = new RegExp(`[!-~\\uff1a${ENCODED_CHARACTER}]+`, 'gu');

/**
 * Returns the web links that `text` spells so that a filter misses them, such as
 * "example(dot)com". They are evidence only, and are never made tappable.
 */
export function findDisguisedLinks(text: string): Link[] {
  const splitLinks = SPLIT_LINK_MARKER.test(text)
    ? revealLinks(text, SPLIT_LINKS, word => word.replace(DOTS, '.'))
    : [];
  const encodedLinks = ENCODED_LINK_MARKER.test(text)
    ? revealLinks(text, WORDS, word =>
        removeInvisibleCharacters(word).normalize('NFKC'),
      )
    : [];
  return encodedLinks.length === 0
    ? splitLinks
    : splitLinks.concat(encodedLinks).sort((a, b) => a.start - b.start);
}

function revealLinks(
  text: string,
  pattern: RegExp,
  decodeWord: (word: string) => string,
): Link[] {
  return [...text.matchAll(pattern)].flatMap(({0: word, index: start}) =>
    findLinks(decodeWord(word))
      .filter(
        ({kind, host}) => kind === 'web' && !word.toLowerCase().includes(host),
      )
      .map(link => ({...link, text: word, start, end: start + word.length})),
  );
}
