import {AMBIGUOUS_BRAND_NAMES} from '../brands/brandDirectory';
import type {HostClass} from '../hosts/classifyHost';
import {isEverydayMessage} from '../isEverydayMessage';
import type {MessageAnalysis} from '../messageAnalysis';
import type {PhraseMatch} from '../phrases/matchPhrases';
import {createPhraseFinding} from './findings';
import type {Finding} from './riskSignal';

const MENTION_POINTS = 20;
const SIGNATURE_POINTS = 30;

/** An opening such as "Elm Bank Alert:" or "[Elm Bank]". */
const SENDER_LABEL = /^[^:：\]\n]{2,24}[:：\]]/;

/** A shortener may lead to the brand, and a lookalike host is already scored for imitating it. */
const UNRELATED_HOST_CLASSES = new Set<HostClass>([
  'unknown',
  'lowCost',
  'highAbuse',
  'ip',
]);

/** Before a brand, these make it a partner rather than the sender: "shipped via UPS". */
const PARTNER_WORDS = new Set([
  'a',
  'an',
  'and',
  'at',
  'by',
  'for',
  'in',
  'on',
  'or',
  'the',
  'through',
  'to',
  'using',
  'via',
  'with',
  'free',
]);

/** After an ambiguous name, these show that the brand is meant: "your Chase card". */
const PRODUCT_WORDS = new Set([
  'account',
  'alert',
  'bank',
  'card',
  'fraud',
  'id',
  'online',
  'package',
  'parcel',
  'pay',
  'security',
  'support',
  'wallet',
]);

/** The message speaks for a brand, but links to a site that is not the brand's. */
export function detectBrandMismatch(analysis: MessageAnalysis): Finding[] {
  const {unverifiedLinks, senderRole, phrases, tokens, prose} = analysis;
  const link = unverifiedLinks.find(({hostClass}) =>
    UNRELATED_HOST_CLASSES.has(hostClass),
  );
  if (!link || senderRole === 'contact') {
    return [];
  }
  const brand = phrases.find(
    phrase => phrase.group === 'brand' && isSpeaker(tokens, phrase),
  );
  if (!brand) {
    return [];
  }
  const isSignature =
    brand.start === 0 &&
    SENDER_LABEL.test(prose) &&
    senderRole !== 'registered' &&
    !isEverydayMessage(analysis);
  const points = isSignature ? SIGNATURE_POINTS : MENTION_POINTS;
  return [
    {
      ...createPhraseFinding(analysis, brand, {
        reason: 'brand_mismatch',
        points,
      }),
      riskyLink: link.text,
    },
  ];
}

function isSpeaker(tokens: string[], {start, end}: PhraseMatch): boolean {
  if (start === 0) {
    return true;
  }
  return (
    !PARTNER_WORDS.has(tokens[start - 1] ?? '') &&
    (!AMBIGUOUS_BRAND_NAMES.has(tokens[start] ?? '') ||
      PRODUCT_WORDS.has(tokens[end] ?? ''))
  );
}
