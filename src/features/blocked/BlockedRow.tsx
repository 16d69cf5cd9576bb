import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import type {Thread} from '../../domain/thread';
import {getBlockSource} from '../../services/blocking/createBlockService';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {getThreadName} from '../../shared/format/senderNames';
import type {Theme} from '../../shared/theme/theme';
import {spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import {SenderAvatar} from '../common/SenderAvatar';
import {useAppNavigation} from '../common/useAppNavigation';
import {useDeviceState} from '../common/useDeviceState';
import {useSetBlocked} from './useSetBlocked';

/** Opens the sender's conversation when it has messages. */
export function BlockedRow({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const setBlocked = useSetBlocked();
  const regionCode = useDeviceState(state => state.regionCode);
  const name = getThreadName(thread, regionCode);
  const isUnread = thread.unreadCount > 0;
  const status = isUnread
    ? t('blocked.unreadCount', {count: thread.unreadCount})
    : t(`blocked.status.${getBlockSource(thread.id)}`);

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`${name}, ${status}`}
        disabled={thread.lastMessageId === null}
        onPress={() =>
          navigation.navigate('Conversation', {threadId: thread.id})
        }
        style={({pressed}) => [styles.sender, pressed && styles.pressed]}>
        <SenderAvatar thread={thread} />
        <View style={styles.texts}>
          <AppText
            variant="subtitle"
            weight={isUnread ? 'bold' : undefined}
            numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="detail" tone={isUnread ? 'primary' : 'neutral'}>
            {status}
          </AppText>
        </View>
      </Pressable>
      <Button
        variant="text"
        label={t('blocked.unblock')}
        aria-label={t('blocked.unblockSender', {name})}
        onPress={() => setBlocked(thread, false)}
      />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs},
    sender: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingStart: spacing.lg,
      paddingVertical: spacing.md,
    },
    pressed: {backgroundColor: colors.pressed},
    texts: {flex: 1},
  });
