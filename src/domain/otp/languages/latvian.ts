import type {KeywordTable} from '../keywordTable';

export const LATVIAN: KeywordTable = {
  codeNoun: 'kods',
  authentication: 'apstiprin*',
  nonOtpQualifier: 'atlaides',
  ambiguousCopula: 'ir',
  validity: 'derīgs',
};
