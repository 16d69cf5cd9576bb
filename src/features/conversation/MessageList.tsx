import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import {StyleSheet, type NativeScrollEvent} from 'react-native';
import type {Cursor} from '../../database/paging';
import {ErrorState} from '../../shared/components/ErrorState';
import {LoadingState} from '../../shared/components/LoadingState';
import {formatDayLabel} from '../../shared/format/time';
import {spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {useNow} from '../common/useNow';
import type {MessageRowData} from './buildMessageRows';
import {EmptyConversation} from './EmptyConversation';
import {JumpToNewestButton} from './JumpToNewestButton';
import {MessageRow} from './MessageRow';
import {useLinkOpener} from './useLinkOpener';
import {useThreadMessages} from './useThreadMessages';

export const HIGHLIGHT_DURATION_MS = 2_000;
const DAY_LABEL_INTERVAL_MS = 60_000;
/** The distance from the end, in viewport heights, within which the list follows new messages. */
const FOLLOW_THRESHOLD = 0.25;

export interface MessageListHandle {
  showNewest: () => void;
}

interface MessageListProps {
  threadId: string;
  isGroup: boolean;
  anchor: Cursor;
  targetMessageId?: string;
  /** Called in place of scrolling when the newest message is not loaded. */
  onReopenAtEnd: () => void;
  ref: Ref<MessageListHandle>;
}

function isNearEnd(event: NativeScrollEvent): boolean {
  const viewportHeight = event.layoutMeasurement.height;
  const distance =
    event.contentSize.height - viewportHeight - event.contentOffset.y;
  return distance <= FOLLOW_THRESHOLD * viewportHeight;
}

export function MessageList({
  threadId,
  isGroup,
  anchor,
  targetMessageId,
  onReopenAtEnd,
  ref,
}: MessageListProps) {
  const {clock} = useServices();
  const now = useNow(DAY_LABEL_INTERVAL_MS);
  const {openLink, linkDialog} = useLinkOpener();
  const {rows, hasNewerPage, ...query} = useThreadMessages(threadId, anchor);
  const listRef = useRef<FlashListRef<MessageRowData>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [isHighlighting, setIsHighlighting] = useState(true);

  useEffect(
    () => clock.setTimer(() => setIsHighlighting(false), HIGHLIGHT_DURATION_MS),
    [clock],
  );

  function showNewest(): void {
    if (hasNewerPage) {
      onReopenAtEnd();
    } else {
      listRef.current?.scrollToEnd({animated: true});
    }
  }
  useImperativeHandle(ref, () => ({showNewest}));

  if (query.isPending) {
    return <LoadingState />;
  }
  if (query.isError) {
    return <ErrorState onRetry={query.retry} />;
  }
  if (rows.length === 0) {
    return <EmptyConversation />;
  }

  const targetIndex = rows.findIndex(row => row.message.id === targetMessageId);
  // The newest message is where a conversation normally opens, so it is not highlighted.
  const opensAtTarget = targetIndex >= 0 && targetIndex < rows.length - 1;

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.message.id}
        getItemType={({message}) =>
          message.direction === 'out' ? 'out' : message.displayedCategory
        }
        renderItem={({item, index}) => (
          <MessageRow
            message={item.message}
            dayLabel={
              item.startsDay
                ? formatDayLabel(item.message.timestamp, now)
                : null
            }
            joinsPrevious={item.joinsPrevious}
            joinsNext={item.joinsNext}
            isGroup={isGroup}
            isHighlighted={
              isHighlighting && opensAtTarget && index === targetIndex
            }
            onOpenLink={openLink}
          />
        )}
        initialScrollIndex={opensAtTarget ? targetIndex : undefined}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewerPage
            ? undefined
            : FOLLOW_THRESHOLD,
        }}
        onStartReached={query.loadOlderPage}
        onStartReachedThreshold={1}
        onEndReached={query.loadNewerPage}
        onEndReachedThreshold={1}
        onScroll={event => setIsAtEnd(isNearEnd(event.nativeEvent))}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {(hasNewerPage || !isAtEnd) && (
        <JumpToNewestButton onPress={showNewest} />
      )}
      {linkDialog}
    </>
  );
}

const styles = StyleSheet.create({content: {paddingBottom: spacing.sm}});
