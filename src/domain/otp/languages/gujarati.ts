import type {KeywordTable} from '../keywordTable';

export const GUJARATI: KeywordTable = {
  otpNoun: 'ઓટીપી',
  codeNoun: 'કોડ',
  authentication: 'ચકાસણી',
  minute: 'મિનિટ',
};
