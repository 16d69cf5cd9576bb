import type {Database} from './createDatabase';

/** Counts the incoming messages by category and cloud state. Reads no text. */
export async function readUsageCounts(
  database: Database,
): Promise<Record<string, number>> {
  const [counts] = await database.query<Record<string, number>>(
    `SELECT count(*) AS messages,
       count(*) FILTER (WHERE category = 'otp') AS otp,
       count(*) FILTER (WHERE category = 'suspicious') AS suspicious,
       count(*) FILTER (WHERE category = 'review') AS review,
       count(*) FILTER (WHERE category = 'safe') AS safe,
       count(user_override) AS overrides,
       count(*) FILTER (WHERE cloud_state = 'queued') AS cloudQueued,
       count(*) FILTER (WHERE cloud_state = 'done') AS cloudDone,
       count(*) FILTER (WHERE cloud_state = 'failed') AS cloudFailed
     FROM messages WHERE direction = 'in'`,
  );
  return counts ?? {};
}
