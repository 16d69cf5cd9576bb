import Info from 'lucide-react-native/icons/info';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {canReplyTo} from '../../domain/address/canReplyTo';
import type {Thread} from '../../domain/thread';
import {IconText} from '../../shared/components/IconText';
import {MIN_TOUCH_TARGET} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {BottomBar} from '../compose/BottomBar';
import {ComposeBar} from '../compose/ComposeBar';
import {DiscardGuard} from '../compose/DiscardGuard';
import {GroupReplyBar} from './GroupReplyBar';

interface ConversationFooterProps {
  thread: Thread;
  onSent: () => void;
}

export function ConversationFooter({thread, onSent}: ConversationFooterProps) {
  const {t} = useTranslation();
  const {sending} = useServices();
  const [body, setBody] = useState('');

  async function sendMessage(): Promise<void> {
    await sending.sendMessage({address: thread.id, body});
    // Keeps whatever was typed while the send was in flight.
    setBody(current =>
      current.startsWith(body) ? current.slice(body.length) : current,
    );
    onSent();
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
  return (
    <>
      <ComposeBar body={body} onChangeBody={setBody} onSend={sendMessage} />
      <DiscardGuard hasUnsentText={body.trim() !== ''} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
  },
});
