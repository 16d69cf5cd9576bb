import type {
  SqlConnection,
  SqlDriver,
  SqlValue,
} from '../../../src/native/adapters';
import type {DatabaseRequest, DatabaseResponse} from './protocol';

/** Runs SQLite as WebAssembly in a worker, persisted in the origin private file system. `query` uses the app's open connection. */
export function createWorkerSqlDriver(): SqlDriver &
  Pick<SqlConnection, 'query'> {
  const worker = new Worker(new URL('./databaseWorker.ts', import.meta.url), {
    type: 'module',
  });
  const responseHandlers: ((response: DatabaseResponse) => void)[] = [];
  worker.onmessage = ({data}: MessageEvent<DatabaseResponse>) =>
    responseHandlers.shift()?.(data);

  async function sendRequest(request: DatabaseRequest): Promise<unknown[]> {
    const response = await new Promise<DatabaseResponse>(resolve => {
      worker.postMessage(request);
      responseHandlers.push(resolve);
    });
    if ('errorMessage' in response) {
      throw new Error(response.errorMessage);
    }
    return response.rows;
  }

  const connection: SqlConnection = {
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows = await sendRequest({operation: 'query', sql, parameters});
      return rows as Row[];
    },
    async executeBatch(statements) {
      await sendRequest({operation: 'executeBatch', statements});
    },
    async close() {
      if (responseHandlers.length > 0) {
        throw new Error('Cannot close while a statement is in flight');
      }
      await sendRequest({operation: 'close'});
    },
  };

  return {
    query: connection.query,
    async open() {
      await sendRequest({operation: 'open'});
      return connection;
    },
    async deleteDatabase() {
      await sendRequest({operation: 'deleteDatabase'});
    },
  };
}
