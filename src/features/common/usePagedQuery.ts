import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import {useEffect, useId, useMemo, useState} from 'react';
import {PAGE_SIZE, type Page} from '../../database/paging';

/** The number of pages on each side of the visible page that a refetch reads. */
const REFETCH_RADIUS = 1;

interface PageRequest<PageCursor> {
  index: number;
  cursor: PageCursor | null;
}

interface LoadedPage<Item, PageCursor> extends Page<Item, PageCursor> {
  /** True when a refetch skipped the page. */
  isStale?: boolean;
}

function isNearPage(index: number, visiblePageIndex: number): boolean {
  return Math.abs(index - visiblePageIndex) <= REFETCH_RADIUS;
}

/**
 * Reads a keyset-paged list. `fetchPage` receives null for the first page. When
 * `queryKey` changes, the previous items stay until the new ones load.
 *
 * A refetch reads only the pages near the index last passed to `setVisibleIndex`, so its
 * cost does not grow with scrolling. The other pages are read when that index nears them.
 * While not `isEnabled`, the items stay as they are and changes are deferred.
 */
export function usePagedQuery<Item, PageCursor>(
  queryKey: QueryKey,
  fetchPage: (cursor: PageCursor | null) => Promise<Page<Item, PageCursor>>,
  {isEnabled = true} = {},
) {
  type ListPage = LoadedPage<Item, PageCursor>;
  const firstPageRequest: PageRequest<PageCursor> = {index: 0, cursor: null};
  // Two lists with the same `queryKey` have different visible pages, so they share no cache.
  const listId = useId();
  const [visiblePageIndex, setVisiblePageIndex] = useState(0);

  const {data, status, isRefetching, hasNextPage, fetchNextPage, refetch} =
    useInfiniteQuery({
      queryKey: [...queryKey, listId],
      queryFn: (context): ListPage | Promise<ListPage> => {
        const {index, cursor} = context.pageParam;
        const cachedPage = context.client.getQueryData<InfiniteData<ListPage>>(
          context.queryKey,
        )?.pages[index];
        return cachedPage && !isNearPage(index, visiblePageIndex)
          ? {...cachedPage, isStale: true}
          : fetchPage(cursor);
      },
      initialPageParam: firstPageRequest,
      getNextPageParam: ({nextCursor}, pages) =>
        nextCursor === null ? null : {index: pages.length, cursor: nextCursor},
      placeholderData: keepPreviousData,
      enabled: isEnabled,
    });
  const items = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? [],
    [data],
  );

  const needsRefetch =
    status === 'success' &&
    !isRefetching &&
    data.pages.some(
      (page, index) => page.isStale && isNearPage(index, visiblePageIndex),
    );
  useEffect(() => {
    if (needsRefetch) {
      void refetch({cancelRefetch: false});
    }
  }, [data, needsRefetch, refetch]);

  // A query has one fetch at a time, so a refetch can absorb or cancel the request for a page.
  async function fetchUntilPageAdded(): Promise<void> {
    const pageCount = data?.pages.length;
    let result;
    do {
      result = await fetchNextPage({cancelRefetch: false});
    } while (
      result.isSuccess &&
      result.hasNextPage &&
      result.data.pages.length === pageCount
    );
  }

  return {
    items,
    status,
    hasNextPage,
    retry: () => void refetch(),
    loadNextPage: () => {
      if (hasNextPage) {
        void fetchUntilPageAdded();
      }
    },
    /** Call on scroll with the index in `items` of a visible item. A negative index counts as 0. */
    setVisibleIndex: (index: number) =>
      setVisiblePageIndex(Math.floor(Math.max(index, 0) / PAGE_SIZE)),
  };
}
