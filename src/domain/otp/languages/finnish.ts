import type {KeywordTable} from '../keywordTable';

export const FINNISH: KeywordTable = {
  codeNoun: 'koodi, koodisi, koodia, *koodi, *koodisi, *koodia',
  passwordNoun: 'salasana*, tunnusluku*',
  otpQualifier: 'kertakäyttö*, turva',
  authentication: 'vahvist*, varmenn*, kirjautu*',
  nonOtpQualifier: 'alennus, virhe, varaus, seuranta',
  ambiguousCopula: 'on',
  validity: 'voimassa, vanhenee',
  minute: 'minuut*',
};
