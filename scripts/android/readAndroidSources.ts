import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'android/app/src/main');

/** File contents by path, relative to android/app/src/main and with forward slashes. */
export type AndroidSources = Record<string, string>;

export function readAndroidSources(): AndroidSources {
  const filePaths = readdirSync(SOURCE_DIRECTORY, {
    encoding: 'utf8',
    recursive: true,
  }).filter(filePath => /\.(kt|xml)$/.test(filePath));
  return Object.fromEntries(
    filePaths.map(filePath => [
      filePath.replaceAll(path.sep, '/'),
      readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'),
    ]),
  );
}

export function getSource(sources: AndroidSources, fileName: string): string {
  const entry = Object.entries(sources).find(
    ([filePath]) => path.posix.basename(filePath) === fileName,
  );
  if (entry === undefined) {
    throw new Error(`sources has no file named ${fileName}`);
  }
  return entry[1];
}

export function listSources(
  sources: AndroidSources,
  extension: '.kt' | '.xml',
): string[] {
  return Object.entries(sources)
    .filter(([filePath]) => filePath.endsWith(extension))
    .map(([, source]) => source);
}
