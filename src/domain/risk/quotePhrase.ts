import {mapToOriginalRanges} from '../text/mapToOriginalRanges';
import type {MessageWording} from './messageAnalysis';
import type {PhraseMatch} from './phrases/matchPhrases';

/** Returns `phrase` as the message spells it. */
export function quotePhrase(
  {verbatimProse, foldedProse, tokens}: MessageWording,
  phrase: Pick<PhraseMatch, 'start' | 'end'>,
): string {
  const foldedRange = {start: 0, end: 0};
  tokens.slice(0, phrase.end).forEach((token, tokenIndex) => {
    const tokenStart = foldedProse.indexOf(token, foldedRange.end);
    if (tokenIndex === phrase.start) {
      foldedRange.start = tokenStart;
    }
    foldedRange.end = tokenStart + token.length;
  });
  const [range = foldedRange] = mapToOriginalRanges(verbatimProse, [
    foldedRange,
  ]);
  return verbatimProse.slice(range.start, range.end).replace(/\s+/g, ' ');
}
