import {REVIEW_THRESHOLD} from '../domain/verdict';
import type {Database} from './createDatabase';
import {createStatement, IN_LIST, toJsonList} from './statements';

export interface DeletableCode {
  messageId: number;
  threadId: string;
  timestamp: number;
  otpExpirySeconds: number | null;
}

/**
 * Lists the plain code messages received at or after `minTimestamp`. It omits those with
 * lasting value: overridden, warned, MMS, a delivery code, from a contact, or with an unsent report.
 */
export function listDeletableCodes(
  database: Database,
  minTimestamp: number,
): Promise<DeletableCode[]> {
  return database.query<DeletableCode>(
    `SELECT m.id AS messageId, m.thread_id AS threadId, m.timestamp,
       m.otp_expiry_seconds AS otpExpirySeconds
     FROM messages m
     WHERE m.otp_code IS NOT NULL AND m.delete_after IS NULL AND m.timestamp >= ?
       AND m.category = 'otp' AND m.user_override IS NULL AND m.risk_score < ?
       AND m.is_mms = 0 AND m.otp_purpose IS NOT 'delivery'
       AND NOT EXISTS (SELECT 1 FROM contacts WHERE normalized_address = m.normalized_address)
       AND NOT EXISTS (
         SELECT 1 FROM mistake_reports WHERE message_id = m.id AND next_attempt_at IS NOT NULL
       )`,
    [minTimestamp, REVIEW_THRESHOLD],
  );
}

/** Returns those of `threadIds` that hold no unread code. */
export async function listThreadsWithoutUnreadCode(
  database: Database,
  threadIds: string[],
): Promise<string[]> {
  const rows = await database.query<{id: string}>(
    `SELECT id FROM threads WHERE id ${IN_LIST} AND NOT EXISTS (
       SELECT 1 FROM messages WHERE thread_id = threads.id
         AND is_read = 0 AND delete_after IS NULL AND otp_code IS NOT NULL
     )`,
    [toJsonList(threadIds)],
  );
  return rows.map(row => row.id);
}

/** Ends the Undo period of every pending deletion. */
export function expediteDeletions(database: Database): Promise<void> {
  return database.write([
    createStatement(
      'UPDATE messages SET delete_after = 0 WHERE delete_after IS NOT NULL',
    ),
  ]);
}
