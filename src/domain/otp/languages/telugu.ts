import type {KeywordTable} from '../keywordTable';

export const TELUGU: KeywordTable = {
  otpNoun: 'ఓటీపీ, ఓటిపి',
  codeNoun: 'కోడ్',
  authentication: 'ధృవీకరణ, లాగిన్',
  nonOtpContext: 'తగ్గింపు',
  currency: 'రూ',
  filler: 'మీ',
  validity: 'చెల్లు*',
  minute: 'నిమిష*',
};
