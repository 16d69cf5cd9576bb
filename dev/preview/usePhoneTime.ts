import {useEffect, useState} from 'react';
import {useSimulator} from './SimulatorContext';

const UPDATE_INTERVAL_MS = 1000;

export function usePhoneTime(): number {
  const {clock} = useSimulator().phone.adapters;
  const [time, setTime] = useState(() => clock.now());
  useEffect(
    () => clock.setTimer(() => setTime(clock.now()), UPDATE_INTERVAL_MS),
    [clock, time],
  );
  return time;
}
