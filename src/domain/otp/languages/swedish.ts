import type {KeywordTable} from '../keywordTable';

export const SWEDISH: KeywordTable = {
  codeNoun: 'kod, koden, *kod, *koden',
  passwordNoun: 'lösenord, *lösenord',
  otpQualifier: 'engångs, säkerhets',
  authentication: 'bekräft*, inloggning*, logga in',
  nonOtpQualifier: 'rabatt, kampanj, fel, boknings, port',
  currency: 'kr',
  copula: 'är',
  filler: 'din',
  validity: 'giltig, gäller',
  minute: 'minuter',
};
