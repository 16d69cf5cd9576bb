import type {SqlStatement, SqlValue} from '../native/adapters';

export function createStatement(
  sql: string,
  parameters: SqlValue[] = [],
): SqlStatement {
  return {sql, parameterRows: [parameters]};
}

/** Matches a list bound as one parameter by `toJsonList`, whatever its length. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export function toJsonList(values: Iterable<string | number>): string {
  return JSON.stringify([...new Set(values)]);
}
