import type {ClipboardAdapter} from '../../src/native/adapters';
import type {FakeContext} from './context';
import type {ObservableFlag} from './observableFlag';

export function createClipboard(
  {notifyChange}: FakeContext,
  foreground: ObservableFlag,
  initialText = '',
) {
  let text = initialText;

  function setText(newText: string): void {
    text = newText;
    notifyChange();
  }

  const adapter: ClipboardAdapter = {
    getString: async () => (foreground.get() ? text : ''),
    setString: setText,
  };

  return {adapter, getText: () => text, setText};
}
