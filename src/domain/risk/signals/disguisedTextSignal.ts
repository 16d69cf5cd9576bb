import {BRANDS} from '../brands/brandDirectory';
import {getSkeleton} from '../getSkeleton';
import type {MessageAnalysis} from '../messageAnalysis';
import type {Finding} from './riskSignal';

const POINTS = 30;
const MIN_WORD_LENGTH = 4;

/** Words that carrier filters look for, and that scams therefore misspell. */
const FILTERED_WORDS = [
  'account',
  'alert',
  'apple',
  'bank',
  'below',
  'billing',
  'block',
  'blocked',
  'bonus',
  'cancel',
  'card',
  'cash',
  'casino',
  'claim',
  'click',
  'confirm',
  'credit',
  'customer',
  'debit',
  'deliver',
  'delivery',
  'deposit',
  'details',
  'failed',
  'follow',
  'free',
  'immediately',
  'jackpot',
  'link',
  'loan',
  'locked',
  'login',
  'money',
  'online',
  'package',
  'parcel',
  'password',
  'payment',
  'please',
  'prize',
  'promo',
  'refund',
  'register',
  'reschedule',
  'reward',
  'security',
  'slot',
  'slots',
  'spin',
  'suspended',
  'transaction',
  'unlock',
  'unusual',
  'update',
  'verify',
  'visit',
  'wallet',
  'welcome',
  'winner',
  'withdraw',
  'withdrawal',
];

// Built on first use: few messages have a `DISGUISE_MARKER`.
let wordBySkeleton: Map<string, string> | undefined;

const FOREIGN_CHARACTER = String.raw`\u00ad\u0370-\u052f\u200b-\u200d\u2060\ufeff`;
/** A letter beside a digit, symbol or foreign character, or I and l swapped. */
const DISGUISE_MARKER = new RegExp(
  `[A-Za-z][0134@!$${FOREIGN_CHARACTER}][A-Za-z]|[a-z]I|[A-Z]I[a-z]|[A-Z]l[A-Z]|[\\u0370-\\u052f][A-Za-z]`,
);
const WORDS = new RegExp(
  `[A-Za-z\\d${FOREIGN_CHARACTER}]+(?:[@!$][A-Za-z\\d]+)*`,
  'g',
);

/** A filtered word or brand spelled with lookalike or invisible characters, such as "B0NUS". */
export function detectDisguisedText({
  prose,
  senderRole,
}: MessageAnalysis): Finding[] {
  if (
    senderRole === 'contact' ||
    senderRole === 'registered' ||
    !DISGUISE_MARKER.test(prose)
  ) {
    return [];
  }
  const evidence = prose.match(WORDS)?.find(isDisguisedWord);
  return evidence ? [{reason: 'disguised_text', points: POINTS, evidence}] : [];
}

function isDisguisedWord(word: string): boolean {
  if (!DISGUISE_MARKER.test(word)) {
    return false;
  }
  wordBySkeleton ??= new Map(
    [...FILTERED_WORDS, ...Object.keys(BRANDS)]
      .filter(({length}) => length >= MIN_WORD_LENGTH)
      .map(filteredWord => [
        getSkeleton(filteredWord),
        filteredWord.toLowerCase(),
      ]),
  );
  const plainWord = wordBySkeleton.get(getSkeleton(word));
  return plainWord !== undefined && plainWord !== word.toLowerCase();
}
