import {useQuery} from '@tanstack/react-query';
import {useState, type Ref} from 'react';
import {getCursor, type Cursor} from '../../database/paging';
import {ErrorState} from '../../shared/components/ErrorState';
import {LoadingState} from '../../shared/components/LoadingState';
import {useServices} from '../common/ServicesContext';
import {MessageList, type MessageListHandle} from './MessageList';

interface ThreadMessagesProps {
  threadId: string;
  isGroup: boolean;
  /** The message to open at. Without it, or when it is deleted, the list opens at its end. */
  messageId?: string;
  listRef?: Ref<MessageListHandle>;
}

/** Resolves the position that the list opens at, and reopens the list when it jumps to its end. */
export function ThreadMessages({
  threadId,
  isGroup,
  messageId,
  listRef,
}: ThreadMessagesProps) {
  const {clock, messages} = useServices();
  const [target, setTarget] = useState(() => ({messageId, time: clock.now()}));

  async function findAnchor(): Promise<Cursor> {
    const message = target.messageId
      ? await messages.getMessage(target.messageId)
      : null;
    return message ? getCursor(message) : {timestamp: target.time, id: 0};
  }

  const anchor = useQuery({
    queryKey: ['conversationAnchor', target],
    queryFn: findAnchor,
    staleTime: 'static',
  });

  if (anchor.isPending) {
    return <LoadingState />;
  }
  if (anchor.isError) {
    return <ErrorState onRetry={() => void anchor.refetch()} />;
  }
  return (
    <MessageList
      ref={listRef}
      threadId={threadId}
      isGroup={isGroup}
      anchor={anchor.data}
      targetMessageId={target.messageId}
      onReopenAtEnd={() => setTarget({messageId: undefined, time: clock.now()})}
    />
  );
}
