import {findPhrase} from '../phrases/findPhrases';
import type {PhraseGroup} from '../phrases/phraseList';
import {createPhraseFinding, type Score} from './findings';
import type {RiskSignal} from './riskSignal';

export const detectUrgency = createPressureSignal('urgency', {
  reason: 'urgency',
  points: 20,
});

export const detectPaymentRequest = createPressureSignal('paymentRequest', {
  reason: 'payment_request',
  points: 20,
});

/** Creates a signal that any phrase of `group` triggers in a message without a one-time code. */
function createPressureSignal(group: PhraseGroup, score: Score): RiskSignal {
  return (analysis, {isOtp}) => {
    const phrase = isOtp ? undefined : findPhrase(analysis, group);
    return phrase ? [createPhraseFinding(analysis, phrase, score)] : [];
  };
}
