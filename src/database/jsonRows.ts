import type {SqlValue} from '../native/adapters';
import type {Database} from './createDatabase';

/** Returns the `json_object` arguments that give each of `columns` of `tableAlias` its own name. */
export function buildFields(tableAlias: string, columns: string[]): string {
  return columns.map(column => `'${column}', ${tableAlias}.${column}`).join();
}

/**
 * Runs a query whose one column, `json`, is a `json_object`. A wide row is read faster this way
 * than column by column, and its text stays whole: nitro-sqlite truncates plain text at a NUL.
 */
export async function queryJsonRows<Row>(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Promise<Row[]> {
  const rows = await database.query<{json: string}>(sql, parameters);
  return rows.map(row => JSON.parse(row.json) as Row);
}
