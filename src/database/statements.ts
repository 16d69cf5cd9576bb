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

/** Keeps a statement of up to 65 columns under SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 500;

/**
 * Binds `rows` to the `VALUES` clause that `buildSql` receives. nitro-sqlite prepares a
 * statement again for each entry of `parameterRows`, which costs more than running it.
 */
export function createBulkStatements(
  buildSql: (valuesClause: string) => string,
  rows: SqlValue[][],
): SqlStatement[] {
  const placeholders = `(${(rows[0] ?? []).map(() => '?').join()})`;
  const statements: SqlStatement[] = [];
  for (let start = 0; start < rows.length; start += MAX_ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + MAX_ROWS_PER_STATEMENT);
    statements.push(
      createStatement(
        buildSql(`VALUES ${chunk.map(() => placeholders).join()}`),
        ([] as SqlValue[]).concat(...chunk),
      ),
    );
  }
  return statements;
}
