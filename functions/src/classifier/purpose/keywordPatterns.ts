import {foldText} from '../../../../src/domain/text/foldText';
import {ASIA_AND_AFRICA_KEYWORDS} from './languages/asiaAndAfrica';
import {EASTERN_EUROPE_KEYWORDS} from './languages/easternEurope';
import {ENGLISH_KEYWORDS} from './languages/english';
import {WESTERN_EUROPE_KEYWORDS} from './languages/westernEurope';
import type {PurposeKeywords} from './purposeKeywords';

type KeywordRole = keyof PurposeKeywords;

const KEYWORD_TABLES = [
  ENGLISH_KEYWORDS,
  ...Object.values(WESTERN_EUROPE_KEYWORDS),
  ...Object.values(EASTERN_EUROPE_KEYWORDS),
  ...Object.values(ASIA_AND_AFRICA_KEYWORDS),
];

/** Scripts that attach particles to a word, or have no spaces between words. */
const UNDELIMITED_SCRIPT =
  /[\u0590-\u06ff\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;
const DELIMITED_LETTER = String.raw`[a-z\u0370-\u052f\u0900-\u0dff]`;

export const KEYWORD_PATTERNS: Record<KeywordRole, RegExp> = {
  login: compileRole('login'),
  payment: compileRole('payment'),
  signup: compileRole('signup'),
  delivery: compileRole('delivery'),
  accountChange: compileRole('accountChange'),
  changeVerb: compileRole('changeVerb'),
  setting: compileRole('setting'),
  advice: compileRole('advice'),
};

/** Compiles the keywords of `role` in all languages to one pattern for folded text. */
function compileRole(role: KeywordRole): RegExp {
  const keywords = KEYWORD_TABLES.flatMap(table => table[role].split(', '));
  return new RegExp(keywords.map(foldText).map(compileKeyword).join('|'));
}

function compileKeyword(keyword: string): string {
  const body = keyword.replaceAll('*', '').replaceAll(' ', '[ -]');
  if (UNDELIMITED_SCRIPT.test(keyword)) {
    return body;
  }
  const start = keyword.startsWith('*') ? '' : `(?<!${DELIMITED_LETTER})`;
  const end = keyword.endsWith('*') ? '' : `(?!${DELIMITED_LETTER})`;
  return start + body + end;
}
