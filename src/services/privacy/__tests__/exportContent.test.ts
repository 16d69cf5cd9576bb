import {deleteThread} from '../../../../dev/testing/actions';
import {
  createSignedInApp,
  subscribeYearly,
} from '../../../../dev/testing/cloudActions';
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
import {createExport} from './privacyActions';

const UNUSUAL_BODIES = [
  'Dinner at 8? 👩🏽‍🍳🍜',
  'مرحبا، نلتقي غدًا \u202eשלום',
  'nul\u0000bell\u0007escape\u001b\r\n\t\u2028end',
  '"quoted" \\ ]},{"id": 1}',
];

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

test('holds neither the ID token nor the receipt', async () => {
  const app = await createSignedInApp();
  await subscribeYearly(app);
  const [{idToken, body}] = app.backend.getRequests('verifyPurchase');

  const json = JSON.stringify(await readExport(app));

  expect(json).not.toContain(idToken);
  expect(json).not.toContain(body.token);
});
