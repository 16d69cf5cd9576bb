export const MAX_REQUEST_BYTES = 32_768;

/** String limits are in UTF-16 code units. */
export const MAX_TEXT_LENGTH = 5_000;
export const MAX_SENDER_LENGTH = 256;
export const MAX_NOTE_LENGTH = 300;
export const MAX_RECEIPT_LENGTH = 8_192;
export const MAX_STACK_FRAME_COUNT = 30;

/** Calls per user and UTC day. */
export const DAILY_LIMITS = {
  classifyMessage: 2_000,
  startTrial: 50,
  verifyPurchase: 200,
  submitReport: 100,
  submitDiagnostics: 100,
} as const;

export type FunctionName = keyof typeof DAILY_LIMITS;
