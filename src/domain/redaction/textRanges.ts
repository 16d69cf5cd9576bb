import type {TextRange} from '../text/textRange';

/** Returns the range of each match of the global `pattern` that `isIncluded` accepts. */
export function findRanges(
  text: string,
  pattern: RegExp,
  isIncluded: (match: string) => boolean = () => true,
): TextRange[] {
  return Array.from(text.matchAll(pattern))
    .filter(([match]) => isIncluded(match))
    .map(match => ({start: match.index, end: match.index + match[0].length}));
}

/** `ranges` must be ascending and disjoint, unless `getReplacement` keeps the length of each. */
export function replaceRanges<Range extends TextRange>(
  text: string,
  ranges: Range[],
  getReplacement: (range: Range) => string,
): string {
  return ranges.reduceRight(
    (result, range) =>
      result.slice(0, range.start) +
      getReplacement(range) +
      result.slice(range.end),
    text,
  );
}
