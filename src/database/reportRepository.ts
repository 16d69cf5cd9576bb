import type {SubmitReportRequest} from '../domain/api/submitReport';
import type {Database} from './createDatabase';
import {createStatement} from './statements';

type UploadState = 'queued' | 'sent' | 'failed';

export interface ReportJob {
  id: number;
  messageId: string;
  payload: SubmitReportRequest;
  /** The number of failed attempts so far. */
  attemptCount: number;
  nextAttemptAt: number;
}

interface ReportStatus {
  uploadState: UploadState;
  willRetry: boolean;
}

/** Replaces an earlier report on the same message. Stores nothing when the message is gone. */
export function enqueueReport(
  database: Database,
  messageId: string,
  payload: SubmitReportRequest,
  now: number,
): Promise<void> {
  return database.write([
    createStatement(
      `INSERT OR REPLACE INTO mistake_reports (message_id, next_attempt_at, payload)
       SELECT id, ?, ? FROM messages WHERE id = ?`,
      [now, JSON.stringify(payload), Number(messageId)],
    ),
  ]);
}

export async function getNextReportJob(
  database: Database,
): Promise<ReportJob | null> {
  const [row] = await database.query<
    Omit<ReportJob, 'payload'> & {payload: string}
  >(
    `SELECT id, CAST(message_id AS TEXT) AS messageId, payload,
       attempt_count AS attemptCount, next_attempt_at AS nextAttemptAt
     FROM mistake_reports WHERE next_attempt_at IS NOT NULL
     ORDER BY next_attempt_at, id LIMIT 1`,
  );
  return row
    ? {...row, payload: JSON.parse(row.payload) as SubmitReportRequest}
    : null;
}

/** A null `nextAttemptAt` ends the job. */
export function saveReportAttempt(
  database: Database,
  uploadState: UploadState,
  job: Pick<ReportJob, 'id' | 'attemptCount'> & {nextAttemptAt: number | null},
): Promise<void> {
  return database.write([
    createStatement(
      `UPDATE mistake_reports SET upload_state = ?, attempt_count = ?, next_attempt_at = ?
       WHERE id = ?`,
      [uploadState, job.attemptCount, job.nextAttemptAt, job.id],
    ),
  ]);
}

export function deleteUnsentReports(database: Database): Promise<void> {
  return database.write([
    createStatement(`DELETE FROM mistake_reports WHERE upload_state <> 'sent'`),
  ]);
}

export async function getReportStatus(
  database: Database,
  messageId: string,
): Promise<ReportStatus | null> {
  const [row] = await database.query<{
    upload_state: UploadState;
    next_attempt_at: number | null;
  }>(
    'SELECT upload_state, next_attempt_at FROM mistake_reports WHERE message_id = ?',
    [Number(messageId)],
  );
  return row
    ? {uploadState: row.upload_state, willRetry: row.next_attempt_at !== null}
    : null;
}
