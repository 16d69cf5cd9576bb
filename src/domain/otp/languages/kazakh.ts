import type {KeywordTable} from '../keywordTable';

export const KAZAKH: KeywordTable = {
  codeNoun: 'коды, кодыңыз',
  passwordNoun: 'құпиясөз',
  authentication: 'растау, кіру',
  nonOtpContext: 'жеңілдік*',
  secrecy: 'ешкімге',
};
