import {NO_ROLES, type KeywordTable, type Roles} from './keywordTable';
import {ENGLISH} from './languages/english';
import type {Token} from './token';

/** Shorter keywords, code keywords aside, are also words of other languages. */
const MIN_DISTINCTIVE_LENGTH = 7;
const COPULA_ROLES: Roles = {...NO_ROLES, copula: true};
const CODE_NOUN_ROLES: Roles = {...NO_ROLES, codeNoun: true};

/** The tables of the languages that `tokens` has a distinctive keyword of. */
function detectLanguages(tokens: Token[]): KeywordTable[] {
  const tables: KeywordTable[] = [];
  tokens.forEach(({term, roles}) => {
    // English keywords appear in every language, so they identify none.
    if (
      term &&
      (roles.otpNoun ||
        roles.codeNoun ||
        roles.passwordNoun ||
        roles.authentication ||
        term.text.length >= MIN_DISTINCTIVE_LENGTH) &&
      !term.tables.includes(ENGLISH)
    ) {
      tables.push(...term.tables);
    }
  });
  return [...new Set(tables)];
}

/** Gives each ambiguous word its role when the text is in the word's language. */
export function resolveAmbiguousWords(tokens: Token[]) {
  let languages: KeywordTable[] | undefined;
  for (let index = 0, token = tokens[0]; token; token = tokens[++index]) {
    const {roles, term} = token;
    if (roles.ambiguousCopula || roles.ambiguousCodeNoun) {
      languages ??= detectLanguages(tokens);
      if (languages.some(table => term?.ambiguousTables.includes(table))) {
        tokens[index] = {
          ...token,
          roles: roles.ambiguousCopula ? COPULA_ROLES : CODE_NOUN_ROLES,
        };
      }
    }
  }
}
