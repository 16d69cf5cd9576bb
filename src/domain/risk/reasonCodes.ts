/** Stable identifiers that are stored with a verdict and translated when shown. */
export const REASON_CODES = [
  'shortened_link',
  'ip_link',
  'urgency',
  'payment_request',
  'lookalike_sender',
  'code_request',
] as const;

export type ReasonCode = (typeof REASON_CODES)[number];
