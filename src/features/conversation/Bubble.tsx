import {Pressable, StyleSheet} from 'react-native';
import type {Link} from '../../domain/links/link';
import {isWarned, type Message} from '../../domain/message';
import type {Theme} from '../../shared/theme/theme';
import {spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import {hasCopyableCode} from '../otp-hub/codeMessage';
import {CodePanel} from '../otp-hub/CodePanel';
import {MediaPlaceholder} from './MediaPlaceholder';
import {MessageBody} from './MessageBody';
import {WarningBar} from './WarningBar';

const BUBBLE_RADIUS = 18;
const JOINED_RADIUS = 4;

interface BubbleProps {
  message: Message;
  joinsPrevious: boolean;
  onOpenDetail: () => void;
  onOpenLink: (link: Link) => void;
}

export function Bubble({
  message,
  joinsPrevious,
  onOpenDetail,
  onOpenLink,
}: BubbleProps) {
  const styles = useStyles(createStyles);
  const isIncoming = message.direction === 'in';
  const hasCode = hasCopyableCode(message);
  const hasMedia = message.attachmentCount > 0 || message.isDownloadPending;
  const hasWarningBar =
    isWarned(message) && message.displayedCategory !== 'review';

  // Not accessible as a whole, so that screen readers reach the controls inside it.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onOpenDetail}
      style={({pressed}) => [
        styles.bubble,
        isIncoming ? styles.incoming : styles.outgoing,
        joinsPrevious &&
          (isIncoming ? styles.joinedIncoming : styles.joinedOutgoing),
        (hasCode || hasWarningBar) && styles.wide,
        hasWarningBar && styles.warned,
        pressed && styles.pressed,
      ]}>
      {hasWarningBar && <WarningBar message={message} onPress={onOpenDetail} />}
      {hasMedia && <MediaPlaceholder message={message} />}
      {(!hasMedia || message.body.trim() !== '') && (
        <MessageBody
          message={message}
          onOpenDetail={onOpenDetail}
          onOpenLink={onOpenLink}
        />
      )}
      {hasCode && <CodePanel message={message} style={styles.codePanel} />}
    </Pressable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bubble: {
      flexShrink: 1,
      maxWidth: '84%',
      borderRadius: BUBBLE_RADIUS,
      borderWidth: 1,
      overflow: 'hidden',
    },
    incoming: {
      borderBottomStartRadius: JOINED_RADIUS,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    outgoing: {
      borderBottomEndRadius: JOINED_RADIUS,
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    joinedIncoming: {borderTopStartRadius: JOINED_RADIUS},
    joinedOutgoing: {borderTopEndRadius: JOINED_RADIUS},
    wide: {width: 316, maxWidth: '100%'},
    warned: {borderColor: colors.suspicious},
    pressed: {opacity: 0.85},
    codePanel: {marginHorizontal: spacing.sm, marginBottom: spacing.sm},
  });
