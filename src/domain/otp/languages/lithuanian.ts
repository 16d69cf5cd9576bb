import type {KeywordTable} from '../keywordTable';

export const LITHUANIAN: KeywordTable = {
  codeNoun: 'kodas, kodą',
  passwordNoun: 'slaptažodis',
  authentication: 'patvirtin*, prisijung*',
  nonOtpQualifier: 'nuolaidos, pašto, įmokos',
  ambiguousCopula: 'yra',
  filler: 'jūsų',
  validity: 'galioja',
};
