import type {KeywordTable} from '../keywordTable';

export const UZBEK: KeywordTable = {
  codeNoun: 'kod, kodi, kodingiz, kodni, коди',
  passwordNoun: 'parol',
  authentication: 'tasdiqla*, kirish, тасдиқла*',
  nonOtpContext: 'chegirma*',
  secrecy: 'hech kimga',
  minute: 'daqiqa*',
};
