import {useMemo} from 'react';
import type {Cursor} from '../../database/paging';
import {useServices} from '../common/ServicesContext';
import {usePagedQuery} from '../common/usePagedQuery';

/**
 * Pages outwards from `anchor` in both directions. The anchor is fixed, so a new message
 * joins the newer pages and never shifts the older ones.
 */
export function useThreadMessages(threadId: string, anchor: Cursor) {
  const {messages} = useServices();
  // A cursor is exclusive, so the next id puts the anchor message in the older pages.
  const inclusiveAnchor = {...anchor, id: anchor.id + 1};
  const older = usePagedQuery(
    ['threadMessages', threadId, 'older', anchor],
    (cursor: Cursor | null) =>
      messages.listThreadMessages(threadId, 'older', cursor ?? inclusiveAnchor),
  );
  const newer = usePagedQuery(
    ['threadMessages', threadId, 'newer', anchor],
    (cursor: Cursor | null) =>
      messages.listThreadMessages(threadId, 'newer', cursor ?? anchor),
  );
  const items = useMemo(
    () => [...older.items].reverse().concat(newer.items),
    [older.items, newer.items],
  );

  return {
    /** Oldest first. */
    items,
    isPending: older.status === 'pending' || newer.status === 'pending',
    isError: older.status === 'error' || newer.status === 'error',
    hasNewerPage: newer.hasNextPage,
    loadOlderPage: older.loadNextPage,
    loadNewerPage: newer.loadNextPage,
    setVisibleIndex: (index: number) => {
      const anchorIndex = older.items.length - 1;
      older.setVisibleIndex(anchorIndex - index);
      newer.setVisibleIndex(index - anchorIndex - 1);
    },
    retry: () => {
      older.retry();
      newer.retry();
    },
  };
}
