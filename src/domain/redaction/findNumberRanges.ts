import type {TextRange} from '../text/textRange';
import {findRanges} from './textRanges';

/** Four or more digits with any spacing, punctuation or symbols between them: "482 913", "48/29/13". */
const NUMBER =
  /\d(?:[\s\p{P}\p{S}\p{M}\p{Lm}\p{Default_Ignorable_Code_Point}]*\d){3,}/gu;
/** "12/03" or "18:30". */
const SHORT_DATE_OR_TIME = /^(?:[0-3]\d\/[0-3]\d|[0-2]\d:[0-5]\d)$/;

/** Finds what could be a code or a card, account or phone number in the output of `foldCharacters`. */
export function findNumberRanges(foldedText: string): TextRange[] {
  return findRanges(
    foldedText,
    NUMBER,
    number => !SHORT_DATE_OR_TIME.test(number),
  );
}
