import {deleteThread, receiveText} from '../../../../dev/testing/actions';
import {createTrialApp} from '../../../../dev/testing/cloudActions';
import {createTestApp} from '../../../../dev/testing/createTestApp';
import {
  ADDRESSES,
  BODIES,
  buildRow,
  buildRows,
  OTP_CODE,
  START_TIME,
} from '../../../../dev/testing/factories';
import {listMessages} from '../../../../dev/testing/queries';
import {EXPORT_PAGE_SIZE} from '../../../database/exportRepository';
import {EXPORT_RETENTION_MS} from '../createExportService';

const UNUSUAL_BODIES = [
  'Dinner at 8? 👩🏽‍🍳🍜',
  'مرحبا، نلتقي غدًا \u202eשלום',
  'nul\u0000bell\u0007escape\u001b\r\n\t\u2028end',
  '"quoted" \\ ]},{"id": 1}',
];
const THREE_PAGES = buildRows(3 * EXPORT_PAGE_SIZE);

function createExport(app, options = {}) {
  return app.services.exports.createExport({
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...options,
  });
}

async function readExport(app) {
  return JSON.parse(await app.phone.files.readText(await createExport(app)));
}

test('100,000 messages parse back unchanged', async () => {
  const rows = buildRows(100_000, index => ({
    address: `+1202555${String(index % 1000).padStart(4, '0')}`,
    body: `${UNUSUAL_BODIES[index % UNUSUAL_BODIES.length]} #${index}`,
  }));
  const app = await createTestApp({rows});

  const {messages} = await readExport(app);

  expect(
    messages.map(({address, body, timestamp}) => ({
      address,
      body,
      date: timestamp,
    })),
  ).toEqual(rows);
}, 180_000);

test('keeps messages with one timestamp across a page boundary', async () => {
  const rows = buildRows(EXPORT_PAGE_SIZE + 2, () => ({date: START_TIME - 1}));
  const app = await createTestApp({rows});

  const {messages} = await readExport(app);

  expect(messages.map(({body}) => body).sort()).toEqual(
    rows.map(({body}) => body).sort(),
  );
});

test('an empty inbox exports the header and the settings', async () => {
  const app = await createTestApp();
  await app.services.settings.update({theme: 'dark'});

  expect(await readExport(app)).toMatchObject({
    format: 'textward-export',
    version: 1,
    exportedAt: START_TIME,
    settings: {theme: 'dark'},
    messages: [],
    threads: [],
  });
});

test('holds the verdict and the override of a message', async () => {
  const app = await createTestApp({rows: [buildRow({body: BODIES.otp})]});
  const [message] = await listMessages(app);
  await app.services.messages.setOverride(message, 'suspicious');

  expect((await readExport(app)).messages).toMatchObject([
    {userOverride: 'suspicious', verdict: {category: 'otp', otpCode: OTP_CODE}},
  ]);
});

test('holds the rules and the draft of a thread', async () => {
  const app = await createTestApp({rows: [buildRow()]});
  await app.services.threads.setTrusted(ADDRESSES.friend, true);
  await app.services.drafts.saveDraft(ADDRESSES.friend, 'On my');

  expect((await readExport(app)).threads).toMatchObject([
    {id: ADDRESSES.friend, draft: 'On my', rules: {isTrusted: true}},
  ]);
});

test('holds the thread of the unknown sender', async () => {
  const app = await createTestApp({rows: [buildRow({address: null})]});

  const {messages, threads} = await readExport(app);

  expect(threads).toMatchObject([{id: messages[0].threadId}]);
});

test('omits messages that await deletion', async () => {
  const app = await createTestApp({rows: [buildRow()]});
  await deleteThread(app);

  expect((await readExport(app)).messages).toEqual([]);
});

test('holds no token', async () => {
  const app = await createTrialApp();
  await receiveText(app);

  expect(JSON.stringify(await readExport(app))).not.toMatch(/token|receipt/i);
});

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

test('a disk that fills half-way leaves no file', async () => {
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
