import {useRecyclingState} from '@shopify/flash-list';
import isEqual from 'fast-deep-equal';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import {memo, useLayoutEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type {ThreadSummary} from '../../domain/thread';
import type {Theme} from '../../shared/theme/theme';
import {useStyles} from '../../shared/theme/useStyles';
import {SwipeActionPane} from './SwipeActionPane';
import {ThreadRow} from './ThreadRow';

const SWIPE_THRESHOLD = 120;

/** Above the default, so that a slanted scroll does not start a swipe. */
const DRAG_OFFSET = 20;

interface SwipeableThreadRowProps {
  summary: ThreadSummary;
  today: number;
  onSetArchived: (threadIds: string[], isArchived: boolean) => void;
  onDelete: (threadIds: string[]) => void;
}

/** A swipe to the right archives or unarchives the thread; a swipe to the left deletes it. */
export const SwipeableThreadRow = memo(function SwipeableThreadRow({
  summary,
  today,
  onSetArchived,
  onDelete,
}: SwipeableThreadRowProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {id: threadId, archived} = summary.thread;
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The panes mount at the first swipe, which keeps scrolling cheap.
  const [hasSwiped, setHasSwiped] = useRecyclingState(false, [threadId]);
  const archiveLabel = t(
    archived ? 'inbox.row.unarchive' : 'inbox.row.archive',
  );

  // FlashList reuses this component for other threads.
  useLayoutEffect(() => swipeableRef.current?.reset(), [threadId]);

  function runThreadAction(actionName: string) {
    if (actionName === 'archive') {
      onSetArchived([threadId], !archived);
    } else if (actionName === 'delete') {
      onDelete([threadId]);
    }
  }

  function handleOpen(direction: SwipeDirection) {
    // The row stays in the list when the action fails or its confirmation is cancelled.
    swipeableRef.current?.close();
    // A recycled row can finish the animation of a swipe on its previous thread.
    if (hasSwiped) {
      runThreadAction(
        direction === SwipeDirection.RIGHT ? 'archive' : 'delete',
      );
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      dragOffsetFromLeftEdge={DRAG_OFFSET}
      dragOffsetFromRightEdge={DRAG_OFFSET}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setHasSwiped(true)}
      onSwipeableOpen={handleOpen}
      renderLeftActions={(_progress, translation) => (
        <View style={styles.pane}>
          {hasSwiped && (
            <SwipeActionPane
              side="left"
              icon={archived ? ArchiveRestore : Archive}
              label={archiveLabel}
              tone="primary"
              translation={translation}
            />
          )}
        </View>
      )}
      renderRightActions={(_progress, translation) => (
        <View style={styles.pane}>
          {hasSwiped && (
            <SwipeActionPane
              side="right"
              icon={Trash}
              label={t('common.delete')}
              tone="suspicious"
              translation={translation}
            />
          )}
        </View>
      )}>
      <ThreadRow
        summary={summary}
        today={today}
        accessibilityActions={[
          {name: 'archive', label: archiveLabel},
          {name: 'delete', label: t('common.delete')},
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          runThreadAction(nativeEvent.actionName)
        }
      />
    </Swipeable>
  );
}, isEqual);

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {backgroundColor: colors.background},
    pane: {flex: 1},
  });
