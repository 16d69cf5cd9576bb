import {extractOtpCode} from '../../../src/domain/otp/extractOtpCode';
import {analyzeMessage} from '../../../src/domain/risk/analyzeMessage';
import {getRiskCategory} from '../../../src/domain/risk/getRiskCategory';
import type {
  ClassificationInput,
  OtpPurpose,
  Verdict,
} from '../../../src/domain/verdict';
import {assessRiskInCloud} from './assessRiskInCloud';
import {detectOtpPurpose} from './purpose/detectOtpPurpose';
import weights from './wording/weights.json';
import type {WordingModels} from './wording/wordingModel';

type CloudClassification = Omit<Verdict, 'otpCode' | 'otpExpirySeconds'>;

const SHIPPED_MODELS: WordingModels = {
  general: new Map(Object.entries<number>(weights.general)),
  stranger: new Map(Object.entries<number>(weights.stranger)),
};

/** Classifies a message whose codes the app has masked. Cross-validation passes its own `models`. */
export function classifyMessageInCloud(
  input: ClassificationInput,
  models = SHIPPED_MODELS,
): CloudClassification {
  const maskedCode = extractOtpCode(input.text);
  const isOtp = maskedCode !== null;
  const assessment = assessRiskInCloud(input, {isOtp, models});
  const riskCategory = getRiskCategory(assessment.riskScore);
  const otpPurpose = isOtp
    ? detectOtpPurpose(analyzeMessage(input).prose, maskedCode)
    : null;
  return {
    ...assessment,
    category: isOtp && riskCategory !== 'suspicious' ? 'otp' : riskCategory,
    otpPurpose,
    doNotShare: otpPurpose !== null && needsDoNotShareAlert(otpPurpose, input),
  };
}

function needsDoNotShareAlert(
  purpose: OtpPurpose,
  {isKnownSender}: ClassificationInput,
): boolean {
  return (
    purpose === 'payment' ||
    purpose === 'account_change' ||
    isKnownSender !== true
  );
}
