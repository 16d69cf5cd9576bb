import type {QueryClient} from '@tanstack/react-query';
import type {Unsubscribe} from '../../native/adapters';
import type {Services} from '../../services/createServices';

const THROTTLE_INTERVAL_MS = 200;

/**
 * Refetches the active queries at once after a database write. Further writes are
 * coalesced into one refetch, `THROTTLE_INTERVAL_MS` after the running one ends.
 */
export function invalidateOnDataChange(
  queryClient: QueryClient,
  onDataChange: Services['onDataChange'],
): Unsubscribe {
  let isSubscribed = true;
  let isThrottled = false;
  let hasPendingChange = false;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  async function invalidateQueries() {
    isThrottled = true;
    hasPendingChange = false;
    // A fetch in flight may predate the write, so it is awaited and then repeated.
    await queryClient.refetchQueries(
      {fetchStatus: 'fetching'},
      {cancelRefetch: false},
    );
    await queryClient.invalidateQueries();
    if (isSubscribed) {
      timeout = setTimeout(endThrottle, THROTTLE_INTERVAL_MS);
    }
  }

  function endThrottle() {
    isThrottled = false;
    if (hasPendingChange) {
      void invalidateQueries();
    }
  }

  const unsubscribe = onDataChange(() => {
    if (isThrottled) {
      hasPendingChange = true;
    } else {
      void invalidateQueries();
    }
  });

  return () => {
    isSubscribed = false;
    unsubscribe();
    clearTimeout(timeout);
  };
}
