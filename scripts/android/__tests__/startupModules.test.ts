import {readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../readAndroidSources';
import {isDeferredModule, listStaticImports} from '../startupModules';

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

const entrySource = readProjectFile('index.js');

test('index.js loads the delivery service', async () => {
  expect(await listStaticImports(entrySource)).toContain(
    'src/services/messaging/createDeliveryService.ts',
  );
});

test('index.js loads no screen and no Firebase', async () => {
  const importPaths = await listStaticImports(entrySource);

  expect(importPaths.filter(isDeferredModule)).toEqual([]);
});

test.each([
  ["import 'firebase/auth';", 'firebase/auth'],
  ["require('firebase/app');", 'firebase/app'],
  ["import './src/App';", 'src/features/inbox/InboxScreen.tsx'],
])('adding %s to index.js is reported', async (statement, expected) => {
  const importPaths = await listStaticImports(entrySource + statement);

  expect(importPaths.filter(isDeferredModule)).toContain(expected);
});

test.each(['index.js', 'dev/android/index.js'])(
  '%s registers the headless tasks',
  filePath => {
    expect(readProjectFile(filePath)).toMatch(/^registerHeadlessTasks\(/m);
  },
);
