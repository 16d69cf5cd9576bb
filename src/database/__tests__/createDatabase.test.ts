import {copyFileSync, statSync} from 'node:fs';
import {setUpDatabasePath} from '../../../dev/testing/setUpDatabasePath';
import {createSqliteDriver} from '../../../dev/testing/sqliteDriver';
import {createDatabase} from '../createDatabase';
import {createStatement} from '../statements';

const COMPLETE_IMPORT = createStatement(
  'UPDATE import_state SET is_complete = 1',
);
const SELECT_IMPORT_STATE = 'SELECT is_complete FROM import_state';

test('concurrent first queries share one connection', async () => {
  const database = createDatabase(createSqliteDriver());

  const results = await Promise.all([
    database.query('SELECT 1 AS value'),
    database.query('SELECT 2 AS value'),
  ]);

  expect(results).toEqual([[{value: 1}], [{value: 2}]]);
});

test('close waits for a write in flight', async () => {
  const database = createDatabase(createSqliteDriver());

  await Promise.all([database.write([COMPLETE_IMPORT]), database.close()]);

  expect(await database.query(SELECT_IMPORT_STATE)).toEqual([{is_complete: 1}]);
});

test('opens on a later call after a failed migration', async () => {
  const driver = createSqliteDriver();
  const database = createDatabase(driver);
  driver.setBatchesFailing(true);
  await expect(database.query(SELECT_IMPORT_STATE)).rejects.toThrow(
    'disk is full',
  );

  driver.setBatchesFailing(false);

  expect(await database.query(SELECT_IMPORT_STATE)).toEqual([{is_complete: 0}]);
});

test('a write notifies the change listeners once', async () => {
  const database = createDatabase(createSqliteDriver());
  const listener = jest.fn();
  database.onChange(listener);

  await database.write([COMPLETE_IMPORT, COMPLETE_IMPORT]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the database is empty after its files are deleted', async () => {
  const database = createDatabase(createSqliteDriver());
  await database.write([COMPLETE_IMPORT]);

  await database.deleteFiles();

  expect(await database.query(SELECT_IMPORT_STATE)).toEqual([{is_complete: 0}]);
});

describe('a write that defers its checkpoint', () => {
  const getDatabasePath = setUpDatabasePath();
  const LARGE_WRITE_BYTES = 12_000_000;

  async function writeLargeRow() {
    const database = createDatabase(createSqliteDriver(getDatabasePath()));
    await database.write(
      [
        createStatement('CREATE TABLE notes AS SELECT zeroblob(?) AS data', [
          LARGE_WRITE_BYTES,
        ]),
      ],
      {defersCheckpoint: true},
    );
    return database;
  }

  test('stays out of the main file', async () => {
    await writeLargeRow();

    expect(statSync(getDatabasePath()).size).toBeLessThan(LARGE_WRITE_BYTES);
  });

  test('is recovered from the files that a killed process leaves', async () => {
    await writeLargeRow();
    const copyPath = `${getDatabasePath()}.copy`;
    copyFileSync(getDatabasePath(), copyPath);
    copyFileSync(`${getDatabasePath()}-wal`, `${copyPath}-wal`);

    const rows = await createDatabase(createSqliteDriver(copyPath)).query(
      'SELECT length(data) AS byteCount FROM notes',
    );

    expect(rows).toEqual([{byteCount: LARGE_WRITE_BYTES}]);
  });

  test('has its WAL space freed by later writes', async () => {
    const database = await writeLargeRow();

    await database.write([COMPLETE_IMPORT]);
    await database.write([createStatement('DELETE FROM import_state')]);

    expect(statSync(`${getDatabasePath()}-wal`).size).toBeLessThan(
      LARGE_WRITE_BYTES,
    );
  });
});
