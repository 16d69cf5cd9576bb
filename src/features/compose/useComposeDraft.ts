import {useEffect, useRef, useState} from 'react';
import {useServices} from '../common/ServicesContext';
import {useRunAction} from '../common/useRunAction';
import {removeSentText} from './removeSentText';
import {useDraftWriter} from './useDraftWriter';

/** A recipient's thread, with the draft that it had before this screen wrote to it. */
interface DraftTarget {
  threadId: string;
  originalDraft: string;
}

function mergeTexts(draft: string, body: string): string {
  return draft === body ? draft : [draft, body].filter(Boolean).join('\n');
}

function removeDraft(body: string, draft: string): string {
  return draft !== '' && body.startsWith(draft)
    ? body.slice(draft.length).trimStart()
    : body;
}

/**
 * Holds the text of a new message and saves it as the draft of `threadId`, which is null
 * until a recipient is chosen. A draft that the recipient already has is put before the text.
 */
export function useComposeDraft(threadId: string | null, initialBody: string) {
  const {drafts} = useServices();
  const runAction = useRunAction();
  const {saveDraft, hasSaveFailed} = useDraftWriter();
  const [body, setBody] = useState(initialBody);
  const [target, setTarget] = useState<DraftTarget | null>(null);
  // The draft loads asynchronously, and is merged with the text as it is by then.
  const bodyRef = useRef(initialBody);

  useEffect(() => {
    if (threadId === null) {
      return undefined;
    }
    let isCurrent = true;
    runAction('getDraft', async () => {
      const originalDraft = await drafts.getDraft(threadId);
      if (isCurrent) {
        bodyRef.current = mergeTexts(originalDraft, bodyRef.current);
        setBody(bodyRef.current);
        setTarget({threadId, originalDraft});
        saveDraft(threadId, bodyRef.current);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [drafts, runAction, saveDraft, threadId]);

  function changeBody(text: string): void {
    bodyRef.current = text;
    setBody(text);
    if (target) {
      saveDraft(target.threadId, text);
    }
  }

  /** Gives the recipient's own draft back, and keeps the rest of the text for the next recipient. */
  function releaseDraft(): void {
    if (target) {
      saveDraft(target.threadId, target.originalDraft);
      bodyRef.current = removeDraft(bodyRef.current, target.originalDraft);
      setBody(bodyRef.current);
      setTarget(null);
    }
  }

  /** Leaves in the draft only what was added while `body` was being sent. */
  function clearSentText(): void {
    if (threadId !== null) {
      saveDraft(threadId, removeSentText(bodyRef.current, body));
    }
    bodyRef.current = '';
    setBody('');
  }

  return {
    body,
    changeBody,
    releaseDraft,
    clearSentText,
    isSaved: target !== null && !hasSaveFailed,
  };
}
