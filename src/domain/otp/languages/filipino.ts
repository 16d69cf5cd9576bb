import type {KeywordTable} from '../keywordTable';

export const FILIPINO: KeywordTable = {
  copula: 'ay',
  filler: 'ang, iyong, mo',
  inputVerb: 'gamitin, ilagay',
  secrecy: 'huwag, kanino',
  validity: 'sa loob',
};
