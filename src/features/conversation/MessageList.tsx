import type {FlashListRef} from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type {Cursor} from '../../database/paging';
import type {Message} from '../../domain/message';
import {ErrorState} from '../../shared/components/ErrorState';
import {LoadingState} from '../../shared/components/LoadingState';
import {RecyclingList} from '../../shared/components/RecyclingList';
import {formatDayLabel} from '../../shared/format/time';
import type {Theme} from '../../shared/theme/theme';
import {spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import {useServices} from '../common/ServicesContext';
import {useNow} from '../common/useNow';
import {EmptyConversation} from './EmptyConversation';
import {getRowLayout} from './getRowLayout';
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
  ref?: Ref<MessageListHandle>;
}

interface LoadedMessageListProps extends Omit<
  MessageListProps,
  'threadId' | 'anchor'
> {
  messages: ReturnType<typeof useThreadMessages>;
}

/** Returns undefined for the newest message, where the list opens anyway and needs no highlight. */
function findTargetIndex(
  messages: Message[],
  messageId?: string,
): number | undefined {
  const index = messages.findIndex(message => message.id === messageId);
  return index >= 0 && index < messages.length - 1 ? index : undefined;
}

function isNearEnd(event: NativeScrollEvent): boolean {
  const viewportHeight = event.layoutMeasurement.height;
  const distance =
    event.contentSize.height - viewportHeight - event.contentOffset.y;
  return distance <= FOLLOW_THRESHOLD * viewportHeight;
}

export function MessageList({threadId, anchor, ...props}: MessageListProps) {
  const messages = useThreadMessages(threadId, anchor);
  if (messages.isPending) {
    return <LoadingState />;
  }
  if (messages.isError) {
    return <ErrorState onRetry={messages.retry} />;
  }
  if (messages.items.length === 0) {
    return <EmptyConversation />;
  }
  return <LoadedMessageList {...props} messages={messages} />;
}

function LoadedMessageList({
  messages: {
    items,
    hasNewerPage,
    loadOlderPage,
    loadNewerPage,
    setVisibleIndex,
  },
  isGroup,
  targetMessageId,
  onReopenAtEnd,
  ref,
}: LoadedMessageListProps) {
  const {clock} = useServices();
  const styles = useStyles(createStyles);
  const now = useNow(DAY_LABEL_INTERVAL_MS);
  const {openLink, linkDialog} = useLinkOpener();
  const listRef = useRef<FlashListRef<Message>>(null);
  const heightRef = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [initialIndex] = useState(() =>
    findTargetIndex(items, targetMessageId),
  );
  const [isHighlighting, setIsHighlighting] = useState(
    initialIndex !== undefined,
  );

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

  /** Keeps the newest message in view when the keyboard or the compose bar shrinks the list. */
  function handleLayout(event: LayoutChangeEvent): void {
    const {height} = event.nativeEvent.layout;
    if (height < heightRef.current && isAtEnd && !hasNewerPage) {
      listRef.current?.scrollToEnd({animated: false});
    }
    heightRef.current = height;
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsAtEnd(isNearEnd(event.nativeEvent));
    setVisibleIndex(listRef.current?.getFirstVisibleIndex() ?? 0);
  }

  function renderRow(message: Message, index: number) {
    const {startsDay, joinsPrevious, joinsNext} = getRowLayout(
      items[index - 1],
      message,
      items[index + 1],
    );
    return (
      <MessageRow
        message={message}
        dayLabel={startsDay ? formatDayLabel(message.timestamp, now) : null}
        joinsPrevious={joinsPrevious}
        joinsNext={joinsNext}
        isGroup={isGroup}
        isHighlighted={isHighlighting && message.id === targetMessageId}
        onOpenLink={openLink}
      />
    );
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <RecyclingList
        ref={listRef}
        data={items}
        keyExtractor={message => message.id}
        getItemType={message =>
          message.direction === 'out' ? 'out' : message.displayedCategory
        }
        renderItem={({item, index}) => renderRow(item, index)}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewerPage
            ? undefined
            : FOLLOW_THRESHOLD,
        }}
        onStartReached={loadOlderPage}
        onStartReachedThreshold={1}
        onEndReached={loadNewerPage}
        onEndReachedThreshold={1}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {(hasNewerPage || !isAtEnd) && (
        <JumpToNewestButton onPress={showNewest} />
      )}
      {linkDialog}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    container: {flex: 1, borderTopWidth: 1, borderTopColor: colors.border},
    content: {paddingBottom: spacing.sm},
  });
