import {isInstruction} from '../isInstruction';
import type {MessageAnalysis} from '../messageAnalysis';
import type {PhraseMatch} from '../phrases/matchPhrases';
import {createPhraseFinding, getScoredPoints} from './findings';
import type {Finding, SignalContext} from './riskSignal';

const SECRET_POINTS = 30;
const DETAILS_POINTS = 20;

/** The message asks for card secrets in a reply, or for personal details through a link. */
export function detectDetailsRequest(
  analysis: MessageAnalysis,
  context: SignalContext,
): Finding[] {
  if (analysis.senderRole === 'contact') {
    return [];
  }
  const request = analysis.phrases.find(
    phrase =>
      isRequest(analysis, phrase) &&
      getScoredPoints(context, phrase) === 0 &&
      isInstruction(analysis.tokens, phrase.start),
  );
  if (!request) {
    return [];
  }
  const points =
    request.group === 'secretRequest' ? SECRET_POINTS : DETAILS_POINTS;
  return [
    createPhraseFinding(analysis, request, {reason: 'details_request', points}),
  ];
}

function isRequest(
  {unverifiedLinks}: MessageAnalysis,
  {group}: PhraseMatch,
): boolean {
  return (
    group === 'secretRequest' ||
    (group === 'detailsRequest' &&
      unverifiedLinks.some(link => link.hostClass !== 'businessShortener'))
  );
}
