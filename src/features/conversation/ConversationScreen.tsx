import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {Thread} from '../../domain/thread';
import type {ScreenProps} from '../../navigation/routes';
import {ErrorState} from '../../shared/components/ErrorState';
import {LoadingState} from '../../shared/components/LoadingState';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {useThread} from '../common/useThread';
import {ConversationFooter} from './ConversationFooter';
import {ConversationHeader} from './ConversationHeader';
import {EmptyConversation} from './EmptyConversation';
import type {MessageListHandle} from './MessageList';
import {ThreadMessages} from './ThreadMessages';
import {useVisibleThread} from './useVisibleThread';

export function ConversationScreen({
  navigation,
  route,
}: ScreenProps<'Conversation'>) {
  const {t} = useTranslation();
  const {threadId, messageId} = route.params;
  const query = useThread(threadId);

  if (query.data) {
    return (
      <Conversation key={threadId} thread={query.data} messageId={messageId} />
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('conversation.title')}
          onBack={() => navigation.goBack()}
        />
      }>
      {query.isPending && <LoadingState />}
      {query.isError && <ErrorState onRetry={() => void query.refetch()} />}
      {query.isSuccess && <EmptyConversation />}
    </Screen>
  );
}

function Conversation({
  thread,
  messageId,
}: {
  thread: Thread;
  messageId?: string;
}) {
  const listRef = useRef<MessageListHandle>(null);
  useVisibleThread(thread);
  return (
    <Screen
      header={<ConversationHeader thread={thread} />}
      footer={
        <ConversationFooter
          thread={thread}
          onSent={() => listRef.current?.showNewest()}
        />
      }>
      <ThreadMessages
        key={messageId}
        listRef={listRef}
        threadId={thread.id}
        isGroup={thread.participants.length > 0}
        messageId={messageId}
      />
    </Screen>
  );
}
