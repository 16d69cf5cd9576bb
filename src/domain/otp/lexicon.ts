import {foldText} from '../text/foldText';
import {
  NO_ROLES,
  type KeywordRole,
  type KeywordTable,
  type Roles,
} from './keywordTable';
import {KEYWORD_TABLES} from './keywordTables';

/** A folded keyword, with the roles that all `tables` together give it. */
export interface Term {
  text: string;
  roles: Roles;
  tables: KeywordTable[];
  /** The tables that list the term in an ambiguous role. */
  ambiguousTables: KeywordTable[];
}

interface Lexicon {
  /** Single words without a wildcard. */
  exactTerms: Map<string, Term>;
  /** Phrases by their last word, then by their leading words. */
  phraseTerms: Map<string, Map<string, Term>>;
  /** `prefix*` terms by their first `PREFIX_KEY_LENGTH` letters. */
  prefixTerms: Map<string, Term[]>;
  /** `*suffix` terms by their last `SUFFIX_KEY_LENGTH` letters. */
  suffixTerms: Map<string, Term[]>;
  /** Terms of unspaced scripts by their first character. */
  unspacedTerms: Map<string, Term[]>;
}

const PREFIX_KEY_LENGTH = 4;
export const SUFFIX_KEY_LENGTH = 3;
/** Thai, Hangul, kana and Han, as the ranges of a character class. */
export const UNSPACED_SCRIPTS =
  '\\u0e00-\\u0e7f\\u3041-\\u30fa\\u30fc\\u3400-\\u9fff\\uac00-\\ud7af';

/**
 * Whether the folded `word` is in one of `UNSPACED_SCRIPTS`. The letters of the
 * other supported scripts all sort before Thai.
 */
export function isUnspaced(word: string): boolean {
  return word >= '\u0e00';
}

function collectTerms(): Map<string, Term> {
  const terms = new Map<string, Term>();
  for (const table of KEYWORD_TABLES) {
    for (const role of Object.keys(table) as KeywordRole[]) {
      for (const keyword of foldText(table[role] ?? '').split(',')) {
        const text = keyword.trim();
        let term = terms.get(text);
        if (!term) {
          term = {text, roles: {...NO_ROLES}, tables: [], ambiguousTables: []};
          terms.set(text, term);
        }
        term.roles[role] = true;
        (role.startsWith('ambiguous')
          ? term.ambiguousTables
          : term.tables
        ).push(table);
      }
    }
  }
  return terms;
}

/** Keeps each bucket sorted by descending length, so the longest term wins. */
function addToBucket(buckets: Map<string, Term[]>, key: string, term: Term) {
  const bucket = buckets.get(key);
  if (bucket) {
    bucket.push(term);
    bucket.sort((first, second) => second.text.length - first.text.length);
  } else {
    buckets.set(key, [term]);
  }
}

function addTerm(lexicon: Lexicon, term: Term) {
  const {text} = term;
  if (text.endsWith('*')) {
    const key = text.slice(0, PREFIX_KEY_LENGTH);
    addToBucket(lexicon.prefixTerms, key, {...term, text: text.slice(0, -1)});
  } else if (text.startsWith('*')) {
    const key = text.slice(-SUFFIX_KEY_LENGTH);
    addToBucket(lexicon.suffixTerms, key, {...term, text: text.slice(1)});
  } else if (isUnspaced(text)) {
    addToBucket(lexicon.unspacedTerms, text.charAt(0), term);
  } else if (text.includes(' ')) {
    const lastSpaceIndex = text.lastIndexOf(' ');
    const lastWord = text.slice(lastSpaceIndex + 1);
    const phrases =
      lexicon.phraseTerms.get(lastWord) ?? new Map<string, Term>();
    phrases.set(text.slice(0, lastSpaceIndex), term);
    lexicon.phraseTerms.set(lastWord, phrases);
  } else {
    lexicon.exactTerms.set(text, term);
  }
}

function findPrefixTerm(lexicon: Lexicon, word: string): Term | undefined {
  return lexicon.prefixTerms
    .get(word.slice(0, PREFIX_KEY_LENGTH))
    ?.find(term => word.startsWith(term.text));
}

function buildLexicon(): Lexicon {
  const lexicon: Lexicon = {
    exactTerms: new Map(),
    phraseTerms: new Map(),
    prefixTerms: new Map(),
    suffixTerms: new Map(),
    unspacedTerms: new Map(),
  };
  collectTerms().forEach(term => addTerm(lexicon, term));
  // An exact match is found first, so it also needs the roles of its prefix.
  lexicon.exactTerms.forEach(term => {
    const prefixRoles = findPrefixTerm(lexicon, term.text)?.roles;
    if (prefixRoles) {
      for (const role of Object.keys(prefixRoles) as KeywordRole[]) {
        term.roles[role] ||= prefixRoles[role];
      }
    }
  });
  return lexicon;
}

let cachedLexicon: Lexicon | undefined;

/** The index of all keyword tables, built on first use. */
export function getLexicon(): Lexicon {
  cachedLexicon ??= buildLexicon();
  return cachedLexicon;
}

/** The term that matches the folded `word` exactly or by prefix. */
export function findTerm(word: string): Term | undefined {
  const lexicon = getLexicon();
  return lexicon.exactTerms.get(word) ?? findPrefixTerm(lexicon, word);
}
