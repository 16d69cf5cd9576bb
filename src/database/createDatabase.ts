import {Mutex} from 'async-mutex';
import type {
  SqlConnection,
  SqlDriver,
  SqlStatement,
  SqlValue,
  Unsubscribe,
} from '../native/adapters';
import {migrate} from './migrations/migrate';
import {createStatement} from './statements';

interface WriteOptions {
  /** Notifies no change listener. */
  isSilent?: boolean;
  /**
   * For a write that can change thousands of pages. The commit is as durable as any other,
   * but leaves the checkpoint, which writes those pages again, to a later write.
   */
  defersCheckpoint?: boolean;
}

export interface Database {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs `statements` in one transaction, then notifies the change listeners. */
  write(statements: SqlStatement[], options?: WriteOptions): Promise<void>;
  notifyListeners(): void;
  onChange(listener: () => void): Unsubscribe;
  /** Closes the connection. The next query or write reopens it. */
  close(): Promise<void>;
  /** Removes the database files. The next query or write creates an empty database. */
  deleteFiles(): Promise<void>;
}

const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // A commit survives power loss.
  'PRAGMA synchronous = FULL',
  // Deleted text is overwritten, and no text reaches a temporary file.
  'PRAGMA secure_delete = ON',
  'PRAGMA temp_store = MEMORY',
  // 16 MB holds the index pages that successive import batches change.
  'PRAGMA cache_size = -16000',
];

const PAGE_BYTES = 4096;

/**
 * A commit runs a checkpoint once the WAL has `pageCount` pages. The file is then cut to twice
 * that size, not less: the WAL always overshoots `pageCount`, and growing a file slows a commit.
 */
function buildWalLimitPragmas(pageCount: number): SqlStatement[] {
  return [
    createStatement(`PRAGMA wal_autocheckpoint = ${pageCount}`),
    createStatement(
      `PRAGMA journal_size_limit = ${2 * pageCount * PAGE_BYTES}`,
    ),
  ];
}

// The WAL is normally short, because the first query after a process is killed reads all of it.
const SHORT_WAL_PRAGMAS = buildWalLimitPragmas(1000);
const LONG_WAL_PRAGMAS = buildWalLimitPragmas(10_000);

async function openConnection(driver: SqlDriver): Promise<SqlConnection> {
  const connection = await driver.open();
  try {
    for (const pragma of CONNECTION_PRAGMAS) {
      await connection.query(pragma);
    }
    await migrate(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Opens and migrates on first use, and runs one call at a time. */
export function createDatabase(driver: SqlDriver): Database {
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  let connection: SqlConnection | null = null;

  function runWithConnection<Result>(
    operation: (openedConnection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      connection ??= await openConnection(driver);
      return operation(connection);
    });
  }

  async function closeConnection(): Promise<void> {
    await connection?.close();
    connection = null;
  }

  function notifyListeners(): void {
    listeners.forEach(listener => listener());
  }

  return {
    query: (sql, parameters) =>
      runWithConnection(opened => opened.query(sql, parameters)),

    notifyListeners,

    async write(statements, {isSilent = false, defersCheckpoint = false} = {}) {
      const pending = statements.filter(
        statement => statement.parameterRows.length > 0,
      );
      if (pending.length > 0) {
        await runWithConnection(opened =>
          opened.executeBatch([
            ...(defersCheckpoint ? LONG_WAL_PRAGMAS : SHORT_WAL_PRAGMAS),
            ...pending,
          ]),
        );
        if (!isSilent) {
          notifyListeners();
        }
      }
    },

    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => mutex.runExclusive(closeConnection),

    async deleteFiles() {
      await mutex.runExclusive(async () => {
        await closeConnection();
        await driver.deleteDatabase();
      });
      notifyListeners();
    },
  };
}
