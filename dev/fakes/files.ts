import type {FilesAdapter} from '../../src/native/adapters';
import type {FakeContext} from './context';
import type {ObservableFlag} from './observableFlag';

/** The app's cache directory, in memory, and the share sheet. */
export function createFiles(
  {notifyChange}: FakeContext,
  diskFull: ObservableFlag,
) {
  const chunksByPath = new Map<string, string[]>();
  const sharedPaths: string[] = [];

  function getChunks(path: string): string[] {
    const chunks = chunksByPath.get(path);
    if (!chunks) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    return chunks;
  }

  const adapter: FilesAdapter = {
    // Directories are implicit in the paths.
    createDirectory: async () => undefined,
    async appendText(path, text) {
      // Android creates the file before the write fails.
      chunksByPath.set(path, chunksByPath.get(path) ?? []);
      if (diskFull.get()) {
        throw new Error('write failed: ENOSPC (No space left on device)');
      }
      getChunks(path).push(text);
    },
    async moveFile(sourcePath, targetPath) {
      chunksByPath.set(targetPath, getChunks(sourcePath));
      chunksByPath.delete(sourcePath);
    },
    async deleteDirectory(directoryPath) {
      for (const path of chunksByPath.keys()) {
        if (path.startsWith(`${directoryPath}/`)) {
          chunksByPath.delete(path);
        }
      }
    },
    clearCache: async () => chunksByPath.clear(),
    async shareFile(path) {
      getChunks(path);
      sharedPaths.push(path);
      notifyChange();
    },
  };

  return {
    adapter,
    listPaths: () => [...chunksByPath.keys()],
    /** Encodes to UTF-8 and back, as a real file does. */
    readText: (path: string) => new Blob(getChunks(path)).text(),
    getSharedPaths: () => [...sharedPaths],
  };
}
