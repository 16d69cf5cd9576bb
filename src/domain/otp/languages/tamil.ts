import type {KeywordTable} from '../keywordTable';

export const TAMIL: KeywordTable = {
  otpNoun: 'ஓடிபி',
  codeNoun: 'குறியீ*',
  passwordNoun: 'கடவுச்சொல்',
  authentication: 'சரிபார்*, உள்நுழை*',
  nonOtpContext: 'தள்ளுபடி',
  currency: 'ரூ',
  filler: 'உங்கள்',
  validity: 'செல்லு*',
  minute: 'நிமிட*',
};
