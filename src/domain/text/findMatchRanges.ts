import {foldText} from './foldText';
import {mapToOriginalRanges} from './mapToOriginalRanges';
import type {TextRange} from './textRange';

/**
 * Returns the sorted, disjoint ranges of `text` that match any of `terms`.
 * `terms` must be folded, as `getSearchTerms` returns them.
 */
export function findMatchRanges(
  text: string,
  terms: readonly string[],
): TextRange[] {
  const foldedText = foldText(text);
  const foldedRanges = terms
    .filter(term => term !== '')
    .flatMap(term => findOccurrences(foldedText, term));
  return mergeRanges(mapToOriginalRanges(text, foldedRanges));
}

function findOccurrences(text: string, term: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = text.indexOf(term);
  while (start !== -1) {
    const end = start + term.length;
    ranges.push({start, end});
    start = text.indexOf(term, end);
  }
  return ranges;
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of [...ranges].sort((a, b) => a.start - b.start)) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      mergedRanges.push({...range});
    }
  }
  return mergedRanges;
}
