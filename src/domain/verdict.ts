import type {ReasonCode} from './risk/reasonCodes';

export const CATEGORIES = ['otp', 'suspicious', 'review', 'safe'] as const;
export type Category = (typeof CATEGORIES)[number];

export const OTP_PURPOSES = [
  'login',
  'payment',
  'account_change',
  'signup',
  'delivery',
  'unknown',
] as const;
export type OtpPurpose = (typeof OTP_PURPOSES)[number];

export const REVIEW_THRESHOLD = 30;
export const SUSPICIOUS_THRESHOLD = 60;
export const MAX_RISK_SCORE = 100;

export interface Verdict {
  category: Category;
  riskScore: number;
  reasons: ReasonCode[];
  /** The words, link or sender that triggered each reason. */
  reasonEvidence: Partial<Record<ReasonCode, string>>;
  riskyLinks: string[];
  otpCode: string | null;
  /** The validity that the text states; null when it states none. */
  otpExpirySeconds: number | null;
  /** Set only by a cloud check. */
  otpPurpose: OtpPurpose | null;
  /** Set only by a cloud check. */
  doNotShare: boolean;
}

export interface ClassificationInput {
  text: string;
  /** Null when the sender is not recorded. */
  sender: string | null;
  /** Whether the sender is a saved contact; null when contacts cannot be read. */
  isKnownSender: boolean | null;
}
