import type {KeywordTable} from '../keywordTable';

export const SWAHILI: KeywordTable = {
  otpNoun: 'namba ya siri, nambari ya siri',
  codeNoun: 'msimbo, namba yako, nambari yako',
  passwordNoun: 'nenosiri',
  authentication: 'uthibitish*, kuthibitisha',
  ambiguousCopula: 'ni',
  filler: 'ya, wa, wako, yako',
};
