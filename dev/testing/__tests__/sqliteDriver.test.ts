import {createSqliteDriver} from '../sqliteDriver';

async function openWithTable() {
  const driver = createSqliteDriver();
  const connection = await driver.open();
  await connection.query('CREATE TABLE items (value UNIQUE)');
  return {driver, connection};
}

test('rejects a second open', async () => {
  const {driver} = await openWithTable();

  await expect(driver.open()).rejects.toThrow('already open');
});

test('rejects close while a query is in flight', async () => {
  const {connection} = await openWithTable();

  const query = connection.query('SELECT 1');

  await expect(connection.close()).rejects.toThrow('in flight');
  await query;
});

test.each([true, undefined, {}])('rejects the parameter %p', async value => {
  const {connection} = await openWithTable();

  await expect(connection.query('SELECT ?', [value])).rejects.toThrow(
    'expected string, number or null',
  );
});

test('keeps an in-memory database after close', async () => {
  const {driver, connection} = await openWithTable();
  await connection.query('INSERT INTO items VALUES (?)', ['kept']);

  await connection.close();

  const reopened = await driver.open();
  expect(await reopened.query('SELECT value FROM items')).toEqual([
    {value: 'kept'},
  ]);
});

test('rolls back a batch when one row fails', async () => {
  const {connection} = await openWithTable();

  const batch = connection.executeBatch([
    {sql: 'INSERT INTO items VALUES (?)', parameterRows: [[1], [1]]},
  ]);

  await expect(batch).rejects.toMatchObject({code: 'SQLITE_CONSTRAINT_UNIQUE'});
  expect(await connection.query('SELECT value FROM items')).toEqual([]);
});

test('truncates a text result at its first NUL', async () => {
  const {connection} = await openWithTable();

  const rows = await connection.query('SELECT ? AS value', ['before\0after']);

  expect(rows).toEqual([{value: 'before'}]);
});
