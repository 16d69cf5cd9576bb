import {isSentenceEnd} from './tokenize';

/** Earlier in the clause, these make the phrase advice: "never share", "if anyone asks you to". */
const ADVICE_WORDS = new Set([
  'not',
  'never',
  "don't",
  'dont',
  "won't",
  'wont',
  "shouldn't",
  "doesn't",
  'nt',
  'dnt',
  'donot',
  'nobody',
  'neither',
  'nor',
  'anyone',
  'someone',
  'scammers',
  'fraudsters',
  'nunca',
  'jamas',
  'nao',
  'jamais',
  'nooit',
  'niemals',
  'nie',
  'non',
  'jangan',
  'huwag',
  'wag',
]);

/** Directly before the verb, these make someone other than the reader its subject. */
const OTHER_SUBJECT_WORDS = new Set([
  'i',
  'we',
  'they',
  'will',
  "i'll",
  "we'll",
  "they'll",
  "can't",
  'cannot',
  "couldn't",
  'unable',
  'failed',
  'automatically',
  'auto',
]);

/** These start a new clause, which an earlier negation does not reach. */
const CLAUSE_START_WORDS = new Set([
  ',',
  'just',
  'but',
  'so',
  'please',
  'pls',
  'kindly',
]);

/** After these, a comma continues a list of verbs: "never disclose, share or forward". */
const LIST_WORDS = new Set([
  'never',
  'ever',
  'disclose',
  'reveal',
  'share',
  'forward',
  'send',
  'give',
  'tell',
  'call',
  'text',
  'email',
  'sms',
]);

const MAX_CLAUSE_TOKEN_COUNT = 20;

/** Whether the verb at `verbIndex` tells the reader to act, rather than warns or reports. */
export function isInstruction(tokens: string[], verbIndex: number): boolean {
  if (OTHER_SUBJECT_WORDS.has(tokens[verbIndex - 1] ?? '')) {
    return false;
  }
  const firstIndex = Math.max(0, verbIndex - MAX_CLAUSE_TOKEN_COUNT);
  for (let index = verbIndex - 1; index >= firstIndex; index--) {
    const token = tokens[index] ?? '';
    const previousToken = tokens[index - 1] ?? '';
    if (
      ADVICE_WORDS.has(token) ||
      (previousToken === 'no' && token === 'one')
    ) {
      return false;
    }
    const continuesList = token === ',' && LIST_WORDS.has(previousToken);
    if (
      isSentenceEnd(token) ||
      (CLAUSE_START_WORDS.has(token) && !continuesList)
    ) {
      return true;
    }
  }
  return true;
}
