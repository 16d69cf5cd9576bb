import {analyzeMessage} from '../../../src/domain/risk/analyzeMessage';
import {
  assessRisk,
  type RiskAssessment,
} from '../../../src/domain/risk/assessRisk';
import {isStranger} from '../../../src/domain/risk/getSenderRole';
import type {MessageAnalysis} from '../../../src/domain/risk/messageAnalysis';
import {quotePhrase} from '../../../src/domain/risk/quotePhrase';
import type {ReasonCode} from '../../../src/domain/risk/reasonCodes';
import {PRETEXT_REASONS} from '../../../src/domain/risk/signals/pretexts';
import {
  MAX_RISK_SCORE,
  REVIEW_THRESHOLD,
  type ClassificationInput,
} from '../../../src/domain/verdict';
import {getContextPoints, isStrangerRequest} from './messageContext';
import {
  findStrongestPhrase,
  scoreWording,
  type WordingModel,
  type WordingModels,
} from './wording/wordingModel';

const POINTS_PER_LOG_ODDS = 15;

/** Genuine messages trigger these too. No other reason is cleared, because scams copy genuine wording. */
const CLEARABLE_REASONS: readonly ReasonCode[] = [
  'shortened_link',
  'urgency',
  'payment_request',
];
/** These are also clearable when the sender may be a business, which has bills and parcels to report. */
const BUSINESS_REASONS: readonly ReasonCode[] = [
  'brand_mismatch',
  ...PRETEXT_REASONS,
];

/** Combines the local signals with the wording model and the context of the message. */
export function assessRiskInCloud(
  input: ClassificationInput,
  {isOtp, models}: {isOtp: boolean; models: WordingModels},
): RiskAssessment {
  const signals = assessRisk(input, {isOtp});
  const analysis = analyzeMessage(input);
  const model =
    !isOtp && isStrangerRequest(analysis) ? models.stranger : models.general;
  const wordingPoints = getWordingPoints(model, analysis);
  const points = signals.riskScore + wordingPoints + getContextPoints(analysis);
  const riskScore = Math.min(
    Math.max(Math.round(points), getMinimumScore(signals, analysis)),
    MAX_RISK_SCORE,
  );
  const assessment = {...signals, riskScore};

  if (riskScore >= REVIEW_THRESHOLD) {
    return wordingPoints > 0
      ? addScamWording(assessment, model, analysis)
      : assessment;
  }
  const isClearedByWording =
    signals.riskScore >= REVIEW_THRESHOLD && wordingPoints < 0;
  return {
    ...assessment,
    reasons: isClearedByWording
      ? ['service_wording', ...signals.reasons]
      : signals.reasons,
    riskyLinks: [],
  };
}

/** Wording never raises the score of a contact's message that has no unverified link. */
function getWordingPoints(
  model: WordingModel,
  analysis: MessageAnalysis,
): number {
  const points = POINTS_PER_LOG_ODDS * scoreWording(model, analysis.tokens);
  const isExempt =
    analysis.senderRole === 'contact' && analysis.unverifiedLinks.length === 0;
  return isExempt ? Math.min(points, 0) : points;
}

function getMinimumScore(
  {reasons, riskScore}: RiskAssessment,
  {senderRole}: MessageAnalysis,
): number {
  const isClearable = (reason: ReasonCode) =>
    CLEARABLE_REASONS.includes(reason) ||
    (!isStranger(senderRole) && BUSINESS_REASONS.includes(reason));
  return reasons.every(isClearable) ? 0 : riskScore;
}

function addScamWording(
  assessment: RiskAssessment,
  model: WordingModel,
  analysis: MessageAnalysis,
): RiskAssessment {
  const evidence = quotePhrase(
    analysis,
    findStrongestPhrase(model, analysis.tokens),
  );
  return {
    riskScore: assessment.riskScore,
    reasons: [...assessment.reasons, 'scam_wording'],
    reasonEvidence: {...assessment.reasonEvidence, scam_wording: evidence},
    riskyLinks: [
      ...new Set([
        ...assessment.riskyLinks,
        ...analysis.unverifiedLinks.map(link => link.text),
      ]),
    ],
  };
}
