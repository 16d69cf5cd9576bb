import type {KeywordTable} from '../keywordTable';

export const ESTONIAN: KeywordTable = {
  codeNoun: 'kood, *kood',
  authentication: 'kinnitus*, sisselogimis*',
  nonOtpQualifier: 'soodus',
  ambiguousCopula: 'on',
  validity: 'kehtib',
};
