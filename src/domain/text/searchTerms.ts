import {foldText} from './foldText';

/** Returns the distinct folded words of `query`; none when it is blank. */
export function getSearchTerms(query: string): string[] {
  return [...new Set(foldText(query).match(/\S+/g))];
}
