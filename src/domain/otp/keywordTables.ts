import type {KeywordTable} from './keywordTable';
import {ARABIC} from './languages/arabic';
import {BENGALI} from './languages/bengali';
import {CHINESE} from './languages/chinese';
import {CZECH} from './languages/czech';
import {DANISH} from './languages/danish';
import {DUTCH} from './languages/dutch';
import {ENGLISH} from './languages/english';
import {ESTONIAN} from './languages/estonian';
import {FILIPINO} from './languages/filipino';
import {FINNISH} from './languages/finnish';
import {FRENCH} from './languages/french';
import {GERMAN} from './languages/german';
import {GREEK} from './languages/greek';
import {GUJARATI} from './languages/gujarati';
import {HEBREW} from './languages/hebrew';
import {HINDI} from './languages/hindi';
import {HUNGARIAN} from './languages/hungarian';
import {INDONESIAN} from './languages/indonesian';
import {ITALIAN} from './languages/italian';
import {JAPANESE} from './languages/japanese';
import {KANNADA} from './languages/kannada';
import {KAZAKH} from './languages/kazakh';
import {KOREAN} from './languages/korean';
import {LATVIAN} from './languages/latvian';
import {LITHUANIAN} from './languages/lithuanian';
import {MALAY} from './languages/malay';
import {MALAYALAM} from './languages/malayalam';
import {MARATHI} from './languages/marathi';
import {NORWEGIAN} from './languages/norwegian';
import {PERSIAN} from './languages/persian';
import {POLISH} from './languages/polish';
import {PORTUGUESE} from './languages/portuguese';
import {ROMANIAN} from './languages/romanian';
import {RUSSIAN} from './languages/russian';
import {SPANISH} from './languages/spanish';
import {SWAHILI} from './languages/swahili';
import {SWEDISH} from './languages/swedish';
import {TAMIL} from './languages/tamil';
import {TELUGU} from './languages/telugu';
import {THAI} from './languages/thai';
import {TURKISH} from './languages/turkish';
import {UKRAINIAN} from './languages/ukrainian';
import {URDU} from './languages/urdu';
import {UZBEK} from './languages/uzbek';
import {VIETNAMESE} from './languages/vietnamese';

export const KEYWORD_TABLES: readonly KeywordTable[] = [
  ARABIC,
  BENGALI,
  CHINESE,
  CZECH,
  DANISH,
  DUTCH,
  ENGLISH,
  ESTONIAN,
  FILIPINO,
  FINNISH,
  FRENCH,
  GERMAN,
  GREEK,
  GUJARATI,
  HEBREW,
  HINDI,
  HUNGARIAN,
  INDONESIAN,
  ITALIAN,
  JAPANESE,
  KANNADA,
  KAZAKH,
  KOREAN,
  LATVIAN,
  LITHUANIAN,
  MALAY,
  MALAYALAM,
  MARATHI,
  NORWEGIAN,
  PERSIAN,
  POLISH,
  PORTUGUESE,
  ROMANIAN,
  RUSSIAN,
  SPANISH,
  SWAHILI,
  SWEDISH,
  TAMIL,
  TELUGU,
  THAI,
  TURKISH,
  UKRAINIAN,
  URDU,
  UZBEK,
  VIETNAMESE,
];
