import {BRANDS} from '../brands/brandDirectory';
import {matchPhrases, type PhraseMatch} from './matchPhrases';
import {buildPhraseIndex, type PhraseIndex} from './phraseIndex';
import type {PhraseGroup} from './phraseList';
import {PHRASE_LISTS} from './phraseLists';

/** The groups that count in a message with no link, no number to call and no stranger behind it. */
const BASE_GROUPS = new Set<string>([
  'urgency',
  'paymentRequest',
  'codeRequest',
  'pronounRequest',
  'codeMention',
  'courierMention',
  'secretRequest',
  'newNumberPretext',
  'familyGreeting',
] satisfies PhraseGroup[]);

// Each index is built on first use, to keep it out of the app's start.
let baseIndex: PhraseIndex | undefined;
let fullIndex: PhraseIndex | undefined;

/** Returns the phrases of every group and language in `tokens`. */
export function findAllPhrases(tokens: string[]): PhraseMatch[] {
  fullIndex ??= buildPhraseIndex([
    ...PHRASE_LISTS,
    {brand: Object.keys(BRANDS).map(getBrandPattern)},
  ]);
  return matchPhrases(fullIndex, tokens);
}

/** Returns only the phrases of `BASE_GROUPS`, in a fraction of the time. */
export function findBasePhrases(tokens: string[]): PhraseMatch[] {
  baseIndex ??= buildPhraseIndex(
    PHRASE_LISTS.map(phraseList =>
      Object.fromEntries(
        Object.entries(phraseList).filter(([group]) => BASE_GROUPS.has(group)),
      ),
    ),
  );
  return matchPhrases(baseIndex, tokens);
}

/** Returns the first phrase of `group`. */
export function findPhrase(
  {phrases}: {phrases: PhraseMatch[]},
  group: PhraseGroup,
): PhraseMatch | undefined {
  return phrases.find(phrase => phrase.group === group);
}

/** "Royal Mail" is also written "RoyalMail". */
function getBrandPattern(name: string): string {
  const words = name.split(/[ -]/);
  return words.length === 1 ? name : `${words.join('-')}|${words.join('')}`;
}
