import {useRecyclingState} from '@shopify/flash-list';
import isEqual from 'fast-deep-equal';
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
import {
  getToggleActions,
  THREAD_ACTION_ICONS,
  type ThreadAction,
} from '../common/threadActions';
import {SwipeActionPane} from './SwipeActionPane';
import {ThreadRow} from './ThreadRow';

const SWIPE_THRESHOLD = 120;

/** Above the default, so that a slanted scroll does not start a swipe. */
const DRAG_OFFSET = 20;

interface SwipeableThreadRowProps {
  summary: ThreadSummary;
  today: number;
  /** Defined only in selection mode, which turns swipes off. */
  isSelected?: boolean;
  onToggleSelection: (threadId: string) => void;
  onAction: (action: ThreadAction, threadIds: string[]) => void;
}

/** A swipe to the right archives or unarchives the thread; a swipe to the left deletes it. */
export const SwipeableThreadRow = memo(function SwipeableThreadRow({
  summary,
  today,
  isSelected,
  onToggleSelection,
  onAction,
}: SwipeableThreadRowProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const threadId = summary.thread.id;
  const toggles = getToggleActions([summary.thread]);
  const actions: ThreadAction[] = [
    ...Object.values(toggles).filter(action => action !== null),
    'delete',
  ];
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The panes mount at the first swipe, which keeps scrolling cheap.
  const [hasSwiped, setHasSwiped] = useRecyclingState(false, [threadId]);

  // FlashList reuses this component for other threads.
  useLayoutEffect(() => swipeableRef.current?.reset(), [threadId]);

  function runAccessibilityAction(actionName: string) {
    const action = actions.find(name => name === actionName);
    if (action) {
      onAction(action, [threadId]);
    } else if (actionName === 'longpress') {
      onToggleSelection(threadId);
    }
  }

  function handleOpen(direction: SwipeDirection) {
    // The row stays in the list when the action fails or its confirmation is cancelled.
    swipeableRef.current?.close();
    // A recycled row can finish the animation of a swipe on its previous thread.
    if (hasSwiped) {
      onAction(
        direction === SwipeDirection.RIGHT ? toggles.archive : 'delete',
        [threadId],
      );
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isSelected === undefined}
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
              icon={THREAD_ACTION_ICONS[toggles.archive]}
              label={t(`common.threadAction.${toggles.archive}`)}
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
              icon={THREAD_ACTION_ICONS.delete}
              label={t('common.threadAction.delete')}
              tone="suspicious"
              translation={translation}
            />
          )}
        </View>
      )}>
      <ThreadRow
        summary={summary}
        today={today}
        isSelected={isSelected}
        onToggleSelection={onToggleSelection}
        accessibilityActions={[
          {
            name: 'longpress',
            label: t(
              isSelected
                ? 'inbox.selection.deselect'
                : 'inbox.selection.select',
            ),
          },
          ...actions.map(name => ({
            name,
            label: t(`common.threadAction.${name}`),
          })),
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          runAccessibilityAction(nativeEvent.actionName)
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
