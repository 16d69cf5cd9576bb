import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import type {Thread} from '../../domain/thread';
import {useServices} from '../common/ServicesContext';
import {useRunAction} from '../common/useRunAction';
import {ComposeBar} from '../compose/ComposeBar';
import {DiscardGuard} from '../compose/DiscardGuard';
import {removeSentText} from '../compose/removeSentText';
import {useDraftWriter} from '../compose/useDraftWriter';

interface ReplyBarProps {
  thread: Thread;
  onSent: () => void;
}

/** The compose bar of a conversation. Its text is the thread's draft. */
export function ReplyBar({thread: {id, draft}, onSent}: ReplyBarProps) {
  const {drafts, sending} = useServices();
  const runAction = useRunAction();
  const {saveDraft, hasSaveFailed} = useDraftWriter();
  const [body, setBody] = useState(draft);
  // Asynchronous steps read the text as it is when they resume.
  const bodyRef = useRef(draft);

  // Compose may have changed or sent the draft while this screen was covered.
  useFocusEffect(
    useCallback(() => {
      const bodyAtFocus = bodyRef.current;
      runAction('getDraft', async () => {
        const storedBody = await drafts.getDraft(id);
        if (bodyRef.current === bodyAtFocus && !hasSaveFailed) {
          bodyRef.current = storedBody;
          setBody(storedBody);
        }
      });
    }, [drafts, hasSaveFailed, id, runAction]),
  );

  function changeBody(text: string): void {
    bodyRef.current = text;
    setBody(text);
    saveDraft(id, text);
  }

  async function sendMessage(subscriptionId?: number): Promise<void> {
    await sending.sendMessage({address: id, body, subscriptionId});
    changeBody(removeSentText(bodyRef.current, body));
    onSent();
  }

  return (
    <>
      <ComposeBar
        threadId={id}
        body={body}
        onChangeBody={changeBody}
        onSend={sendMessage}
      />
      <DiscardGuard hasUnsavedText={hasSaveFailed && body.trim() !== ''} />
    </>
  );
}
