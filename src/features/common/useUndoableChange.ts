import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../shared/components/showToast';
import {useRunAction} from './useRunAction';

interface UndoableChange {
  /** The constant under which a failure is logged. */
  operation: string;
  value: boolean;
  /** Called with `value`, and with its opposite on Undo. */
  setValue: (value: boolean) => Promise<void>;
  toastText: string;
  onComplete?: () => void;
}

/** Returns a function that sets a flag and confirms it with a toast that offers Undo. */
export function useUndoableChange() {
  const {t} = useTranslation();
  const runAction = useRunAction();
  return useCallback(
    ({operation, value, setValue, toastText, onComplete}: UndoableChange) =>
      runAction(operation, async () => {
        await setValue(value);
        showToast({
          text: toastText,
          action: {
            label: t('common.undo'),
            onPress: () => runAction(operation, () => setValue(!value)),
          },
        });
        onComplete?.();
      }),
    [runAction, t],
  );
}
