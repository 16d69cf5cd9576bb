import type {LinkAdapter} from '../../src/native/adapters';
import type {FakeContext} from './context';

/** Records each link and opens none. */
export function createLinks({notifyChange}: FakeContext) {
  const openedUrls: string[] = [];
  const adapter: LinkAdapter = {
    async openUrl(url) {
      openedUrls.push(url);
      notifyChange();
    },
  };
  return {adapter, getOpenedUrls: () => [...openedUrls]};
}
