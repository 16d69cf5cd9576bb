import type {Message} from '../domain/message';
import type {Verdict} from '../domain/verdict';
import type {Database} from './createDatabase';
import {serializeRiskDetails} from './messageRows';
import {createStatement} from './statements';
import {buildSummaryStatements} from './threadSummaries';

export interface CloudJob {
  messageId: string;
  /** The number of failed attempts so far. */
  attemptCount: number;
  nextAttemptAt: number;
}

// Every update but `enqueueMessage` has this condition, so a cancelled job stays cancelled.
const IS_QUEUED = `cloud_state = 'queued'`;

/** Does nothing for an outgoing message, or one that is already queued or checked. */
export function enqueueMessage(
  database: Database,
  messageId: string,
  now: number,
): Promise<void> {
  return database.write([
    createStatement(
      `UPDATE messages SET cloud_state = 'queued', cloud_attempt_count = 0, cloud_next_attempt_at = ?
       WHERE id = ? AND direction = 'in' AND cloud_state IN ('none', 'failed')`,
      [now, Number(messageId)],
    ),
  ]);
}

/** Returns the job that is due first, even when its message awaits deletion. */
export async function getNextCloudJob(
  database: Database,
): Promise<CloudJob | null> {
  const [job] = await database.query<CloudJob>(
    `SELECT CAST(id AS TEXT) AS messageId, cloud_attempt_count AS attemptCount,
       cloud_next_attempt_at AS nextAttemptAt
     FROM messages INDEXED BY cloud_queue WHERE ${IS_QUEUED}
     ORDER BY cloud_next_attempt_at, id LIMIT 1`,
  );
  return job ?? null;
}

export function saveCloudJob(database: Database, job: CloudJob): Promise<void> {
  return database.write([
    createStatement(
      `UPDATE messages SET cloud_attempt_count = ?, cloud_next_attempt_at = ?
       WHERE id = ? AND ${IS_QUEUED}`,
      [job.attemptCount, job.nextAttemptAt, Number(job.messageId)],
    ),
  ]);
}

export function endCloudJob(
  database: Database,
  messageId: string,
  cloudState: 'none' | 'failed',
): Promise<void> {
  return database.write([
    createStatement(
      `UPDATE messages SET cloud_state = ? WHERE id = ? AND ${IS_QUEUED}`,
      [cloudState, Number(messageId)],
    ),
  ]);
}

export function clearCloudQueue(database: Database): Promise<void> {
  return database.write([
    createStatement(
      `UPDATE messages INDEXED BY cloud_queue SET cloud_state = 'none' WHERE ${IS_QUEUED}`,
    ),
  ]);
}

/** Ends the job with `verdict`. The code and the user's override stay as they are. */
export function saveCloudVerdict(
  database: Database,
  message: Pick<Message, 'id' | 'threadId'>,
  verdict: Verdict,
): Promise<void> {
  return database.write([
    createStatement(
      `UPDATE messages SET cloud_state = 'done', category_source = 'cloud', category = ?,
         risk_score = ?, risk_details = ?, otp_purpose = ?, do_not_share = ?
       WHERE id = ? AND ${IS_QUEUED}`,
      [
        verdict.category,
        verdict.riskScore,
        serializeRiskDetails(verdict),
        verdict.otpPurpose,
        Number(verdict.doNotShare),
        Number(message.id),
      ],
    ),
    ...buildSummaryStatements([message.threadId]),
  ]);
}
