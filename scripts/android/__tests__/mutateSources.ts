import path from 'node:path';
import {readAndroidSources} from '../readAndroidSources';

/** Returns the sources with the first `search` in the file named `fileName` replaced. */
export function mutateSources(
  fileName: string,
  search: string,
  replacement: string,
) {
  const sources = readAndroidSources();
  const entry = Object.entries(sources).find(
    ([filePath, source]) =>
      path.posix.basename(filePath) === fileName && source.includes(search),
  );
  if (entry === undefined) {
    throw new Error(`No file named ${fileName} contains ${search}`);
  }
  const [filePath, source] = entry;
  return {...sources, [filePath]: source.replace(search, replacement)};
}
