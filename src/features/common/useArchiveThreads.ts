import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from './ServicesContext';
import {useUndoableChange} from './useUndoableChange';

/** Returns a function that archives or unarchives threads and offers Undo. */
export function useArchiveThreads() {
  const {t} = useTranslation();
  const {threads} = useServices();
  const applyChange = useUndoableChange();

  return useCallback(
    (threadIds: string[], isArchived: boolean, onComplete?: () => void) =>
      applyChange({
        operation: 'setArchived',
        value: isArchived,
        setValue: value => threads.setArchived(threadIds, value),
        toastText: t(
          isArchived ? 'common.threads.archived' : 'common.threads.unarchived',
          {count: threadIds.length},
        ),
        onComplete,
      }),
    [applyChange, t, threads],
  );
}
