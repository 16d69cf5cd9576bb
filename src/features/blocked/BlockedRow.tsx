import {useTranslation} from 'react-i18next';
import type {Thread} from '../../domain/thread';
import {getBlockSource} from '../../services/blocking/createBlockService';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {RowWithAction} from '../../shared/components/RowWithAction';
import {getThreadName} from '../../shared/format/senderNames';
import {useIsCompact} from '../../shared/hooks/useIsCompact';
import {SenderAvatar} from '../common/SenderAvatar';
import {useAppNavigation} from '../common/useAppNavigation';
import {useDeviceState} from '../common/useDeviceState';
import {useSetBlocked} from './useSetBlocked';

/** Opens the sender's conversation when it has messages. */
export function BlockedRow({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const navigation = useAppNavigation();
  const setBlocked = useSetBlocked();
  const regionCode = useDeviceState(state => state.regionCode);
  const name = getThreadName(thread, regionCode);
  const isUnread = thread.unreadCount > 0;
  const status = isUnread
    ? t('blocked.unreadCount', {count: thread.unreadCount})
    : t(`blocked.status.${getBlockSource(thread.id)}`);

  return (
    <RowWithAction
      role="button"
      aria-label={`${name}, ${status}`}
      disabled={thread.lastMessageId === null}
      onPress={() => navigation.navigate('Conversation', {threadId: thread.id})}
      avatar={<SenderAvatar thread={thread} />}
      isStacked={isCompact}
      action={
        <Button
          variant="text"
          label={t('blocked.unblock')}
          aria-label={t('blocked.unblockSender', {name})}
          onPress={() => setBlocked(thread, false)}
        />
      }>
      <AppText
        variant="subtitle"
        weight={isUnread ? 'bold' : undefined}
        numberOfLines={2}>
        {name}
      </AppText>
      <AppText variant="detail" tone={isUnread ? 'primary' : 'neutral'}>
        {status}
      </AppText>
    </RowWithAction>
  );
}
