import {readdirSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';

/** Returns the raw bytes of every file beside `databasePath`, which includes the write-ahead log. */
export function readDatabaseFiles(databasePath: string): string {
  const directory = dirname(databasePath);
  return readdirSync(directory)
    .map(name => readFileSync(join(directory, name), 'latin1'))
    .join('\n');
}
