import {extractOtpCode} from './otp/extractOtpCode';
import {parseOtpExpirySeconds} from './otp/parseOtpExpiry';
import {assessRisk} from './risk/assessRisk';
import {getRiskCategory} from './risk/getRiskCategory';
import type {ClassificationInput, Verdict} from './verdict';

/** Increment when a rule changes a verdict: stored local verdicts are then recomputed. */
export const RULES_VERSION = 3;

/** Classifies an incoming message from its text and sender alone. */
export function classifyMessageLocally(input: ClassificationInput): Verdict {
  const otpCode = extractOtpCode(input.text);
  const isOtp = otpCode !== null;
  const {riskScore, reasons, reasonEvidence, riskyLinks} = assessRisk(input, {
    isOtp,
  });
  return {
    category: isOtp ? 'otp' : getRiskCategory(riskScore),
    riskScore,
    reasons,
    reasonEvidence,
    riskyLinks,
    otpCode,
    otpExpirySeconds: isOtp ? parseOtpExpirySeconds(input.text) : null,
    otpPurpose: null,
    doNotShare: false,
  };
}
