import {cpSync, mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import type {EmulatorConfig} from '../../dev/backend/emulatorConfig';
import {
  TEST_MESSAGE_HASH_SECRET,
  TEST_RECEIPT_PUBLIC_KEY,
} from '../../dev/backend/testKeys';
import {getStagingDirectory} from '../../dev/testing/emulatorPaths';
import firebaseJson from '../../firebase.json';
import {bundleFunctions} from './bundleFunctions';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const COPIED_FILES = [
  'firestore.rules',
  'firestore.indexes.json',
  'functions/package.json',
];

/**
 * Writes a copy of the Firebase project with shifted ports and the test keys, so that emulator sets
 * can run side by side and no test key enters the directory that is deployed.
 */
export function stageEmulatorProject(config: EmulatorConfig): void {
  const directory = getStagingDirectory(config);
  const shiftPort = (key: string, value: unknown) =>
    typeof value === 'number' && /port$/i.test(key)
      ? value + config.portOffset
      : value;
  const generatedFiles = {
    'firebase.json': JSON.stringify(firebaseJson, shiftPort),
    'functions/.env.local': `RECEIPT_PUBLIC_KEY=${TEST_RECEIPT_PUBLIC_KEY}\n`,
    'functions/.secret.local': `MESSAGE_HASH_SECRET=${TEST_MESSAGE_HASH_SECRET}\n`,
    // Without a recent `motd.fetched` the CLI requests its message of the day.
    'configstore/firebase-tools.json': JSON.stringify({
      motd: {fetched: Date.now()},
    }),
  };
  for (const [name, content] of Object.entries(generatedFiles)) {
    const filePath = path.join(directory, name);
    mkdirSync(path.dirname(filePath), {recursive: true});
    writeFileSync(filePath, content);
  }
  for (const name of COPIED_FILES) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name));
  }
  bundleFunctions(path.join(directory, 'functions'));
}
