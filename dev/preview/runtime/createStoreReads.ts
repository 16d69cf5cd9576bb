import type {Adapters} from '../../../src/native/adapters';

export type StoreReadFault = 'none' | 'hang' | 'fail';

export const PAGE_COUNT_BEFORE_HANG = 5;

/** Reads message contents from `sms`, behind the fault chosen in the panel. A relaunch clears the fault. */
export function createStoreReads(sms: Adapters['sms']) {
  let fault: StoreReadFault = 'none';
  let pageCount = 0;

  const readContents: Adapters['sms']['readContents'] = (table, ids) => {
    pageCount += 1;
    if (fault === 'fail') {
      return Promise.reject(new Error('The simulated SMS store is unreadable'));
    }
    if (fault === 'hang' && pageCount > PAGE_COUNT_BEFORE_HANG) {
      return new Promise<never>(() => undefined);
    }
    return sms.readContents(table, ids);
  };

  return {
    adapter: {...sms, readContents},
    setFault: (nextFault: StoreReadFault) => {
      fault = nextFault;
      pageCount = 0;
    },
  };
}
