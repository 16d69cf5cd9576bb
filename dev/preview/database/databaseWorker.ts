import initializeSqlite, {
  type Database,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';
import type {SqlStatement} from '../../../src/native/adapters';
import {acquireLock} from '../runtime/acquireLock';
import type {DatabaseRequest, DatabaseResponse} from './protocol';

const DATABASE_PATH = '/textward.db';

let database: Database | null = null;

async function installFilePool(): Promise<SAHPoolUtil> {
  // After a reload, the previous worker holds the files until it terminates.
  await acquireLock('textward-database');
  const sqlite = await initializeSqlite();
  return sqlite.installOpfsSAHPoolVfs({});
}

function getOpenDatabase(): Database {
  if (database === null) {
    throw new Error('The database is not open');
  }
  return database;
}

function executeStatement({sql, parameterRows}: SqlStatement): void {
  const statement = getOpenDatabase().prepare(sql);
  try {
    for (const parameters of parameterRows) {
      if (parameters.length > 0) {
        statement.bind(parameters);
      }
      statement.stepReset();
    }
  } finally {
    statement.finalize();
  }
}

function executeRequest(
  filePool: SAHPoolUtil,
  request: DatabaseRequest,
): unknown[] {
  switch (request.operation) {
    case 'open':
      if (database !== null) {
        throw new Error('The database is already open');
      }
      database = new filePool.OpfsSAHPoolDb(DATABASE_PATH);
      // OPFS has no shared memory, so WAL mode requires an exclusive lock.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      return [];
    case 'query':
      return getOpenDatabase().selectObjects(
        request.sql,
        request.parameters.length > 0 ? request.parameters : undefined,
      );
    case 'executeBatch':
      getOpenDatabase().transaction(() =>
        request.statements.forEach(executeStatement),
      );
      return [];
    case 'close':
      getOpenDatabase().close();
      database = null;
      return [];
    case 'deleteDatabase':
      if (database !== null) {
        throw new Error('The database must be closed before deletion');
      }
      filePool.getFileNames().forEach(name => filePool.unlink(name));
      return [];
  }
}

const pendingFilePool = installFilePool();

self.onmessage = async ({data}: MessageEvent<DatabaseRequest>) => {
  let response: DatabaseResponse;
  try {
    response = {rows: executeRequest(await pendingFilePool, data)};
  } catch (error) {
    response = {
      errorMessage: error instanceof Error ? error.message : String(error),
    };
  }
  self.postMessage(response);
};
