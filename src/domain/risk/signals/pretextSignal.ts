import {isStranger} from '../getSenderRole';
import type {HostClass} from '../hosts/classifyHost';
import {isEverydayMessage} from '../isEverydayMessage';
import type {MessageAnalysis} from '../messageAnalysis';
import {findPhrase} from '../phrases/findPhrases';
import type {PhraseMatch} from '../phrases/matchPhrases';
import type {PhraseGroup} from '../phrases/phraseList';
import type {ReasonCode} from '../reasonCodes';
import {createPhraseFinding, getScoredPoints, hasReason} from './findings';
import {OFFER_GROUPS, PRETEXTS, TOPICS, type ReasonTable} from './pretexts';
import type {Finding, SignalContext} from './riskSignal';

const FULL_POINTS = 30;
/** Too few to warn without a second signal. */
const REDUCED_POINTS = 20;
const TOPIC_POINTS = 10;

const DECEPTIVE_LINK_REASONS: ReasonCode[] = [
  'ip_link',
  'lookalike_link',
  'risky_domain',
  'disguised_link',
];

/** A genuine code comes with "if this was not you" and "to verify your account". */
const OTP_BOILERPLATE_GROUPS = new Set<PhraseGroup>([
  'activityPretext',
  'verificationPretext',
]);

/** Businesses of every kind use these, so they say little about who is writing. */
const NEUTRAL_HOST_CLASSES = new Set<HostClass>([
  'shortener',
  'businessShortener',
  'chat',
]);

/**
 * A story that scams tell. Genuine senders report locked cards and missed parcels too, so the
 * points depend on where the message sends its reader.
 */
export function detectPretext(
  analysis: MessageAnalysis,
  context: SignalContext,
): Finding[] {
  if (analysis.senderRole === 'contact') {
    return [];
  }
  const pretexts = scorePhrases(analysis, context, PRETEXTS, group =>
    getPretextPoints(analysis, context, group),
  );
  return pretexts.length === 0 && isTopicUnexpected(analysis, context)
    ? scorePhrases(analysis, context, TOPICS, () => TOPIC_POINTS)
    : pretexts;
}

function getPretextPoints(
  analysis: MessageAnalysis,
  context: SignalContext,
  group: PhraseGroup,
): number {
  if (hasReason(context, DECEPTIVE_LINK_REASONS)) {
    return FULL_POINTS;
  }
  const hasBrandMismatch = hasReason(context, ['brand_mismatch']);
  const isBoilerplate = context.isOtp && OTP_BOILERPLATE_GROUPS.has(group);
  const isConversation =
    !OFFER_GROUPS.has(group) && findPhrase(analysis, 'personalTone');
  if (!hasBrandMismatch && (isBoilerplate || isConversation)) {
    return 0;
  }
  if (analysis.unverifiedLinks.length > 0) {
    return getPointsWithLink(analysis, group);
  }
  return context.isOtp ? 0 : getPointsWithoutLink(analysis, group);
}

function getPointsWithLink(
  analysis: MessageAnalysis,
  group: PhraseGroup,
): number {
  const {senderRole} = analysis;
  if (!hasUnknownSite(analysis)) {
    return senderRole === 'registered' ? 0 : REDUCED_POINTS;
  }
  // Banks and licensed bookmakers advertise loans and bets, though not from private numbers.
  const isLikelyBusiness =
    senderRole === 'registered' ||
    (group === 'moneyPretext' && !isStranger(senderRole));
  return isLikelyBusiness ? REDUCED_POINTS : FULL_POINTS;
}

function getPointsWithoutLink(
  analysis: MessageAnalysis,
  group: PhraseGroup,
): number {
  const {senderRole, callbackAddress, phrases} = analysis;
  if (!isStranger(senderRole)) {
    const isWindfall = group === 'prizePretext' || group === 'jobPretext';
    return isWindfall && callbackAddress !== null && senderRole !== 'registered'
      ? REDUCED_POINTS
      : 0;
  }
  // A stranger's sales pitch needs no link: it repeats its promise and waits for a reply.
  if (
    OFFER_GROUPS.has(group) &&
    hasSeparatePhrases(phrases.filter(phrase => phrase.group === group))
  ) {
    return FULL_POINTS;
  }
  return callbackAddress === null ? 0 : REDUCED_POINTS;
}

function hasSeparatePhrases([first, ...others]: PhraseMatch[]): boolean {
  return first !== undefined && others.some(({start}) => start >= first.end);
}

/** Whether a stranger writes about accounts, parcels or prizes with a link. */
function isTopicUnexpected(
  analysis: MessageAnalysis,
  context: SignalContext,
): boolean {
  return (
    !context.isOtp &&
    isStranger(analysis.senderRole) &&
    hasUnknownSite(analysis) &&
    !isEverydayMessage(analysis)
  );
}

function hasUnknownSite({unverifiedLinks}: MessageAnalysis): boolean {
  return unverifiedLinks.some(
    ({hostClass}) => !NEUTRAL_HOST_CLASSES.has(hostClass),
  );
}

/** Returns the best finding per reason. Words that are already scored add only the difference. */
function scorePhrases(
  analysis: MessageAnalysis,
  context: SignalContext,
  reasons: ReasonTable,
  getPoints: (group: PhraseGroup) => number,
): Finding[] {
  const phrases = analysis.phrases.filter(({group}) => reasons[group]);
  if (phrases.length === 0) {
    return [];
  }
  const findings = new Map<ReasonCode, Finding>();
  const pointsByGroup = new Map<PhraseGroup, number>();
  for (const phrase of phrases) {
    const reason = reasons[phrase.group];
    if (reason) {
      const groupPoints =
        pointsByGroup.get(phrase.group) ?? getPoints(phrase.group);
      pointsByGroup.set(phrase.group, groupPoints);
      const points = groupPoints - getScoredPoints(context, phrase);
      if (points > (findings.get(reason)?.points ?? 0)) {
        findings.set(
          reason,
          createPhraseFinding(analysis, phrase, {reason, points}),
        );
      }
    }
  }
  return [...findings.values()];
}
