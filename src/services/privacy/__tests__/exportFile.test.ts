import {createTestApp} from '../../../../dev/testing/createTestApp';
import {buildRows} from '../../../../dev/testing/factories';
import {EXPORT_PAGE_SIZE} from '../../../database/exportRepository';
import {EXPORT_RETENTION_MS} from '../createExportService';
import {createExport} from './privacyActions';

const THREE_PAGES = buildRows(3 * EXPORT_PAGE_SIZE);

test('reports progress after each page', async () => {
  const app = await createTestApp({rows: THREE_PAGES});
  const counts = [];

  await createExport(app, {
    onProgress: ({exportedCount}) => counts.push(exportedCount),
  });

  expect(counts).toEqual([0, 500, 1000, 1500]);
});

test('a cancellation leaves no file', async () => {
  const app = await createTestApp({rows: THREE_PAGES});
  const controller = new AbortController();

  const path = await createExport(app, {
    signal: controller.signal,
    onProgress: ({exportedCount}) => exportedCount > 0 && controller.abort(),
  });

  expect(path).toBeNull();
  expect(app.phone.files.listPaths()).toEqual([]);
});

test('a disk that fills during the export leaves no file', async () => {
  const app = await createTestApp({rows: THREE_PAGES});

  const result = createExport(app, {
    onProgress: ({exportedCount}) => app.phone.setDiskFull(exportedCount > 0),
  });

  await expect(result).rejects.toThrow('ENOSPC');
  expect(app.phone.files.listPaths()).toEqual([]);
});

test('an export replaces the previous one', async () => {
  const app = await createTestApp();
  await app.phone.adapters.files.appendText('exports/textward-old.json', '{}');

  const path = await createExport(app);

  expect(app.phone.files.listPaths()).toEqual([path]);
});

test('a scheduled task deletes the file after the retention period', async () => {
  const app = await createTestApp();
  await createExport(app);
  await app.relaunch({hasUi: false});

  await app.advanceTime(EXPORT_RETENTION_MS);

  expect(app.phone.files.listPaths()).toEqual([]);
});

test('the next start deletes the partial file of a killed process', async () => {
  const app = await createTestApp();
  await app.phone.adapters.files.appendText('exports/export.partial', '{');

  await app.relaunch();

  expect(app.phone.files.listPaths()).toEqual([]);
});
