import isEqual from 'fast-deep-equal';
import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  View,
  type AccessibilityProps,
} from 'react-native';
import {isWarned} from '../../domain/message';
import {findMatchRanges} from '../../domain/text/findMatchRanges';
import type {ThreadSummary} from '../../domain/thread';
import type {Category} from '../../domain/verdict';
import {AppText} from '../../shared/components/AppText';
import {CategoryChip} from '../../shared/components/CategoryChip';
import {HighlightedText} from '../../shared/components/HighlightedText';
import {getThreadName} from '../../shared/format/senderNames';
import {formatListTime} from '../../shared/format/time';
import type {Theme} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {radii, spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import {SenderAvatar} from '../common/SenderAvatar';
import {useAppNavigation} from '../common/useAppNavigation';
import {useDeviceState} from '../common/useDeviceState';
import {DraftPreview} from './DraftPreview';
import {getDraftLabel, getMessagePreview} from './getMessagePreview';
import {RowLines} from './RowLines';
import {SelectedAvatar} from './SelectedAvatar';

/** At larger sizes the time would cut off the name. */
const MAX_TIME_FONT_SCALE = 1.3;

interface ThreadRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  summary: ThreadSummary;
  today: number;
  /** Makes the row a search result, with these folded terms highlighted. */
  searchTerms?: readonly string[];
  /** Defined only in selection mode, where a press toggles the row. */
  isSelected?: boolean;
  /** Also called by a long press. */
  onToggleSelection?: (threadId: string) => void;
}

/** An outgoing message has no verdict, so a reply keeps the category of the text that it answers. */
function getCategory({thread, message}: ThreadSummary): Category | undefined {
  return message.direction === 'in'
    ? message.displayedCategory
    : (thread.lastIncomingCategory ?? undefined);
}

export const ThreadRow = memo(function ThreadRow({
  summary: {thread, message},
  today,
  searchTerms,
  isSelected,
  onToggleSelection,
  ...accessibilityProps
}: ThreadRowProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const regionCode = useDeviceState(state => state.regionCode);
  const is24HourClock = useDeviceState(state => state.is24HourClock);

  const name = getThreadName(thread, regionCode);
  const preview = getMessagePreview(message, searchTerms ?? [], t);
  const time = formatListTime(message.timestamp, today, is24HourClock);
  const isUnread = searchTerms ? !message.read : thread.unreadCount > 0;
  const hasFailed = message.status === 'failed';
  // An unread message or a failed send matters more than a draft.
  const showsDraft =
    thread.draft !== '' && !searchTerms && !isUnread && !hasFailed;
  const category = getCategory({thread, message});
  const isWarnedCode = message.displayedCategory === 'otp' && isWarned(message);
  const markers = [
    searchTerms &&
      thread.archived && {Icon: Archive, label: t('inbox.archived.title')},
    thread.isBlocked && {Icon: Ban, label: t('blocked.title')},
    thread.isMuted && {Icon: BellOff, label: t('common.threads.muted')},
    !searchTerms &&
      thread.isPinned && {Icon: Pin, label: t('common.threads.pinned')},
  ].filter(marker => !!marker);
  const label = [
    name,
    isUnread && t('inbox.row.unread'),
    category && t(`verdict.category.${category}`),
    isWarnedCode && t('inbox.row.warning'),
    hasFailed && t('inbox.row.notSent'),
    ...markers.map(marker => marker.label),
    showsDraft ? getDraftLabel(thread.draft, t) : preview,
    time,
  ]
    .filter(Boolean)
    .join(', ');

  const isSelecting = isSelected !== undefined;
  const toggleSelection =
    onToggleSelection && (() => onToggleSelection(thread.id));

  function openConversation(): void {
    Keyboard.dismiss();
    navigation.navigate('Conversation', {
      threadId: thread.id,
      messageId: message.id,
    });
  }

  const nameText = (
    <HighlightedText
      text={name}
      ranges={searchTerms ? findMatchRanges(name, searchTerms) : []}
      variant="subtitle"
      weight={isUnread ? 'bold' : undefined}
      align="left"
      numberOfLines={1}
    />
  );
  const status = (
    <>
      {markers.map(marker => (
        <marker.Icon
          key={marker.label}
          size={14}
          color={colors.textSecondary}
        />
      ))}
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
        tone={isUnread ? 'primary' : 'neutral'}
        weight={isUnread ? 'bold' : undefined}>
        {time}
      </AppText>
      {isUnread && <View style={styles.unreadDot} />}
    </>
  );
  const previewText = showsDraft ? (
    <DraftPreview draft={thread.draft} />
  ) : (
    <HighlightedText
      text={preview}
      ranges={searchTerms ? findMatchRanges(preview, searchTerms) : []}
      variant="bodySmall"
      tone={isUnread ? undefined : 'neutral'}
      align="left"
      numberOfLines={searchTerms ? 2 : 1}
    />
  );
  const badge = hasFailed ? (
    <AppText variant="caption" weight="bold" tone="suspicious">
      {t('inbox.row.notSent')}
    </AppText>
  ) : (
    category && <CategoryChip category={category} />
  );

  return (
    <Pressable
      {...accessibilityProps}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={isSelecting ? toggleSelection : openConversation}
      onLongPress={toggleSelection}
      style={({pressed}) => [
        styles.row,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}>
      {isSelected ? (
        <SelectedAvatar />
      ) : (
        <SenderAvatar
          thread={thread}
          category={isWarnedCode ? 'suspicious' : category}
        />
      )}
      <RowLines
        name={nameText}
        status={status}
        preview={previewText}
        badge={badge}
      />
    </Pressable>
  );
}, isEqual);

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 72,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    pressed: {backgroundColor: colors.pressed},
    selected: {backgroundColor: colors.otpContainer},
    unreadDot: {
      width: 8,
      height: 8,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  });
