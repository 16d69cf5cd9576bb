import type {
  CloudState,
  Direction,
  Message,
  MessageStatus,
} from '../domain/message';
import type {Category, OtpPurpose, Verdict} from '../domain/verdict';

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
  body_json: string;
}

/** The body of `messages m` as JSON, because nitro-sqlite truncates a plain text result at its first NUL. */
export const BODY_COLUMN = 'json_quote(m.body) AS body_json';

export function parseBody(row: {body_json: string}): string {
  return JSON.parse(row.body_json) as string;
}

/** The columns of `MessageRow`, for a query that aliases `messages` as `m`. */
export const MESSAGE_COLUMNS = `m.id, m.thread_id, m.is_mms, m.system_id, m.timestamp,
  m.direction, m.address, m.status, m.is_delivered, m.is_read, m.is_download_pending,
  m.attachment_count, m.subscription_id, m.category, m.category_source, m.user_override,
  m.displayed_category, m.risk_score, m.otp_code, m.otp_expiry_seconds, m.otp_purpose,
  m.do_not_share, m.cloud_state, m.risk_details, ${BODY_COLUMN},
  (SELECT name FROM contacts WHERE normalized_address = m.normalized_address) AS sender_name`;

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
    body: parseBody(row),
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
