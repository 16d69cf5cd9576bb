/** Headless task keys, shared with Kotlin. */
export const TASK_NAMES = {
  processDeliveries: 'TextwardProcessDeliveries',
  syncMessages: 'TextwardSyncMessages',
  copyCode: 'TextwardCopyCode',
  markThreadRead: 'TextwardMarkThreadRead',
  clearClipboard: 'TextwardClearClipboard',
  checkMessages: 'TextwardCheckMessages',
  verifyPurchase: 'TextwardVerifyPurchase',
  uploadReports: 'TextwardUploadReports',
  deleteExpiredCodes: 'TextwardDeleteExpiredCodes',
  deleteExports: 'TextwardDeleteExports',
} as const;

export type TaskName = (typeof TASK_NAMES)[keyof typeof TASK_NAMES];

/** `copyCode` receives `messageId` and `markThreadRead` receives `threadId`; other tasks receive neither. */
export interface TaskData {
  messageId?: string;
  threadId?: string;
}

export type HeadlessTask = (data: TaskData) => Promise<void>;
