import {codeRequestSignal} from './codeRequestSignal';
import {createPhraseSignal} from './createPhraseSignal';
import {hiddenDestinationSignal} from './hiddenDestinationSignal';
import {lookalikeSenderSignal} from './lookalikeSenderSignal';
import type {RiskSignal} from './riskSignal';

/** Every signal, in the order in which its reasons are listed. */
export const RISK_SIGNALS: readonly RiskSignal[] = [
  hiddenDestinationSignal,
  createPhraseSignal({group: 'urgency', reason: 'urgency', points: 20}),
  createPhraseSignal({
    group: 'paymentRequest',
    reason: 'payment_request',
    points: 20,
  }),
  lookalikeSenderSignal,
  codeRequestSignal,
];
