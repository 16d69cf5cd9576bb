import type {KeywordTable} from './keywordTable';
import {ENGLISH} from './languages/english';
import type {Token} from './tokenize';

/** English keywords appear in every language, so they identify none. */
function isKeywordOf(table: KeywordTable, {term, roles}: Token): boolean {
  const isCodeKeyword =
    roles.otpNoun ||
    roles.codeNoun ||
    roles.passwordNoun ||
    roles.authentication;
  return Boolean(
    isCodeKeyword &&
    term?.tables.includes(table) &&
    !term.tables.includes(ENGLISH),
  );
}

/**
 * Gives each `ambiguousCopula` the `copula` role when `tokens` has a code
 * keyword of the same language.
 */
export function resolveAmbiguousCopulas(tokens: Token[]) {
  const isDetectedByTable = new Map<KeywordTable, boolean>();
  const isDetected = (table: KeywordTable) => {
    const result =
      isDetectedByTable.get(table) ??
      tokens.some(token => isKeywordOf(table, token));
    isDetectedByTable.set(table, result);
    return result;
  };
  for (const token of tokens) {
    if (
      token.roles.ambiguousCopula &&
      token.term?.copulaTables.some(isDetected)
    ) {
      token.roles = {copula: true};
    }
  }
}
