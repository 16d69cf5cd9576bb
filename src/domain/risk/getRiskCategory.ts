import {
  REVIEW_THRESHOLD,
  SUSPICIOUS_THRESHOLD,
  type Category,
} from '../verdict';

/** Returns the category of a message without a one-time code. */
export function getRiskCategory(riskScore: number): Category {
  if (riskScore >= SUSPICIOUS_THRESHOLD) {
    return 'suspicious';
  }
  return riskScore >= REVIEW_THRESHOLD ? 'review' : 'safe';
}
