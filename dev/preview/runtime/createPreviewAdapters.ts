import type {Adapters} from '../../../src/native/adapters';
import type {FakePhone} from '../../fakes/fakePhone';

function downloadFile(fileName: string, contents: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(contents);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The fake phone's adapters, connected to the browser's clipboard, downloads and console. */
export function createPreviewAdapters(
  {adapters, files}: FakePhone,
  externalAdapters: Pick<Adapters, 'sql' | 'backend' | 'billing'>,
): Adapters {
  return {
    ...adapters,
    ...externalAdapters,
    clipboard: {
      ...adapters.clipboard,
      setString(text) {
        adapters.clipboard.setString(text);
        // Only a focused document may write, and the parent is focused whenever the frame is.
        window.parent.navigator.clipboard
          .writeText(text)
          .catch((error: unknown) =>
            console.warn('The browser rejected the clipboard write', error),
          );
      },
    },
    files: {
      ...adapters.files,
      async shareFile(path, mimeType) {
        downloadFile(
          path.slice(path.lastIndexOf('/') + 1),
          new Blob([await files.readText(path)], {type: mimeType}),
        );
      },
    },
    logger: {logError: (operation, error) => console.error(operation, error)},
  };
}
