import {readFileSync, writeFileSync} from 'node:fs';
import {createRandom} from '../../../../dev/samples/random';
import {receiveText, resumeApp} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {buildRow, buildRows} from '../../../../dev/testing/factories';
import {listBodies} from '../../../../dev/testing/queries';
import {setUpDatabasePath} from '../../../../dev/testing/setUpDatabasePath';

const getDatabasePath = setUpDatabasePath();
const ROWS = buildRows(400);
const ROW_BODIES = ROWS.map(row => row.body);
const SEEDS = [1, 2, 3];
const PAGE_SIZE = 4096;

const getStartupState = app => app.services.startup.store.getState();
const getRuntimeFault = app =>
  app.services.storageMonitor.store.getState().fault;

function createAppOnFile(rows = ROWS) {
  return createTestApp({rows, databasePath: getDatabasePath()});
}

/** Overwrites the pages `pageNumbers` (1-based) with seeded random bytes while no process runs, then relaunches. */
async function relaunchWithCorruption(app, pageNumbers, seed) {
  await app.services.dispose();
  const random = createRandom(seed);
  const bytes = readFileSync(getDatabasePath());
  for (const pageNumber of pageNumbers) {
    const page = Array.from({length: PAGE_SIZE}, () => random.nextInteger(256));
    bytes.set(page, (pageNumber - 1) * PAGE_SIZE);
  }
  writeFileSync(getDatabasePath(), bytes);
  await app.relaunch();
  return bytes;
}

function getRootPage(app, name) {
  const sql = 'SELECT rootpage FROM sqlite_schema WHERE name = ?';
  return app.sql.inspect(sql, [name])[0].rootpage;
}

async function rebuildDatabase(app) {
  await app.services.startup.rebuildDatabase();
  await app.waitUntilIdle();
}

describe.each(SEEDS)('with random bytes from seed %d', seed => {
  test('a corrupt header is reported at start, and the file is kept', async () => {
    const app = await createAppOnFile();

    const bytes = await relaunchWithCorruption(app, [1], seed);

    expect(getStartupState(app)).toEqual({status: 'failed', fault: 'corrupt'});
    expect(readFileSync(getDatabasePath()).equals(bytes)).toBe(true);
  });

  test('a corrupt table is reported when it is first read', async () => {
    const app = await createAppOnFile();

    await relaunchWithCorruption(app, [getRootPage(app, 'messages')], seed);

    expect(getStartupState(app)).toEqual({status: 'ready'});
    expect(getRuntimeFault(app)).toBe('corrupt');
  });

  test('a rebuild restores every message', async () => {
    const app = await createAppOnFile();
    await relaunchWithCorruption(app, [getRootPage(app, 'messages')], seed);

    await rebuildDatabase(app);

    expect(getRuntimeFault(app)).toBeNull();
    expect(await listBodies(app)).toEqual(ROW_BODIES);
  });
});

test('a rebuild replaces a database from a later release, and keeps the settings', async () => {
  const app = await createAppOnFile();
  await app.services.settings.update({theme: 'dark'});
  app.sql.inspect('PRAGMA user_version = 999');
  await app.relaunch();

  await rebuildDatabase(app);

  expect(await listBodies(app)).toEqual(ROW_BODIES);
  expect(app.services.settings.store.getState().theme).toBe('dark');
});

test('resetting unreadable settings keeps the messages', async () => {
  const app = await createAppOnFile();
  await app.phone.adapters.storage.setItem('settings', '{');
  await app.relaunch();
  expect(getStartupState(app)).toMatchObject({fault: 'unreadableSettings'});

  await app.services.startup.resetSettings();

  expect(getStartupState(app)).toEqual({status: 'ready'});
  expect(await listBodies(app)).toEqual(ROW_BODIES);
});

describe('when the file cannot grow', () => {
  const LONG_BODY = 'long text '.repeat(2000);

  async function receiveOnFullDisk() {
    const app = await createAppOnFile([buildRow({body: 'Earlier'})]);
    // SQLite raises a limit below the current size to that size.
    app.sql.inspect('PRAGMA max_page_count = 1');
    await receiveText(app, {body: LONG_BODY});
    return app;
  }

  test('the fault is reported', async () => {
    expect(getRuntimeFault(await receiveOnFullDisk())).toBe('diskFull');
  });

  test('reading keeps working', async () => {
    expect(await listBodies(await receiveOnFullDisk())).toEqual(['Earlier']);
  });

  test('the refused text appears once there is space', async () => {
    const app = await receiveOnFullDisk();
    app.sql.inspect('PRAGMA max_page_count = 100000');

    await resumeApp(app);

    expect(getRuntimeFault(app)).toBeNull();
    expect(await listBodies(app)).toEqual(['Earlier', LONG_BODY]);
  });
});
