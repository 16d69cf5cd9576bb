import {receiveText} from '../../../../dev/testing/actions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  buildRow,
  HOUR_MS,
  START_TIME,
} from '../../../../dev/testing/factories';
import {listThreadIds} from '../../../../dev/testing/queries';

const {friend} = ADDRESSES;

describe('archiving', () => {
  async function createArchivedThread(row = buildRow()) {
    const app = await createTestApp({rows: [row]});
    await app.services.threads.setArchived([friend], true);
    return app;
  }

  test('moves the thread to the archived list, where sync leaves it', async () => {
    const app = await createArchivedThread();

    await app.relaunch();

    expect(await listThreadIds(app)).toEqual([]);
    expect(await listThreadIds(app, 'all', 'archived')).toEqual([friend]);
  });

  test('can be undone', async () => {
    const app = await createArchivedThread();

    await app.services.threads.setArchived([friend], false);

    expect(await listThreadIds(app)).toEqual([friend]);
  });

  test('is undone by a new message', async () => {
    const app = await createArchivedThread();

    await receiveText(app);

    expect(await listThreadIds(app)).toEqual([friend]);
  });

  test('is undone by a new message when the thread holds a future-dated one', async () => {
    const app = await createArchivedThread(
      buildRow({date: START_TIME + HOUR_MS}),
    );

    await receiveText(app);

    expect(await listThreadIds(app)).toEqual([friend]);
  });

  test('is not undone by older history', async () => {
    const app = await createArchivedThread();

    app.phone.store.insertRow(buildRow({date: 1000}));
    await app.waitUntilIdle();

    expect(await listThreadIds(app)).toEqual([]);
  });
});
