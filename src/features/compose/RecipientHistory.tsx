import type {Thread} from '../../domain/thread';
import {useThread} from '../common/useThread';
import {ThreadMessages} from '../conversation/ThreadMessages';
import {useVisibleThread} from '../conversation/useVisibleThread';

/** The conversation so far with the chosen recipient. Renders nothing when there is none. */
export function RecipientHistory({threadId}: {threadId: string}) {
  const {data: thread} = useThread(threadId);
  return thread?.lastMessageId ? <VisibleMessages thread={thread} /> : null;
}

function VisibleMessages({thread}: {thread: Thread}) {
  useVisibleThread(thread);
  return <ThreadMessages threadId={thread.id} isGroup={false} />;
}
