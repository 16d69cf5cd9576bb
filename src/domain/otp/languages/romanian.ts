import type {KeywordTable} from '../keywordTable';

export const ROMANIAN: KeywordTable = {
  codeNoun: 'cod, codul',
  passwordNoun: 'parola',
  otpQualifier: 'securitate, siguranță, unic, acces',
  authentication: 'autentificare, confirmare, activare, conectare',
  nonOtpQualifier: 'reducere, poștal, eroare',
  nonOtpContext: 'reducere',
  currency: 'lei, ron',
  ambiguousCopula: 'este',
  filler: 'tău, dvs',
  abbreviation: 'dvs',
  validity: 'valabil*',
  second: 'secunde',
};
