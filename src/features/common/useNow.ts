import {useEffect, useState} from 'react';
import {useServices} from './ServicesContext';

/** Returns the current time, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number): number {
  const {clock, lifecycle} = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    function handleTimeout() {
      setNow(clock.now());
      cancelTimer = clock.setTimer(handleTimeout, intervalMs);
    }
    let cancelTimer = clock.setTimer(handleTimeout, intervalMs);
    const unsubscribe = lifecycle.onChange(() => setNow(clock.now()));
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMs]);

  return now;
}
