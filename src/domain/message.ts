import {
  MAX_RISK_SCORE,
  REVIEW_THRESHOLD,
  type Category,
  type Verdict,
} from './verdict';

export type Direction = 'in' | 'out';
export type MessageStatus = 'received' | 'sending' | 'sent' | 'failed';
export type CategorySource = 'local' | 'cloud' | 'user';
export type CloudState = 'none' | 'queued' | 'done' | 'failed';

export interface Message extends Verdict {
  id: string;
  threadId: string;
  /** Null until the message is in the system store. */
  systemId: number | null;
  /** As received; empty when the sender is unknown. */
  address: string;
  /** The saved contact's name for `address`. */
  senderName: string | null;
  body: string;
  timestamp: number;
  direction: Direction;
  status: MessageStatus;
  isDelivered: boolean;
  isMms: boolean;
  attachmentCount: number;
  isDownloadPending: boolean;
  subscriptionId: number;
  read: boolean;
  /** `user` while an override is set. */
  categorySource: CategorySource;
  cloudState: CloudState;
  userOverride: Category | null;
  /** `userOverride`, else `category`, with review shown as safe for a trusted sender. */
  displayedCategory: Category;
}

/** Whether the message shows a warning and confirms its links before opening them. */
export function isWarned(message: Message): boolean {
  if (message.displayedCategory === 'otp') {
    return message.riskScore >= REVIEW_THRESHOLD;
  }
  return message.displayedCategory !== 'safe';
}

/** The confidence, from 0 to 100, in the classifier's own category. */
export function getConfidence(verdict: Verdict): number {
  return verdict.category === 'suspicious' || verdict.category === 'review'
    ? verdict.riskScore
    : MAX_RISK_SCORE - verdict.riskScore;
}
