import type {KeywordTable} from '../keywordTable';

export const MALAYALAM: KeywordTable = {
  otpNoun: 'ഒടിപി',
  codeNoun: 'കോഡ്',
};
