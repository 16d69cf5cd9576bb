import type {Message} from '../domain/message';
import type {Category, Verdict} from '../domain/verdict';
import type {Database} from './createDatabase';
import {queryJsonRows} from './jsonRows';
import {serializeRiskDetails} from './messageRows';
import {createBulkStatements, createStatement} from './statements';
import {buildSummaryStatements} from './threadSummaries';

interface OutdatedMessage {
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

/** Lists the local verdicts that `rulesVersion` did not produce. */
export function listOutdatedMessages(
  database: Database,
  rulesVersion: number,
  limit: number,
): Promise<OutdatedMessage[]> {
  return queryJsonRows<OutdatedMessage>(
    database,
    `SELECT json_object('id', id, 'threadId', thread_id, 'address', address,
       'normalizedAddress', normalized_address, 'body', body) AS json
     FROM messages WHERE id IN (
       SELECT id FROM messages
       WHERE (rules_version < ? OR rules_version > ?) AND direction = 'in' AND category_source = 'local'
       LIMIT ?)`,
    [rulesVersion, rulesVersion, limit],
  );
}

/** Leaves a message alone when a cloud verdict has reached it meanwhile. */
export function saveLocalVerdicts(
  database: Database,
  rulesVersion: number,
  updates: {message: OutdatedMessage; verdict: Verdict}[],
): Promise<void> {
  return database.write([
    ...createBulkStatements(
      valuesClause =>
        `UPDATE messages SET rules_version = column2, category = column3, risk_score = column4,
           risk_details = column5, otp_code = column6, otp_expiry_seconds = column7
         FROM (${valuesClause}) WHERE id = column1 AND category_source = 'local'`,
      updates.map(({message, verdict}) => [
        message.id,
        rulesVersion,
        verdict.category,
        verdict.riskScore,
        serializeRiskDetails(verdict),
        verdict.otpCode,
        verdict.otpExpirySeconds,
      ]),
    ),
    ...buildSummaryStatements(updates.map(({message}) => message.threadId)),
  ]);
}
