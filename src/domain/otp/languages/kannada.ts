import type {KeywordTable} from '../keywordTable';

export const KANNADA: KeywordTable = {
  otpNoun: 'ಒಟಿಪಿ, ಓಟಿಪಿ',
  codeNoun: 'ಕೋಡ್',
  authentication: 'ಪರಿಶೀಲನೆ',
};
