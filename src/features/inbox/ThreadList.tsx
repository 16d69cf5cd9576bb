import {useScrollToTop} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {useRef, type ReactElement} from 'react';
import type {ThreadCursor} from '../../database/threadRepository';
import type {InboxTab, ThreadFolder, ThreadSummary} from '../../domain/thread';
import {ErrorState} from '../../shared/components/ErrorState';
import {LoadingState} from '../../shared/components/LoadingState';
import {RecyclingList} from '../../shared/components/RecyclingList';
import {useServices} from '../common/ServicesContext';
import {usePagedQuery} from '../common/usePagedQuery';
import {useThreadActions} from '../common/useThreadActions';
import {useSelection} from './SelectionContext';
import {SwipeableThreadRow} from './SwipeableThreadRow';
import {useToday} from './useToday';

interface ThreadListProps {
  folder: ThreadFolder;
  tab: InboxTab;
  /** Scrolls with the rows, and also shows above `emptyState`. */
  header?: ReactElement;
  emptyState: ReactElement;
  /** The space below the last row. */
  bottomPadding?: number;
}

export function ThreadList({
  folder,
  tab,
  header,
  emptyState,
  bottomPadding,
}: ThreadListProps) {
  const {threads} = useServices();
  const today = useToday();
  const {selectedIds, toggleThread} = useSelection();
  const {runThreadAction, deletionDialog} = useThreadActions(tab);
  const {items, status, retry, loadNextPage, setVisibleIndex} = usePagedQuery(
    ['threads', folder, tab],
    (cursor: ThreadCursor | null) => threads.listThreads(folder, tab, cursor),
  );
  const listRef = useRef<FlashListRef<ThreadSummary>>(null);
  useScrollToTop(listRef);

  if (status === 'pending') {
    return <LoadingState />;
  }
  if (status === 'error') {
    return <ErrorState onRetry={retry} />;
  }
  if (items.length === 0) {
    return (
      <>
        {header}
        {emptyState}
      </>
    );
  }
  return (
    <>
      <RecyclingList
        ref={listRef}
        data={items}
        keyExtractor={({thread}) => thread.id}
        renderItem={({item}) => (
          <SwipeableThreadRow
            summary={item}
            today={today}
            isSelected={
              selectedIds.length > 0
                ? selectedIds.includes(item.thread.id)
                : undefined
            }
            onToggleSelection={toggleThread}
            onAction={runThreadAction}
          />
        )}
        ListHeaderComponent={header}
        onScroll={() =>
          setVisibleIndex(listRef.current?.getFirstVisibleIndex() ?? 0)
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1.5}
        // Otherwise the list would follow a thread that a new text moves to the top.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{paddingBottom: bottomPadding}}
      />
      {deletionDialog}
    </>
  );
}
