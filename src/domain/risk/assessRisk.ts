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
  let points = 0;
  for (const detectSignal of selectSignals(analysis)) {
    const findings = detectSignal(analysis, context);
    if (findings.length > 0) {
      points += Math.max(...findings.map(finding => finding.points));
      context.earlierFindings.push(...findings);
    }
  }
  const assessment: RiskAssessment = {
    riskScore: Math.min(points, MAX_RISK_SCORE),
    reasons: [],
    reasonEvidence: {},
    riskyLinks: [],
  };
  context.earlierFindings.forEach(finding => addFinding(assessment, finding));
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
