import {
  MAX_RISK_SCORE,
  type ClassificationInput,
  type Verdict,
} from '../verdict';
import {analyzeMessage} from './analyzeMessage';
import type {Finding, SignalContext} from './signals/riskSignal';
import {selectSignals} from './signals/riskSignals';

export type RiskAssessment = Pick<
  Verdict,
  'riskScore' | 'reasons' | 'reasonEvidence' | 'riskyLinks'
>;

/** Sums the points of the signals that `input` triggers. */
export function assessRisk(
  input: ClassificationInput,
  {isOtp}: {isOtp: boolean},
): RiskAssessment {
  const analysis = analyzeMessage(input);
  const context: SignalContext = {isOtp, earlierFindings: []};
  const assessment: RiskAssessment = {
    riskScore: 0,
    reasons: [],
    reasonEvidence: {},
    riskyLinks: [],
  };
  selectSignals(analysis).forEach(detectSignal => {
    const findings = detectSignal(analysis, context);
    if (findings.length > 0) {
      const points = Math.max(...findings.map(finding => finding.points));
      assessment.riskScore = Math.min(
        assessment.riskScore + points,
        MAX_RISK_SCORE,
      );
      findings.forEach(finding => addFinding(assessment, finding));
      context.earlierFindings.push(...findings);
    }
  });
  return assessment;
}

function addFinding(
  assessment: RiskAssessment,
  {reason, evidence, riskyLink}: Finding,
): void {
  if (!assessment.reasons.includes(reason)) {
    assessment.reasons.push(reason);
    assessment.reasonEvidence[reason] = evidence;
  }
  if (riskyLink && !assessment.riskyLinks.includes(riskyLink)) {
    assessment.riskyLinks.push(riskyLink);
  }
}
