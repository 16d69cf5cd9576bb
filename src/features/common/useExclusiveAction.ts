import {useRef, useState} from 'react';
import {useRunAction} from './useRunAction';

/** Like `useRunAction`, but `run` does nothing while its previous action is still running. */
export function useExclusiveAction() {
  const runAction = useRunAction();
  const [isRunning, setIsRunning] = useState(false);
  // Two presses can arrive before the state update renders.
  const isRunningRef = useRef(false);

  function run(operation: string, action: () => Promise<unknown>): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    runAction(operation, () =>
      action().finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      }),
    );
  }

  return {isRunning, run};
}
