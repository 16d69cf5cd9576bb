import type {ClassifyMessageResponse} from './api/classifyMessage';
import {maskCodes} from './redaction/maskCodes';
import {REASON_CODES, type ReasonCode} from './risk/reasonCodes';
import type {Category, Verdict} from './verdict';

/**
 * Applies a cloud `response` to the `local` verdict of the message body `text`.
 * The server saw only the masked text, so its quotations are mapped back to `text`.
 */
export function mergeCloudVerdict(
  local: Verdict,
  response: ClassifyMessageResponse,
  text: string,
): Verdict {
  const maskedText = maskCodes(text, local.otpCode);
  const unmaskQuotation = (quotation: string) =>
    findOriginals(quotation, maskedText, text);

  const reasons = [...new Set(response.reasons.filter(isReasonCode))];
  const reasonEvidence: Verdict['reasonEvidence'] = {};
  for (const reason of reasons) {
    const quotation = response.reasonEvidence[reason];
    if (quotation) {
      reasonEvidence[reason] =
        unmaskQuotation(quotation)[0] ??
        local.reasonEvidence[reason] ??
        quotation;
    }
  }

  const hasCode = local.otpCode !== null;
  return {
    category: mergeCategory(local, response.category),
    riskScore: response.riskScore,
    reasons,
    reasonEvidence,
    riskyLinks: [...new Set(response.riskyLinks.flatMap(unmaskQuotation))],
    otpCode: local.otpCode,
    otpExpirySeconds: local.otpExpirySeconds,
    otpPurpose: hasCode ? (response.otpPurpose ?? 'unknown') : null,
    doNotShare: hasCode && response.doNotShare,
  };
}

function mergeCategory(local: Verdict, cloudCategory: Category): Category {
  if (local.otpCode !== null) {
    return cloudCategory === 'suspicious' ? 'suspicious' : 'otp';
  }
  return cloudCategory === 'otp' ? local.category : cloudCategory;
}

function isReasonCode(reason: string): reason is ReasonCode {
  return REASON_CODES.some(code => code === reason);
}

/** Masking keeps indexes, and different originals can share one masked form. */
function findOriginals(
  quotation: string,
  maskedText: string,
  text: string,
): string[] {
  const originals: string[] = [];
  let start = quotation === '' ? -1 : maskedText.indexOf(quotation);
  while (start !== -1) {
    const end = start + quotation.length;
    originals.push(text.slice(start, end));
    start = maskedText.indexOf(quotation, end);
  }
  return originals;
}
