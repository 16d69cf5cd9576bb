import type {Direction, MessageStatus} from '../domain/message';
import {foldText} from '../domain/text/foldText';
import type {Verdict} from '../domain/verdict';
import type {SqlStatement, SqlValue} from '../native/adapters';
import type {Database} from './createDatabase';
import {CLEAR_SENT_DRAFTS} from './draftRepository';
import {queryJsonRows} from './jsonRows';
import {serializeRiskDetails} from './messageRows';
import {
  createBulkStatements,
  createStatement,
  IN_LIST,
  toJsonList,
} from './statements';
import {buildInsertionSummaryStatements} from './threadSummaries';

/** The fields that the system store may change after a message is stored. */
export interface StoreState {
  systemId: number | null;
  status: MessageStatus;
  isDelivered: boolean;
  isRead: boolean;
  isDownloadPending: boolean;
}

/** A stored message without its text. The `is…` fields hold 0 or 1. */
export interface LocalHeader {
  id: number;
  threadId: string;
  systemId: number | null;
  timestamp: number;
  address: string;
  direction: Direction;
  status: MessageStatus;
  isDelivered: number;
  isRead: number;
  isReadPending: number;
  isDownloadPending: number;
}

export interface NewMessage {
  state: StoreState;
  verdict: Verdict;
  rulesVersion: number;
  threadId: string;
  participants: string[];
  isMms: boolean;
  timestamp: number;
  direction: Direction;
  address: string;
  normalizedAddress: string;
  attachmentCount: number;
  subscriptionId: number;
  body: string;
}

export interface StateUpdate {
  messageId: number;
  state: StoreState;
}

/** A batch this large is part of an import or a restore, so more batches follow it. */
const MIN_BULK_MESSAGE_COUNT = 100;

/** Lists the rows with `minTimestamp <= timestamp < beforeTimestamp`, hidden ones included. */
export function listLocalHeaders(
  database: Database,
  isMms: boolean,
  minTimestamp: number,
  beforeTimestamp: number,
): Promise<LocalHeader[]> {
  return queryJsonRows<LocalHeader>(
    database,
    `SELECT json_object('id', id, 'threadId', thread_id, 'systemId', system_id,
       'timestamp', timestamp, 'address', address, 'direction', direction, 'status', status,
       'isDelivered', is_delivered, 'isRead', is_read, 'isReadPending', is_read_pending,
       'isDownloadPending', is_download_pending) AS json
     FROM messages WHERE timestamp >= ? AND timestamp < ? AND is_mms = ?`,
    [minTimestamp, beforeTimestamp, Number(isMms)],
  );
}

export async function readBodies(
  database: Database,
  messageIds: number[],
): Promise<Map<number, string>> {
  if (messageIds.length === 0) {
    return new Map();
  }
  const rows = await queryJsonRows<{id: number; body: string}>(
    database,
    `SELECT json_object('id', id, 'body', body) AS json FROM messages WHERE id ${IN_LIST}`,
    [toJsonList(messageIds)],
  );
  return new Map(rows.map(row => [row.id, row.body]));
}

// Only a message at least as new as the thread's newest unarchives it, so imported history does not.
function buildThreadUpsert(valuesClause: string): string {
  return `INSERT INTO threads (id, address, participants, search_text, newest_timestamp)
    ${valuesClause}
    ON CONFLICT DO UPDATE SET address = excluded.address, search_text = excluded.search_text,
      newest_timestamp = excluded.newest_timestamp, is_archived = 0
    WHERE excluded.newest_timestamp >= newest_timestamp`;
}

// OR FAIL saves SQLite a statement journal. A failure still rolls back the whole batch.
function buildMessageInsert(valuesClause: string): string {
  return `INSERT OR FAIL INTO messages (
      thread_id, system_id, status, is_delivered, is_read, is_download_pending,
      is_mms, timestamp, direction, address, normalized_address, attachment_count,
      subscription_id, rules_version, category, risk_score, risk_details, otp_code,
      otp_expiry_seconds, search_text, body, is_sender_trusted
    ) SELECT *, (SELECT is_trusted FROM threads WHERE id = column1) FROM (${valuesClause})`;
}

// A read state that the user changed wins until the system store has received it.
function buildStateUpdate(valuesClause: string): string {
  return `UPDATE messages SET system_id = column2, status = column3, is_delivered = column4,
      is_read = iif(is_read_pending, is_read, column5), is_download_pending = column6
    FROM (${valuesClause}) WHERE id = column1`;
}

function buildCodeSenderUpdate(threadIds: string[]): SqlStatement {
  return createStatement(
    `UPDATE threads SET has_sent_code = 1 WHERE id ${IN_LIST} AND NOT has_sent_code`,
    [toJsonList(threadIds)],
  );
}

function toStateValues(state: StoreState): SqlValue[] {
  return [
    state.systemId,
    state.status,
    Number(state.isDelivered),
    Number(state.isRead),
    Number(state.isDownloadPending),
  ];
}

function toMessageValues(message: NewMessage): SqlValue[] {
  const {verdict} = message;
  return [
    message.threadId,
    ...toStateValues(message.state),
    Number(message.isMms),
    message.timestamp,
    message.direction,
    message.address,
    message.normalizedAddress,
    message.attachmentCount,
    message.subscriptionId,
    message.rulesVersion,
    verdict.category,
    verdict.riskScore,
    serializeRiskDetails(verdict),
    verdict.otpCode,
    verdict.otpExpirySeconds,
    foldText(message.body),
    message.body,
  ];
}

function toThreadValues(message: NewMessage): SqlValue[] {
  const isGroup = message.participants.length > 0;
  return [
    message.threadId,
    message.address,
    isGroup ? JSON.stringify(message.participants) : null,
    foldText(`${message.threadId} ${message.address}`),
    message.timestamp,
  ];
}

function buildInsertionStatements(newMessages: NewMessage[]): SqlStatement[] {
  if (newMessages.length === 0) {
    return [];
  }
  const newestByThreadId = new Map<string, NewMessage>();
  const codeThreadIds: string[] = [];
  for (const message of newMessages) {
    newestByThreadId.set(message.threadId, message);
    if (message.verdict.otpCode !== null) {
      codeThreadIds.push(message.threadId);
    }
  }
  const hasOutgoing = newMessages.some(({direction}) => direction === 'out');
  return [
    ...createBulkStatements(
      buildThreadUpsert,
      [...newestByThreadId.values()].map(toThreadValues),
    ),
    ...createBulkStatements(
      buildMessageInsert,
      newMessages.map(toMessageValues),
    ),
    ...(codeThreadIds.length > 0 ? [buildCodeSenderUpdate(codeThreadIds)] : []),
    ...(hasOutgoing ? [CLEAR_SENT_DRAFTS] : []),
    ...buildInsertionSummaryStatements(
      newestByThreadId.keys(),
      newMessages.length,
    ),
  ];
}

/** Stores one batch in one transaction. `newMessages` must be oldest first. */
export function saveBatch(
  database: Database,
  newMessages: NewMessage[],
  updates: StateUpdate[],
): Promise<void> {
  return database.write(
    [
      ...buildInsertionStatements(newMessages),
      ...createBulkStatements(
        buildStateUpdate,
        updates.map(({messageId, state}) => [
          messageId,
          ...toStateValues(state),
        ]),
      ),
    ],
    {defersCheckpoint: newMessages.length >= MIN_BULK_MESSAGE_COUNT},
  );
}
