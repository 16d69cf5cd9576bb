import {DIRECTION_MARKS} from '../text/directionMarks';
import type {TextRange} from '../text/textRange';

/** The start of a top-level domain, the end of an IPv4 address, or a scheme separator. */
const LINK_MARKERS =
  /\.(?:[a-zA-Z\u00c0-\u1fff]{2}|\d{1,3}\.\d{1,3}\.\d)|:\/\//g;

/** Whitespace, and the direction marks and Thai and East Asian characters that touch a link without a space. */
const SEPARATOR = String.raw`\s${DIRECTION_MARKS}\u0e00-\u0e7f\u2e80-\u9fff\uac00-\ud7af\uff00-\uffef`;
/** At `lastIndex`, the start of the surrounding word (group 1) and its rest (the match). */
const SURROUNDING_WORD = new RegExp(
  `(?<=([^${SEPARATOR}]*))[^${SEPARATOR}]*`,
  'y',
);

/** Returns the ranges of the words in `text` that may contain a link. */
export function findLinkCandidates(text: string): TextRange[] {
  const candidates: TextRange[] = [];
  LINK_MARKERS.lastIndex = 0;
  let marker = LINK_MARKERS.exec(text);
  while (marker) {
    SURROUNDING_WORD.lastIndex = marker.index;
    const word = SURROUNDING_WORD.exec(text);
    const start = marker.index - (word?.[1]?.length ?? 0);
    const end = SURROUNDING_WORD.lastIndex;
    candidates.push({start, end});
    LINK_MARKERS.lastIndex = end;
    marker = LINK_MARKERS.exec(text);
  }
  return candidates;
}
