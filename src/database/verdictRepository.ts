import type {Message} from '../domain/message';
import type {Category, Verdict} from '../domain/verdict';
import type {Database} from './createDatabase';
import {BODY_COLUMN, parseBody, serializeRiskDetails} from './messageRows';
import {createStatement} from './statements';
import {buildSummaryStatements} from './threadSummaries';

export interface OutdatedMessage {
  id: number;
  threadId: string;
  address: string;
  normalizedAddress: string;
  body: string;
}

export function setUserOverride(
  database: Database,
  message: Pick<Message, 'id' | 'threadId'>,
  category: Category | null,
): Promise<void> {
  return database.write([
    createStatement('UPDATE messages SET user_override = ? WHERE id = ?', [
      category,
      Number(message.id),
    ]),
    ...buildSummaryStatements([message.threadId]),
  ]);
}

/** Lists, in id order after `afterId`, the local verdicts that `rulesVersion` did not produce. */
export async function listOutdatedMessages(
  database: Database,
  rulesVersion: number,
  afterId: number,
  limit: number,
): Promise<OutdatedMessage[]> {
  const rows = await database.query<
    Omit<OutdatedMessage, 'body'> & {body_json: string}
  >(
    `SELECT id, thread_id AS threadId, address, normalized_address AS normalizedAddress,
       ${BODY_COLUMN}
     FROM messages m
     WHERE id > ? AND rules_version <> ? AND direction = 'in' AND category_source = 'local'
     ORDER BY id LIMIT ?`,
    [afterId, rulesVersion, limit],
  );
  return rows.map(row => ({...row, body: parseBody(row)}));
}

/** Leaves a message alone when a cloud verdict has reached it meanwhile. */
export function saveLocalVerdicts(
  database: Database,
  rulesVersion: number,
  updates: {message: OutdatedMessage; verdict: Verdict}[],
): Promise<void> {
  return database.write([
    {
      sql: `UPDATE messages SET rules_version = ?, category = ?, risk_score = ?, risk_details = ?,
              otp_code = ?, otp_expiry_seconds = ?
            WHERE id = ? AND category_source = 'local'`,
      parameterRows: updates.map(({message, verdict}) => [
        rulesVersion,
        verdict.category,
        verdict.riskScore,
        serializeRiskDetails(verdict),
        verdict.otpCode,
        verdict.otpExpirySeconds,
        message.id,
      ]),
    },
    ...buildSummaryStatements(updates.map(({message}) => message.threadId)),
  ]);
}
