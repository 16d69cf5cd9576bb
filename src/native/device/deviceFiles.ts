import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {FilesAdapter} from '../adapters';

function resolvePath(path: string): string {
  return `${CachesDirectoryPath}/${path}`;
}

/** `unlink` is recursive, and rejects when `absolutePath` does not exist. */
export async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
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
