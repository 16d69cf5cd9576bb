import type {ClassifiedLink, MessageAnalysis} from '../messageAnalysis';
import {detectBrandMismatch} from './brandMismatchSignal';
import {detectCodeRequest} from './codeRequestSignal';
import {detectDetailsRequest} from './detailsRequestSignal';
import {detectDisguisedText} from './disguisedTextSignal';
import {
  detectAppDownload,
  detectDeceptiveHost,
  detectDisguisedLink,
  detectHiddenDestination,
  detectDisposableLink,
} from './linkSignals';
import {detectLookalikeSender} from './lookalikeSenderSignal';
import {detectPaymentRequest, detectUrgency} from './pressureSignals';
import {detectPretext} from './pretextSignal';
import type {RiskSignal} from './riskSignal';
import {
  detectCallback,
  detectNewNumber,
  detectStrangerLink,
} from './strangerSignals';

/** Every signal, in the order in which it runs and its reasons are listed. */
const RISK_SIGNALS: readonly RiskSignal[] = [
  // The four base signals apply to every sender, and come first so that they keep their points.
  detectHiddenDestination,
  detectUrgency,
  detectPaymentRequest,
  detectLookalikeSender,

  detectCodeRequest,
  detectDeceptiveHost,
  detectAppDownload,
  detectDisguisedLink,
  detectDisguisedText,
  detectBrandMismatch,

  // These depend on the findings above them.
  detectPretext,
  detectDetailsRequest,
  detectNewNumber,
  detectDisposableLink,
  detectCallback,
  detectStrangerLink,
];

/** The signals that trigger only on a web link that is not official. */
const LINK_SIGNALS = new Set([
  detectHiddenDestination,
  detectDeceptiveHost,
  detectAppDownload,
  detectDisguisedLink,
  detectBrandMismatch,
  detectDisposableLink,
  detectStrangerLink,
]);

const TEXT_SIGNALS = RISK_SIGNALS.filter(signal => !LINK_SIGNALS.has(signal));

/** The only signals that need neither a phrase nor a link. */
const SPELLING_SIGNALS = [detectLookalikeSender, detectDisguisedText];

/** Returns the signals that can trigger on `analysis`. For most messages these are few. */
export function selectSignals({
  phrases,
  webLinks,
}: MessageAnalysis): readonly RiskSignal[] {
  if (webLinks.some(isUnofficial)) {
    return RISK_SIGNALS;
  }
  return phrases.length > 0 ? TEXT_SIGNALS : SPELLING_SIGNALS;
}

function isUnofficial({hostClass}: ClassifiedLink): boolean {
  return hostClass !== 'official';
}
