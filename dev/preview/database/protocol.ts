import type {SqlStatement, SqlValue} from '../../../src/native/adapters';

export type DatabaseRequest =
  | {operation: 'open' | 'close' | 'deleteDatabase'}
  | {operation: 'query'; sql: string; parameters: SqlValue[]}
  | {operation: 'executeBatch'; statements: SqlStatement[]};

/** The worker answers requests in the order it received them. */
export type DatabaseResponse = {rows: unknown[]} | {errorMessage: string};
