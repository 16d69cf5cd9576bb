import {readFileSync} from 'node:fs';
import {setTimeout} from 'node:timers/promises';
import {
  createTrialUser,
  emulatorConfig,
} from '../../../dev/testing/backendClient';
import {adminFirestore} from '../../../dev/testing/emulatorFirestore';
import {getLogPath} from '../../../dev/testing/emulatorPaths';
import {redactReport} from '../../../src/domain/redaction/redactReport';

// The code has letters that no hash or timestamp contains.
const CODE = 'Q7Z4XK';
const SENDER = 'VELMORA';
const TEXT = `Your verification code is ${CODE}. Welcome to Quillhaven.`;
const PRIVATE_CONTENT = new RegExp(`${CODE}|${SENDER}|Quillhaven`);

let log;

async function waitForLogEntry(text) {
  const readLog = () => readFileSync(getLogPath(emulatorConfig), 'utf8');
  while (!readLog().includes(text)) {
    await setTimeout(50);
  }
  return readLog();
}

beforeAll(async () => {
  const user = await createTrialUser();
  await user.call('classifyMessage', {text: TEXT, sender: SENDER});
  await user.call('classifyMessage', {text: [TEXT], sender: SENDER});
  await user.call('submitDiagnostics', {
    kind: 'usage',
    appVersion: '9.8.7',
    tier: 'trial',
    counts: {otp: 3},
    message: TEXT,
  });
  const report = redactReport({
    text: `Reported code ${CODE}`,
    sender: SENDER,
    otpCode: CODE,
    originalCategory: 'otp',
    suggestedCategory: 'safe',
    note: '',
  });
  await user.call('submitReport', {...report, text: TEXT});
  // Each function has its own process, so the entries arrive in any order.
  await waitForLogEntry('9.8.7');
  log = await waitForLogEntry('Reported code');
});

test('stores no text, code or sender in Firestore', async () => {
  const collections = await adminFirestore.listCollections();
  const snapshots = await Promise.all(
    collections.map(collection => collection.get()),
  );
  const documents = snapshots.flatMap(({docs}) =>
    docs.map(document => [document.id, document.data()]),
  );

  expect(collections.map(({id}) => id)).toEqual([
    'cloudRequests',
    'entitlements',
  ]);
  expect(JSON.stringify(documents)).not.toMatch(PRIVATE_CONTENT);
});

test('logs no text, code or sender', () => {
  expect(log).not.toMatch(PRIVATE_CONTENT);
});

test('logs the redacted report', () => {
  expect(log).toContain('"redactedText":"Reported code #"');
});

test('logs the diagnostics', () => {
  expect(log).toContain('"appVersion":"9.8.7"');
});
