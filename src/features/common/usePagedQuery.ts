import {
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Page} from '../../database/paging';

/**
 * Reads a keyset-paged list. `fetchPage` receives null for the first page. When
 * `queryKey` changes, the previous items stay until the new ones load.
 */
export function usePagedQuery<Item, PageCursor>(
  queryKey: QueryKey,
  fetchPage: (cursor: PageCursor | null) => Promise<Page<Item, PageCursor>>,
) {
  const {data, status, isRefetching, hasNextPage, fetchNextPage, refetch} =
    useInfiniteQuery({
      queryKey,
      queryFn: ({pageParam}) => fetchPage(pageParam as PageCursor | null),
      initialPageParam: null as PageCursor | null,
      getNextPageParam: page => page.nextCursor,
      placeholderData: keepPreviousData,
    });
  const items = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? [],
    [data],
  );

  // A query has one fetch at a time: cancelling a refetch would leave the loaded pages stale.
  async function fetchNextPageAfterRefetch() {
    if (isRefetching) {
      await refetch({cancelRefetch: false});
    }
    await fetchNextPage({cancelRefetch: false});
  }

  return {
    items,
    status,
    hasNextPage,
    retry: () => void refetch(),
    loadNextPage: () => {
      if (hasNextPage) {
        void fetchNextPageAfterRefetch();
      }
    },
  };
}
