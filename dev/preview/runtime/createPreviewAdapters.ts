import type {Adapters} from '../../../src/native/adapters';
import type {FakePhone} from '../../fakes/fakePhone';

/** The fake phone's adapters, connected to the browser's clipboard and console. */
export function createPreviewAdapters(
  {adapters}: FakePhone,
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
    logger: {logError: (operation, error) => console.error(operation, error)},
  };
}
