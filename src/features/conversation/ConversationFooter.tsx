import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {canReplyTo} from '../../domain/address/canReplyTo';
import type {Thread} from '../../domain/thread';
import {IconText} from '../../shared/components/IconText';
import {MIN_TOUCH_TARGET} from '../../shared/theme/tokens';
import {BlockedBar} from '../blocked/BlockedBar';
import {BottomBar} from '../compose/BottomBar';
import {GroupReplyBar} from './GroupReplyBar';
import {ReplyBar} from './ReplyBar';

interface ConversationFooterProps {
  thread: Thread;
  onSent: () => void;
}

export function ConversationFooter({thread, onSent}: ConversationFooterProps) {
  const {t} = useTranslation();

  if (thread.isBlocked) {
    return <BlockedBar thread={thread} />;
  }
  if (thread.participants.length > 0) {
    return <GroupReplyBar participants={thread.participants} />;
  }
  if (!canReplyTo(thread.id)) {
    return (
      <BottomBar>
        <View style={styles.notice}>
          <IconText
            icon={Info}
            variant="bodySmall"
            text={t('conversation.noReplies')}
          />
        </View>
      </BottomBar>
    );
  }
  return <ReplyBar thread={thread} onSent={onSent} />;
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
  },
});
