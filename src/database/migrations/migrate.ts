import type {SqlConnection} from '../../native/adapters';
import {createStatement} from '../statements';
import {NewerFormatError} from '../storageFault';
import {initialSchema} from './initialSchema';

/** Entry `n` upgrades schema version `n` to `n + 1`. A released entry never changes. */
export const MIGRATIONS: string[][] = [initialSchema];

/** Applies each missing migration in its own transaction. Rejects a newer schema without touching it. */
export async function migrate(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.query<{user_version: number}>(
    'PRAGMA user_version',
  );
  let version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerFormatError('database', version, migrations.length);
  }
  for (const migration of migrations.slice(version)) {
    version += 1;
    await connection.executeBatch(
      [...migration, `PRAGMA user_version = ${version}`].map(sql =>
        createStatement(sql),
      ),
    );
  }
}
