import {QueryCache, QueryClient} from '@tanstack/react-query';
import type {Logger} from '../../native/adapters';

/** Queries read the local database, so they ignore the network and go stale only on a write. */
export function createQueryClient(logger: Logger): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // The query key is not logged: it can hold an address or a search term.
      onError: error => logger.logError('runQuery', error),
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
      },
    },
  });
}
