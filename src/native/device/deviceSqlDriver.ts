import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import {open} from 'react-native-nitro-sqlite';
import type {SqlConnection, SqlDriver, SqlValue} from '../adapters';
import {deleteIfPresent} from './deleteIfPresent';

export const DATABASE_NAME = 'textward.db';

/** Relative to the app's files directory. It holds only the database and its journal files. */
const DATABASE_DIRECTORY = 'database';

/** Converts an exception of the synchronous `operation` into a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise(resolve => resolve(operation()));
}

/** Text is written whole, but a text column is read only up to its first U+0000. */
export function createDeviceSqlDriver(): SqlDriver {
  let isOpen = false;

  function openConnection(): SqlConnection {
    const database = open({name: DATABASE_NAME, location: DATABASE_DIRECTORY});
    isOpen = true;

    return {
      async query<Row>(sql: string, parameters: SqlValue[] = []) {
        const {rows} = await database.executeAsync(sql, parameters);
        return rows._array as Row[];
      },
      async executeBatch(statements) {
        // nitro-sqlite runs a statement without rows once, unbound, and rejects an empty batch.
        const commands = statements
          .filter(({parameterRows}) => parameterRows.length > 0)
          .map(({sql, parameterRows}) => ({query: sql, params: parameterRows}));
        if (commands.length > 0) {
          await database.executeBatchAsync(commands);
        }
      },
      close: () =>
        runAsPromise(() => {
          database.close();
          isOpen = false;
        }),
    };
  }

  return {
    open: () => runAsPromise(openConnection),
    async deleteDatabase() {
      if (isOpen) {
        throw new Error('deleteDatabase requires a closed connection');
      }
      // nitro-sqlite's own delete leaves the WAL file, which holds message text.
      await deleteIfPresent(`${DocumentDirectoryPath}/${DATABASE_DIRECTORY}`);
    },
  };
}
