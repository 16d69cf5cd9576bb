import {
  MAX_RISK_SCORE,
  type ClassificationInput,
  type Verdict,
} from '../verdict';
import {analyzeMessage} from './analyzeMessage';
import {RISK_SIGNALS} from './signals/riskSignals';
import type {Finding} from './signals/riskSignal';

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
  const assessment: RiskAssessment = {
    riskScore: 0,
    reasons: [],
    reasonEvidence: {},
    riskyLinks: [],
  };
  for (const signal of RISK_SIGNALS) {
    if (isOtp && !signal.appliesToOtp) {
      continue;
    }
    const findings = signal.detect(analysis);
    if (findings.length > 0) {
      assessment.riskScore = Math.min(
        assessment.riskScore + signal.points,
        MAX_RISK_SCORE,
      );
      findings.forEach(finding => addFinding(assessment, finding));
    }
  }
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
