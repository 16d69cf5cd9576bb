import {ALL_ACCESS_GRANTED} from '../../../../dev/fakes/device';
import {
  deleteThread,
  importFirstBatch,
  receiveText,
  resumeApp,
} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildRow,
  buildRows,
  MINUTE_MS,
  START_TIME,
} from '../../../../dev/testing/factories';
import {
  countMessageRows,
  listBodies,
  listSystemBodies,
  listThreadIds,
} from '../../../../dev/testing/queries';
import {readDatabaseFiles} from '../../../../dev/testing/readDatabaseFiles';
import {setUpDatabasePath} from '../../../../dev/testing/setUpDatabasePath';
import {UNDO_DURATION_MS} from '../createDeletionService';

test('hides the thread at once', async () => {
  const app = await createTestApp({rows: [buildRow()]});

  await deleteThread(app);

  expect(await listThreadIds(app)).toEqual([]);
});

test('leaves the system store unchanged while Undo is offered', async () => {
  const app = await createTestApp({rows: [buildRow()]});
  await deleteThread(app);

  await app.advanceTime(UNDO_DURATION_MS);
  await resumeApp(app);

  expect(listSystemBodies(app)).toEqual([BODIES.safe]);
});

test('deletes from both tables of the system store after the offer ends', async () => {
  const app = await createTestApp({
    rows: [buildRow(), buildRow({table: 'mms'})],
  });
  await deleteThread(app);

  await app.advanceTime(MINUTE_MS);

  expect(listSystemBodies(app)).toEqual([]);
});

test('Undo restores the thread and cancels the deletion', async () => {
  const app = await createTestApp({rows: [buildRow()]});
  const selection = await deleteThread(app);

  await app.services.deletion.undoDeletion(selection);
  await app.advanceTime(MINUTE_MS);

  expect(await listThreadIds(app)).toEqual([ADDRESSES.friend]);
  expect(listSystemBodies(app)).toEqual([BODIES.safe]);
});

test.each([
  ['while Undo is offered', 0],
  ['after the offer ends', MINUTE_MS],
])('a deleted thread stays deleted after a sync %s', async (_, delayMs) => {
  const app = await createTestApp({rows: buildRows(3)});
  await deleteThread(app);
  await app.advanceTime(delayMs);

  await app.relaunch();

  expect(await listThreadIds(app)).toEqual([]);
});

test('is refused during an import, whose older messages would restore the thread', async () => {
  const app = await createTestApp({
    rows: buildRows(3000),
    isOnboarded: false,
    deviceState: ALL_ACCESS_GRANTED,
  });
  await importFirstBatch(app);

  await expect(deleteThread(app)).rejects.toMatchObject({
    code: 'importIncomplete',
  });
});

test('completes after the process ends during the offer', async () => {
  const app = await createTestApp({rows: [buildRow()]});
  await deleteThread(app);

  await app.relaunch({hasUi: false});
  await app.advanceTime(MINUTE_MS);

  expect(listSystemBodies(app)).toEqual([]);
});

test('keeps a message that arrives after the swipe', async () => {
  const app = await createTestApp({rows: [buildRow()]});
  await deleteThread(app);

  await receiveText(app, {body: 'After the swipe'});
  await app.advanceTime(MINUTE_MS);

  expect(await listBodies(app)).toEqual(['After the swipe']);
  expect(listSystemBodies(app)).toEqual(['After the swipe']);
});

test('keeps a new message that reuses the id of a deleted one', async () => {
  const app = await createTestApp({rows: [buildRow()], hasUi: false});
  await deleteThread(app);
  app.phone.store.deleteRow(app.phone.store.getRows()[0]);

  await receiveText(app, {body: 'Reused id'});
  await app.advanceTime(MINUTE_MS);

  expect(listSystemBodies(app)).toEqual(['Reused id']);
});

test('deletes the selected rows after a renumbering during the offer', async () => {
  const app = await createTestApp({
    rows: [
      buildRow(),
      buildRow({address: ADDRESSES.colleague, body: 'Kept', date: START_TIME}),
    ],
    hasUi: false,
  });
  await deleteThread(app);

  app.phone.store.renumberRows();
  await app.advanceTime(MINUTE_MS);

  expect(listSystemBodies(app)).toEqual(['Kept']);
});

test('deletes a thread that is longer than one batch', async () => {
  const app = await createTestApp({rows: buildRows(1200)});

  await deleteThread(app);
  await app.advanceTime(MINUTE_MS);

  expect(app.phone.store.countRows()).toBe(0);
  expect(countMessageRows(app)).toBe(0);
});

test('is refused without the role', async () => {
  const app = await createTestApp({rows: [buildRow()]});
  app.phone.device.updateState({isRoleHeld: false});

  await expect(deleteThread(app)).rejects.toMatchObject({code: 'roleRequired'});

  expect(await listThreadIds(app)).toEqual([ADDRESSES.friend]);
});

test.each([
  {tab: 'otp', bodies: [BODIES.otp, BODIES.safe], exceedsTab: true},
  {tab: 'otp', bodies: [BODIES.otp, BODIES.otp], exceedsTab: false},
  {tab: 'all', bodies: [BODIES.otp, BODIES.safe], exceedsTab: false},
])(
  'exceedsTab is $exceedsTab in the $tab tab for $bodies',
  async ({tab, bodies, exceedsTab}) => {
    const app = await createTestApp({
      rows: bodies.map(body => buildRow({body})),
    });

    const selection = await app.services.deletion.selectThreads(
      [ADDRESSES.friend],
      tab,
    );

    expect(selection.exceedsTab).toBe(exceedsTab);
  },
);

describe('database files', () => {
  const getDatabasePath = setUpDatabasePath();

  test('hold no deleted text', async () => {
    const body = 'the spare key is under the flowerpot';
    const app = await createTestApp({
      rows: [buildRow({body})],
      databasePath: getDatabasePath(),
    });
    expect(readDatabaseFiles(getDatabasePath())).toContain(body);

    await deleteThread(app);
    await app.advanceTime(MINUTE_MS);

    expect(readDatabaseFiles(getDatabasePath())).not.toContain(body);
    await app.services.dispose();
  });
});
