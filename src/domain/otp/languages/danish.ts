import type {KeywordTable} from '../keywordTable';

export const DANISH: KeywordTable = {
  codeNoun: 'kode, koden, *kode, *koden',
  otpQualifier: 'engangs, sikkerheds',
  authentication: 'bekræft*',
  nonOtpQualifier: 'rabat, fejl',
  ambiguousCopula: 'er',
  validity: 'gyldig, udløber',
  minute: 'minutter',
};
