import {isStranger} from '../getSenderRole';
import type {HostClass} from '../hosts/classifyHost';
import {isCampaignLink} from '../hosts/isCampaignLink';
import {isEverydayMessage} from '../isEverydayMessage';
import type {ClassifiedLink, MessageAnalysis} from '../messageAnalysis';
import {findPhrase} from '../phrases/findPhrases';
import type {ReasonCode} from '../reasonCodes';
import {
  createLinkFinding,
  createPhraseFinding,
  hasReason,
  type Score,
} from './findings';
import {OFFER_REASONS, PRETEXT_REASONS} from './pretexts';
import type {Finding, SignalContext} from './riskSignal';

const HIDDEN_DESTINATION_SCORES: Partial<Record<HostClass, Score>> = {
  shortener: {reason: 'shortened_link', points: 30},
  ip: {reason: 'ip_link', points: 30},
};
const LOOKALIKE_SCORE: Score = {reason: 'lookalike_link', points: 40};
const APP_DOWNLOAD_SCORE: Score = {reason: 'app_download', points: 40};
const DISGUISE_SCORE: Score = {reason: 'disguised_link', points: 30};
const HIGH_ABUSE_SCORE: Score = {reason: 'risky_domain', points: 30};
const DISPOSABLE_SCORE: Score = {reason: 'risky_domain', points: 15};
const CHAT_SCORE: Score = {reason: 'chat_link', points: 20};

const PRETEXT_OR_BRAND_REASONS: ReasonCode[] = [
  ...PRETEXT_REASONS,
  'brand_mismatch',
];

/** The extension is matched before the path, which keeps the search linear. */
const APK_PATH = /\.x?apk(?=$|[?#])(?<=[^/]\/[^?#]*)/i;

/** A link that does not name its destination: a shortened link or a raw IP address. */
export function detectHiddenDestination({
  unverifiedLinks,
}: MessageAnalysis): Finding[] {
  return scoreLinks(
    unverifiedLinks,
    link => HIDDEN_DESTINATION_SCORES[link.hostClass],
  );
}

/** A host that imitates a trusted one, or has a suffix that mostly scams use. */
export function detectDeceptiveHost({
  unverifiedLinks,
  senderRole,
}: MessageAnalysis): Finding[] {
  return scoreLinks(unverifiedLinks, ({hostClass}) => {
    if (hostClass === 'lookalike') {
      return LOOKALIKE_SCORE;
    }
    return hostClass === 'highAbuse' && senderRole !== 'contact'
      ? HIGH_ABUSE_SCORE
      : undefined;
  });
}

export function detectAppDownload({webLinks}: MessageAnalysis): Finding[] {
  return scoreLinks(webLinks, ({url, hostClass}) =>
    hostClass !== 'official' && APK_PATH.test(url)
      ? APP_DOWNLOAD_SCORE
      : undefined,
  );
}

/** A link spelled to evade filters, or instructions for making a disabled link tappable. */
export function detectDisguisedLink(analysis: MessageAnalysis): Finding[] {
  const {unverifiedLinks, senderRole} = analysis;
  if (unverifiedLinks.length === 0 || senderRole === 'contact') {
    return [];
  }
  const instruction = findPhrase(analysis, 'linkActivation');
  return instruction
    ? [createPhraseFinding(analysis, instruction, DISGUISE_SCORE)]
    : scoreLinks(unverifiedLinks, ({isDisguised, hostClass}) =>
        isDisguised && !HIDDEN_DESTINATION_SCORES[hostClass]
          ? DISGUISE_SCORE
          : undefined,
      );
}

/** Cheap domains and chat links are common in honest messages, so they count only in context. */
export function detectDisposableLink(
  analysis: MessageAnalysis,
  context: SignalContext,
): Finding[] {
  if (analysis.unverifiedLinks.length === 0) {
    return [];
  }
  const hasPretext = hasReason(context, PRETEXT_OR_BRAND_REASONS);
  const hasOffer = hasReason(context, OFFER_REASONS);
  const isBulkMessage =
    !context.isOtp &&
    isStranger(analysis.senderRole) &&
    !isEverydayMessage(analysis);
  return scoreLinks(analysis.unverifiedLinks, link => {
    if (link.hostClass === 'chat') {
      return hasOffer ? CHAT_SCORE : undefined;
    }
    const isDisposable =
      (link.hostClass === 'lowCost' && hasPretext) ||
      (isBulkMessage && isCampaignLink(link));
    return isDisposable ? DISPOSABLE_SCORE : undefined;
  });
}

function scoreLinks(
  links: ClassifiedLink[],
  getScore: (link: ClassifiedLink) => Score | undefined,
): Finding[] {
  const findings: Finding[] = [];
  links.forEach(link => {
    const score = getScore(link);
    if (score) {
      findings.push(createLinkFinding(link, score));
    }
  });
  return findings;
}
