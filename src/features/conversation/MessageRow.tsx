import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import type {Message} from '../../domain/message';
import {AppText} from '../../shared/components/AppText';
import {CategoryChip} from '../../shared/components/CategoryChip';
import {getSenderName} from '../../shared/format/senderNames';
import type {Theme} from '../../shared/theme/theme';
import {spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import {useAppNavigation} from '../common/useAppNavigation';
import {useDeviceState} from '../common/useDeviceState';
import {Bubble} from './Bubble';
import {MessageFooter} from './MessageFooter';
import type {LinkHandler} from './useLinkOpener';

interface MessageRowProps {
  message: Message;
  /** Set on the first message of a day. */
  dayLabel: string | null;
  joinsPrevious: boolean;
  joinsNext: boolean;
  isGroup: boolean;
  isHighlighted: boolean;
  onOpenLink: LinkHandler;
}

// Every refetch returns new message objects, so props are compared by value.
export const MessageRow = memo(function MessageRow({
  message,
  dayLabel,
  joinsPrevious,
  joinsNext,
  isGroup,
  isHighlighted,
  onOpenLink,
}: MessageRowProps) {
  const navigation = useAppNavigation();
  const regionCode = useDeviceState(state => state.regionCode);
  const styles = useStyles(createStyles);
  const isIncoming = message.direction === 'in';

  function openDetail(): void {
    Keyboard.dismiss();
    navigation.navigate('MessageDetail', {messageId: message.id});
  }

  return (
    <View>
      {dayLabel !== null && (
        <AppText
          role="heading"
          variant="caption"
          weight="medium"
          tone="neutral"
          align="center"
          style={styles.dayLabel}>
          {dayLabel}
        </AppText>
      )}
      <View
        testID={isHighlighted ? 'highlightedMessage' : undefined}
        style={[
          styles.row,
          isIncoming ? styles.incoming : styles.outgoing,
          joinsPrevious && styles.joined,
          isHighlighted && styles.highlighted,
        ]}>
        {isGroup && isIncoming && !joinsPrevious && (
          <AppText
            variant="caption"
            weight="bold"
            tone="neutral"
            numberOfLines={1}
            style={styles.senderName}>
            {getSenderName(message, regionCode)}
          </AppText>
        )}
        <View style={[styles.line, !isIncoming && styles.outgoingLine]}>
          <Bubble
            message={message}
            joinsPrevious={joinsPrevious}
            onOpenDetail={openDetail}
            onOpenLink={link => onOpenLink(link, message)}
          />
          {/* Inside a group, a chip below the bubble would break the joined corners. */}
          {isIncoming && joinsNext && (
            <Pressable
              accessible={false}
              tabIndex={-1}
              hitSlop={spacing.lg}
              onPress={openDetail}
              style={({pressed}) => pressed && styles.pressed}>
              <CategoryChip category={message.displayedCategory} />
            </Pressable>
          )}
        </View>
        {!joinsNext && (
          <MessageFooter message={message} onOpenDetail={openDetail} />
        )}
      </View>
    </View>
  );
}, isEqual);

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    dayLabel: {paddingTop: spacing.md, paddingBottom: spacing.sm},
    row: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
    incoming: {alignItems: 'flex-start'},
    outgoing: {alignItems: 'flex-end'},
    line: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    outgoingLine: {justifyContent: 'flex-end'},
    joined: {paddingTop: 2},
    highlighted: {backgroundColor: colors.otpContainer},
    pressed: {opacity: 0.7},
    senderName: {paddingHorizontal: spacing.md, paddingVertical: spacing.xs},
  });
