import Database from 'better-sqlite3';
import {rmSync} from 'node:fs';
import type {
  SqlConnection,
  SqlDriver,
  SqlStatement,
  SqlValue,
} from '../../src/native/adapters';

interface SqliteDriver extends SqlDriver {
  /** Ends the open connection as process death does: its pending and later calls never settle. */
  terminateConnection(): void;
  /** Runs one statement outside the app's connection and returns its rows. */
  inspect<Row>(sql: string, parameters?: SqlValue[]): Row[];
  /** While `isFailing`, each batch rejects and writes nothing, as on a full disk. */
  setBatchesFailing(isFailing: boolean): void;
}

const FILE_SUFFIXES = ['', '-wal', '-shm'];

/** Binds whole numbers as INTEGER, as nitro-sqlite does; better-sqlite3 would bind them as REAL. */
function convertParameter(value: unknown): string | number | bigint | null {
  if (typeof value === 'number') {
    return Number.isSafeInteger(value) ? BigInt(value) : value;
  }
  if (typeof value === 'string' || value === null) {
    return value;
  }
  throw new TypeError(
    `An SQL parameter has type ${typeof value}; expected string, number or null`,
  );
}

/** nitro-sqlite reads a text result as a C string, so it ends at the first NUL. */
function truncateTextColumns(
  row: Record<string, unknown>,
): Record<string, unknown> {
  for (const column in row) {
    const value = row[column];
    if (typeof value === 'string' && value.includes('\0')) {
      row[column] = value.slice(0, value.indexOf('\0'));
    }
  }
  return row;
}

/** Prepares `sql` on every call, as nitro-sqlite does, so that benchmarks pay the same cost. */
function runStatement<Row>(
  database: Database.Database,
  sql: string,
  parameters: SqlValue[],
): Row[] {
  const statement = database.prepare(sql);
  const values = parameters.map(convertParameter);
  if (statement.reader) {
    const rows = statement.all(values) as Record<string, unknown>[];
    return rows.map(truncateTextColumns) as Row[];
  }
  statement.run(values);
  return [];
}

/**
 * Creates a driver that is as strict as nitro-sqlite. Without `filePath` the
 * database is in memory and survives `close`.
 */
export function createSqliteDriver(filePath?: string): SqliteDriver {
  let database: Database.Database | null = null;
  let openConnection: SqlConnection | null = null;
  let areBatchesFailing = false;

  function getDatabase(): Database.Database {
    database ??= new Database(filePath ?? ':memory:');
    return database;
  }

  function closeDatabase(): void {
    database?.close();
    database = null;
  }

  function releaseConnection(): void {
    openConnection = null;
    if (filePath !== undefined) {
      closeDatabase();
    }
  }

  function createConnection(): SqlConnection {
    let pendingCallCount = 0;
    let isClosed = false;

    function runBatch(statements: SqlStatement[]): void {
      if (areBatchesFailing) {
        throw new Error('database or disk is full');
      }
      getDatabase().transaction(() => {
        for (const {sql, parameterRows} of statements) {
          for (const parameters of parameterRows) {
            runStatement(getDatabase(), sql, parameters);
          }
        }
      })();
    }

    async function enqueueCall<Result>(run: () => Result): Promise<Result> {
      if (isClosed) {
        throw new Error('The connection is closed');
      }
      pendingCallCount += 1;
      await Promise.resolve();
      if (openConnection !== connection) {
        return new Promise<never>(() => undefined);
      }
      pendingCallCount -= 1;
      return run();
    }

    const connection: SqlConnection = {
      query: <Row>(sql: string, parameters: SqlValue[] = []) =>
        enqueueCall(() => runStatement<Row>(getDatabase(), sql, parameters)),
      executeBatch: statements => enqueueCall(() => runBatch(statements)),
      async close() {
        if (pendingCallCount > 0) {
          throw new Error(
            `Cannot close with ${pendingCallCount} calls in flight`,
          );
        }
        isClosed = true;
        if (openConnection === connection) {
          releaseConnection();
        }
      },
    };
    return connection;
  }

  return {
    async open() {
      if (openConnection) {
        throw new Error('A connection is already open');
      }
      openConnection = createConnection();
      return openConnection;
    },
    async deleteDatabase() {
      if (openConnection) {
        throw new Error(
          'Cannot delete the database while a connection is open',
        );
      }
      closeDatabase();
      if (filePath !== undefined) {
        FILE_SUFFIXES.forEach(suffix =>
          rmSync(filePath + suffix, {force: true}),
        );
      }
    },
    terminateConnection: releaseConnection,
    inspect: <Row>(sql: string, parameters: SqlValue[] = []) =>
      runStatement<Row>(getDatabase(), sql, parameters),
    setBatchesFailing(isFailing) {
      areBatchesFailing = isFailing;
    },
  };
}
