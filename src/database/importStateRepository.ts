import type {Database} from './createDatabase';
import {createStatement} from './statements';

export async function isImportComplete(database: Database): Promise<boolean> {
  const [row] = await database.query<{is_complete: number}>(
    'SELECT is_complete FROM import_state',
  );
  return row?.is_complete === 1;
}

export function markImportComplete(database: Database): Promise<void> {
  return database.write([
    createStatement('UPDATE import_state SET is_complete = 1'),
  ]);
}
