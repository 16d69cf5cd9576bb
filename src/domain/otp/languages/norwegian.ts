import type {KeywordTable} from '../keywordTable';

export const NORWEGIAN: KeywordTable = {
  codeNoun: 'kode',
  passwordNoun: 'passord, *passord',
  otpQualifier: 'sikkerhets',
  authentication: 'bekreft*, innlogging*',
  nonOtpQualifier: 'feil',
  ambiguousCopula: 'er',
  validity: 'utløper',
};
