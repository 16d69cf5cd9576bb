import {extractOtpCode} from '../../src/domain/otp/extractOtpCode';
import {analyzeMessage} from '../../src/domain/risk/analyzeMessage';
import {getRiskCategory} from '../../src/domain/risk/getRiskCategory';
import {detectHiddenDestination} from '../../src/domain/risk/signals/linkSignals';
import {detectLookalikeSender} from '../../src/domain/risk/signals/lookalikeSenderSignal';
import {
  detectPaymentRequest,
  detectUrgency,
} from '../../src/domain/risk/signals/pressureSignals';
import type {RiskSignal} from '../../src/domain/risk/signals/riskSignal';
import type {ClassificationInput, Verdict} from '../../src/domain/verdict';

const BASE_SIGNALS: RiskSignal[] = [
  detectHiddenDestination,
  detectUrgency,
  detectPaymentRequest,
  detectLookalikeSender,
];

/** The baseline of the reports: the four base signals alone, on messages without a code. */
export function classifyWithBaseSignals(
  input: ClassificationInput,
): Pick<Verdict, 'category' | 'riskScore'> {
  if (extractOtpCode(input.text) !== null) {
    return {category: 'otp', riskScore: 0};
  }
  const analysis = analyzeMessage(input);
  const riskScore = BASE_SIGNALS.reduce((sum, detectSignal) => {
    const [finding] = detectSignal(analysis, {
      isOtp: false,
      earlierFindings: [],
    });
    return sum + (finding?.points ?? 0);
  }, 0);
  return {category: getRiskCategory(riskScore), riskScore};
}
