import type {KeywordTable} from '../keywordTable';

export const HUNGARIAN: KeywordTable = {
  codeNoun: 'kód, kódja, kódod, kódot, *kód',
  passwordNoun: 'jelszó, jelszava',
  otpQualifier: 'biztonsági, egyszer*',
  authentication: 'megerősít*, ellenőrző, hitelesít*, belépés*, bejelentkez*',
  nonOtpQualifier: 'kupon, hiba',
  nonOtpContext: 'kedvezmény*',
  currency: 'ft, huf',
  validity: 'érvényes*',
  minute: 'perc, percig',
};
