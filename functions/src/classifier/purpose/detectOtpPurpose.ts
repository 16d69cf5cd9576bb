import {createCodePattern} from '../../../../src/domain/redaction/createCodePattern';
import {foldText} from '../../../../src/domain/text/foldText';
import type {OtpPurpose} from '../../../../src/domain/verdict';
import {KEYWORD_PATTERNS} from './keywordPatterns';

/** A period ends a sentence only before a space, and not after an abbreviation such as "Rs." */
const SENTENCE_END = /(?<!\b(?:rs|no|nr|ref))\.\s|[!?\n।。؟]/;
const CLAUSE_END = /[,;،、]/;
const CURRENCY = String.raw`[$£€₹₱¥]|\b(?:rs|inr|usd|gbp|eur|aud|cad|php|aed|sgd|thb|rm|rp|ngn|pkr)`;
const AMOUNT = new RegExp(
  String.raw`(?:${CURRENCY})\.? ?\d|\d ?(?:${CURRENCY})(?![a-z])`,
);

/** Returns what `otpCode` authorizes, according to the message `prose` (its text without links). */
export function detectOtpPurpose(prose: string, otpCode: string): OtpPurpose {
  const codePattern = createCodePattern(foldText(otpCode));
  const hasCode = (text: string) => text.search(codePattern) !== -1;
  const sentences = foldText(prose)
    .split(SENTENCE_END)
    .map(sentence => removeAdvice(sentence, hasCode));

  // The sentence that holds the code is the best evidence of its purpose.
  for (const group of [sentences.filter(hasCode), sentences]) {
    const purpose = findStatedPurpose(group);
    if (purpose) {
      return purpose;
    }
  }
  return sentences.some(sentence => AMOUNT.test(sentence))
    ? 'payment'
    : 'unknown';
}

function removeAdvice(
  sentence: string,
  hasCode: (text: string) => boolean,
): string {
  const adviceIndex = sentence.search(KEYWORD_PATTERNS.advice);
  if (adviceIndex === -1) {
    return sentence;
  }
  if (!hasCode(sentence)) {
    return '';
  }
  if (hasCode(sentence.slice(0, adviceIndex))) {
    return sentence.slice(0, adviceIndex);
  }
  return sentence
    .split(CLAUSE_END)
    .filter(clause => hasCode(clause) || !KEYWORD_PATTERNS.advice.test(clause))
    .join(',');
}

/** The more specific purpose wins: "reset your login password" is an account change. */
function findStatedPurpose(sentences: string[]): OtpPurpose | undefined {
  if (sentences.some(statesAccountChange)) {
    return 'account_change';
  }
  return (['delivery', 'payment', 'signup', 'login'] as const).find(purpose =>
    sentences.some(sentence => KEYWORD_PATTERNS[purpose].test(sentence)),
  );
}

function statesAccountChange(sentence: string): boolean {
  const {accountChange, changeVerb, setting} = KEYWORD_PATTERNS;
  return (
    accountChange.test(sentence) ||
    (changeVerb.test(sentence) && setting.test(sentence))
  );
}
