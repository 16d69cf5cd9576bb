import {createSqliteDriver} from '../../../dev/testing/sqliteDriver';
import {migrate, MIGRATIONS} from '../migrations/migrate';

const CREATE_NOTES = ['CREATE TABLE notes (text TEXT)'];
const CREATE_TAGS = ['CREATE TABLE tags (name TEXT)'];

async function readSchema(connection) {
  const [{user_version: version}] = await connection.query(
    'PRAGMA user_version',
  );
  const tables = await connection.query(
    `SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`,
  );
  return {version, tableNames: tables.map(table => table.name)};
}

test('brings an empty database to the current schema', async () => {
  const connection = await createSqliteDriver().open();

  await migrate(connection);

  expect(await readSchema(connection)).toEqual({
    version: MIGRATIONS.length,
    tableNames: expect.arrayContaining(['contacts', 'messages', 'threads']),
  });
});

test('applies only the missing migrations and keeps the data', async () => {
  const connection = await createSqliteDriver().open();
  await migrate(connection, [CREATE_NOTES]);
  await connection.query(`INSERT INTO notes VALUES ('kept')`);

  await migrate(connection, [CREATE_NOTES, CREATE_TAGS]);

  expect(await readSchema(connection)).toEqual({
    version: 2,
    tableNames: ['notes', 'tags'],
  });
  expect(await connection.query('SELECT text FROM notes')).toEqual([
    {text: 'kept'},
  ]);
});

test('rolls a failed migration back to the previous version', async () => {
  const connection = await createSqliteDriver().open();

  const migration = migrate(connection, [
    CREATE_NOTES,
    [...CREATE_TAGS, 'DROP TABLE missing'],
  ]);

  await expect(migration).rejects.toMatchObject({
    message: 'no such table: missing',
  });
  expect(await readSchema(connection)).toEqual({
    version: 1,
    tableNames: ['notes'],
  });
});

test('refuses a newer database and leaves it unchanged', async () => {
  const connection = await createSqliteDriver().open();
  await migrate(connection, [CREATE_NOTES, CREATE_TAGS]);

  await expect(migrate(connection, [CREATE_NOTES])).rejects.toMatchObject({
    name: 'NewerFormatError',
  });

  expect(await readSchema(connection)).toEqual({
    version: 2,
    tableNames: ['notes', 'tags'],
  });
});
