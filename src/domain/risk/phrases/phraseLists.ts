import {CHINESE} from './languages/chinese';
import {DUTCH} from './languages/dutch';
import {ENGLISH_ALARMS} from './languages/englishAlarms';
import {ENGLISH_OFFERS} from './languages/englishOffers';
import {ENGLISH_REQUESTS} from './languages/englishRequests';
import {ENGLISH_TOPICS} from './languages/englishTopics';
import {FRENCH} from './languages/french';
import {GERMAN} from './languages/german';
import {HINDI} from './languages/hindi';
import {INDONESIAN} from './languages/indonesian';
import {ITALIAN} from './languages/italian';
import {JAPANESE} from './languages/japanese';
import {PORTUGUESE} from './languages/portuguese';
import {SPANISH} from './languages/spanish';
import {TAGALOG} from './languages/tagalog';
import {THAI} from './languages/thai';
import type {PhraseList} from './phraseList';

/** All lists apply to every message, so no language needs detecting. */
export const PHRASE_LISTS: PhraseList[] = [
  ENGLISH_REQUESTS,
  ENGLISH_ALARMS,
  ENGLISH_OFFERS,
  ENGLISH_TOPICS,
  CHINESE,
  DUTCH,
  FRENCH,
  GERMAN,
  HINDI,
  INDONESIAN,
  ITALIAN,
  JAPANESE,
  PORTUGUESE,
  SPANISH,
  TAGALOG,
  THAI,
];
