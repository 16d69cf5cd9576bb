import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  moveFile,
  readDir,
} from '@dr.pogodin/react-native-fs';
import type {FilesAdapter} from '../adapters';
import {deleteIfPresent} from './deleteIfPresent';

function resolvePath(path: string): string {
  return `${CachesDirectoryPath}/${path}`;
}

export const deviceFiles: FilesAdapter = {
  createDirectory: path => mkdir(resolvePath(path)),
  appendText: (path, text) => appendFile(resolvePath(path), text, 'utf8'),
  moveFile: (sourcePath, targetPath) =>
    moveFile(resolvePath(sourcePath), resolvePath(targetPath)),
  deleteDirectory: path => deleteIfPresent(resolvePath(path)),

  async clearCache() {
    for (const entry of await readDir(CachesDirectoryPath)) {
      await deleteIfPresent(entry.path);
    }
  },

  async shareFile(path, mimeType) {
    // Lazy, because the package also loads UI components, which a headless start does not need.
    const {default: Share} = await import('react-native-share');
    // The package's FileProvider exposes the cache directory and grants the chosen app one URI.
    await Share.open({
      url: `file://${resolvePath(path)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
