import {isStranger} from '../getSenderRole';
import {isEverydayMessage} from '../isEverydayMessage';
import type {MessageAnalysis} from '../messageAnalysis';
import {findPhrase} from '../phrases/findPhrases';
import type {ReasonCode} from '../reasonCodes';
import {createPhraseFinding, hasReason} from './findings';
import {PRETEXT_REASONS} from './pretexts';
import type {Finding, SignalContext} from './riskSignal';

const PHONE_LINK_POINTS = 20;
const EMAIL_LINK_POINTS = 30;
const NEW_NUMBER_POINTS = 30;
const CALLBACK_POINTS = 20;
const THREAT_CALLBACK_POINTS = 30;

/** Friends send links from unsaved numbers too, so the sender counts only beside one of these. */
const CORROBORATING_REASONS: ReasonCode[] = [
  ...PRETEXT_REASONS,
  'ip_link',
  'lookalike_link',
  'risky_domain',
  'app_download',
  'disguised_link',
  'disguised_text',
];

/** An unverified link from a phone number or e-mail address that is not a contact. */
export function detectStrangerLink(
  analysis: MessageAnalysis,
  context: SignalContext,
): Finding[] {
  const {sender, senderRole, unverifiedLinks} = analysis;
  const [link] = unverifiedLinks;
  if (!link || sender === null) {
    return [];
  }
  const details = {evidence: sender, riskyLink: link.text};
  const isCorroborated = hasReason(context, CORROBORATING_REASONS);
  if (
    senderRole === 'email' &&
    (isCorroborated || !isEverydayMessage(analysis))
  ) {
    return [
      {reason: 'email_sender_link', points: EMAIL_LINK_POINTS, ...details},
    ];
  }
  return senderRole === 'phone' && isCorroborated
    ? [{reason: 'unknown_sender_link', points: PHONE_LINK_POINTS, ...details}]
    : [];
}

/** A new number is everyday news, unless it greets a parent or asks for money. */
export function detectNewNumber(
  analysis: MessageAnalysis,
  context: SignalContext,
): Finding[] {
  const phrase = findPhrase(analysis, 'newNumberPretext');
  if (!phrase || analysis.senderRole === 'contact') {
    return [];
  }
  return findPhrase(analysis, 'familyGreeting') ||
    hasReason(context, ['payment_request'])
    ? [
        createPhraseFinding(analysis, phrase, {
          reason: 'new_number_pretext',
          points: NEW_NUMBER_POINTS,
        }),
      ]
    : [];
}

/** A threat or pretext with a number to call, where other scams have a link. */
export function detectCallback(
  analysis: MessageAnalysis,
  context: SignalContext,
): Finding[] {
  const {callbackAddress: evidence, senderRole, webLinks} = analysis;
  if (
    evidence === null ||
    senderRole === 'contact' ||
    senderRole === 'registered' ||
    isEverydayMessage(analysis)
  ) {
    return [];
  }
  if (context.isOtp) {
    return isFakeCodeAlert(analysis)
      ? [{reason: 'callback_request', points: THREAT_CALLBACK_POINTS, evidence}]
      : [];
  }
  if (findPhrase(analysis, 'threat')) {
    const points = isStranger(senderRole)
      ? THREAT_CALLBACK_POINTS
      : CALLBACK_POINTS;
    return [{reason: 'callback_request', points, evidence}];
  }
  const hasPretext =
    hasReason(context, PRETEXT_REASONS) ||
    (isStranger(senderRole) && findPhrase(analysis, 'accountPretext'));
  return hasPretext && webLinks.length === 0
    ? [{reason: 'callback_request', points: CALLBACK_POINTS, evidence}]
    : [];
}

/** A large brand's code, sent from a private number, with "call us if this was not you". */
function isFakeCodeAlert(analysis: MessageAnalysis): boolean {
  return (
    isStranger(analysis.senderRole) &&
    findPhrase(analysis, 'brand') !== undefined &&
    findPhrase(analysis, 'activityPretext') !== undefined
  );
}
