import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useServices} from '../common/ServicesContext';

/** Saves drafts, and updates the thread lists when the screen loses focus. While `hasSaveFailed`, leaving loses the text. */
export function useDraftWriter() {
  const {drafts, logger} = useServices();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  useFocusEffect(useCallback(() => () => drafts.publishDrafts(), [drafts]));

  const saveDraft = useCallback(
    (threadId: string, body: string): void => {
      drafts.saveDraft(threadId, body).then(
        () => setHasSaveFailed(false),
        (error: unknown) => {
          logger.logError('saveDraft', error);
          setHasSaveFailed(true);
        },
      );
    },
    [drafts, logger],
  );

  return {saveDraft, hasSaveFailed};
}
