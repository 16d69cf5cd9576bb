import {foldText} from './foldText';
import {isPlainAscii} from './isPlainAscii';
import type {TextRange} from './textRange';

/**
 * A run of ASCII (group 1), or one character with everything that folding can merge into it:
 * combining marks, half-width kana voicing marks, and Hangul vowel and final jamo.
 */
const SEGMENTS =
  /([ -~]+(?=[ -~]))|[^][\p{M}\uff9e\uff9f\u1160-\u11ff\u314f-\u3163]*/gu;

/** Converts ranges in `foldText(text)` to the ranges in `text` that they were folded from. */
export function mapToOriginalRanges(
  text: string,
  foldedRanges: TextRange[],
): TextRange[] {
  if (foldedRanges.length === 0 || isPlainAscii(text)) {
    return foldedRanges;
  }
  const sourceRanges = getSourceRanges(
    text,
    foldedRanges.reduce((maxEnd, {end}) => Math.max(maxEnd, end), 0),
  );
  return foldedRanges.map(({start, end}) => ({
    start: sourceRanges[start]?.start ?? text.length,
    end: sourceRanges[end - 1]?.end ?? text.length,
  }));
}

/** Returns, for each index of the folded text up to at least `lastIndex`, its source range in `text`. */
function getSourceRanges(text: string, lastIndex: number): TextRange[] {
  const sourceRanges: TextRange[] = [];
  for (const match of text.matchAll(SEGMENTS)) {
    if (sourceRanges.length > lastIndex) {
      break;
    }
    const [segment, asciiRun] = match;
    const start = match.index;
    const end = start + segment.length;
    if (asciiRun) {
      for (let index = start; index < end; index++) {
        sourceRanges.push({start: index, end: index + 1});
      }
    } else {
      for (let count = foldText(segment).length; count > 0; count--) {
        sourceRanges.push({start, end});
      }
    }
  }
  return sourceRanges;
}
