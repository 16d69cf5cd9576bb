import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../shared/components/showToast';
import {useServices} from './ServicesContext';
import {useRunAction} from './useRunAction';

/** Returns a function that archives or unarchives threads and offers Undo. */
export function useArchiveThreads() {
  const {t} = useTranslation();
  const {threads} = useServices();
  const runAction = useRunAction();

  return useCallback(
    (threadIds: string[], isArchived: boolean, onComplete?: () => void) =>
      runAction('setArchived', async () => {
        await threads.setArchived(threadIds, isArchived);
        showToast({
          text: t(
            isArchived
              ? 'common.threads.archived'
              : 'common.threads.unarchived',
            {count: threadIds.length},
          ),
          action: {
            label: t('common.undo'),
            onPress: () =>
              runAction('undoSetArchived', () =>
                threads.setArchived(threadIds, !isArchived),
              ),
          },
        });
        onComplete?.();
      }),
    [runAction, t, threads],
  );
}
