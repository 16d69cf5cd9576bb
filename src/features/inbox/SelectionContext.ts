import {createContext, useCallback, useContext, useMemo, useState} from 'react';
import {useBackHandler} from '../../shared/hooks/useBackHandler';

interface Selection {
  /** Selection mode is on while this is not empty. */
  selectedIds: string[];
  toggleThread: (threadId: string) => void;
  clearSelection: () => void;
}

export const SelectionContext = createContext<Selection | null>(null);

/** Owns a screen's selected threads. The back button, or a change of `listKey`, clears them. */
export function useSelectionState(listKey: string): Selection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [previousListKey, setPreviousListKey] = useState(listKey);
  if (listKey !== previousListKey) {
    setPreviousListKey(listKey);
    setSelectedIds([]);
  }

  const clearSelection = useCallback(() => setSelectedIds([]), []);
  const toggleThread = useCallback(
    (threadId: string) =>
      setSelectedIds(ids =>
        ids.includes(threadId)
          ? ids.filter(id => id !== threadId)
          : [...ids, threadId],
      ),
    [],
  );
  useBackHandler(clearSelection, selectedIds.length > 0);

  return useMemo(
    () => ({selectedIds, toggleThread, clearSelection}),
    [selectedIds, toggleThread, clearSelection],
  );
}

export function useSelection(): Selection {
  const selection = useContext(SelectionContext);
  if (selection === null) {
    throw new Error('useSelection requires a SelectionContext provider');
  }
  return selection;
}
