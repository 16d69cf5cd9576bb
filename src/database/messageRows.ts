import type {
  CloudState,
  Direction,
  Message,
  MessageStatus,
} from '../domain/message';
import type {Category, OtpPurpose, Verdict} from '../domain/verdict';
import {buildFields} from './jsonRows';

type RiskDetails = Pick<Verdict, 'reasons' | 'reasonEvidence' | 'riskyLinks'>;

export interface MessageRow {
  id: number;
  thread_id: string;
  is_mms: number;
  system_id: number | null;
  timestamp: number;
  direction: Direction;
  address: string;
  sender_name: string | null;
  status: MessageStatus;
  is_delivered: number;
  is_read: number;
  is_download_pending: number;
  attachment_count: number;
  subscription_id: number;
  category: Category;
  category_source: 'local' | 'cloud';
  user_override: Category | null;
  displayed_category: Category;
  risk_score: number;
  otp_code: string | null;
  otp_expiry_seconds: number | null;
  otp_purpose: OtpPurpose | null;
  do_not_share: number;
  cloud_state: CloudState;
  risk_details: string | null;
  body: string;
}

const MESSAGE_COLUMNS: (keyof MessageRow)[] = [
  'id',
  'thread_id',
  'is_mms',
  'system_id',
  'timestamp',
  'direction',
  'address',
  'status',
  'is_delivered',
  'is_read',
  'is_download_pending',
  'attachment_count',
  'subscription_id',
  'category',
  'category_source',
  'user_override',
  'displayed_category',
  'risk_score',
  'otp_code',
  'otp_expiry_seconds',
  'otp_purpose',
  'do_not_share',
  'cloud_state',
  'risk_details',
  'body',
];

/** The `json_object` arguments of `MessageRow`, for a query that aliases `messages` as `m`. */
export const MESSAGE_FIELDS = `${buildFields('m', MESSAGE_COLUMNS)},
  'sender_name', (SELECT name FROM contacts WHERE normalized_address = m.normalized_address)`;

/** Returns the value of the `risk_details` column, which is null for most messages. */
export function serializeRiskDetails({
  reasons,
  reasonEvidence,
  riskyLinks,
}: RiskDetails): string | null {
  return reasons.length === 0 && riskyLinks.length === 0
    ? null
    : JSON.stringify({reasons, reasonEvidence, riskyLinks});
}

function parseRiskDetails(json: string | null): RiskDetails {
  return json === null
    ? {reasons: [], reasonEvidence: {}, riskyLinks: []}
    : (JSON.parse(json) as RiskDetails);
}

export function toMessage(row: MessageRow): Message {
  const riskDetails = parseRiskDetails(row.risk_details);
  return {
    id: String(row.id),
    threadId: row.thread_id,
    systemId: row.system_id,
    address: row.address,
    senderName: row.sender_name,
    body: row.body,
    timestamp: row.timestamp,
    direction: row.direction,
    status: row.status,
    isDelivered: row.is_delivered === 1,
    isMms: row.is_mms === 1,
    attachmentCount: row.attachment_count,
    isDownloadPending: row.is_download_pending === 1,
    subscriptionId: row.subscription_id,
    read: row.is_read === 1,
    category: row.category,
    categorySource: row.user_override === null ? row.category_source : 'user',
    userOverride: row.user_override,
    displayedCategory: row.displayed_category,
    riskScore: row.risk_score,
    reasons: riskDetails.reasons,
    reasonEvidence: riskDetails.reasonEvidence,
    riskyLinks: riskDetails.riskyLinks,
    otpCode: row.otp_code,
    otpExpirySeconds: row.otp_expiry_seconds,
    otpPurpose: row.otp_purpose,
    doNotShare: row.do_not_share === 1,
    cloudState: row.cloud_state,
  };
}
