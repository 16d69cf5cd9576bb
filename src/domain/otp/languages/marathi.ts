import type {KeywordTable} from '../keywordTable';

export const MARATHI: KeywordTable = {
  authentication: 'पडताळणी',
  copula: 'आहे',
  filler: 'तुमचा, आपला',
  minute: 'मिनिट*',
};
