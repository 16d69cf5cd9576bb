import type {ClassifiedLink, MessageAnalysis} from '../messageAnalysis';
import type {PhraseMatch} from '../phrases/matchPhrases';
import {quotePhrase} from '../quotePhrase';
import type {ReasonCode} from '../reasonCodes';
import type {Finding, SignalContext} from './riskSignal';

export type Score = Pick<Finding, 'reason' | 'points'>;

export function createLinkFinding(
  {text}: ClassifiedLink,
  {reason, points}: Score,
): Finding {
  return {reason, points, evidence: text, riskyLink: text};
}

export function createPhraseFinding(
  analysis: MessageAnalysis,
  phrase: PhraseMatch,
  {reason, points}: Score,
): Finding {
  return {reason, points, phrase, evidence: quotePhrase(analysis, phrase)};
}

/** Returns the points that earlier signals gave to any word of `phrase`. */
export function getScoredPoints(
  {earlierFindings}: SignalContext,
  {start, end}: PhraseMatch,
): number {
  return earlierFindings.reduce(
    (sum, {phrase, points}) =>
      phrase && phrase.start < end && start < phrase.end ? sum + points : sum,
    0,
  );
}

export function hasReason(
  {earlierFindings}: SignalContext,
  reasons: readonly ReasonCode[],
): boolean {
  return earlierFindings.some(({reason}) => reasons.includes(reason));
}
