import {useEffect, useState} from 'react';
import {useSimulator} from '../SimulatorContext';

/** Android's `Toast.LENGTH_LONG`. */
const TOAST_DURATION_MS = 3500;

export function SystemToast() {
  const toasts = useSimulator().phone.shade.getToasts();
  const toastCount = toasts.length;
  const [expiredCount, setExpiredCount] = useState(0);

  useEffect(() => {
    const timeout = setTimeout(
      () => setExpiredCount(toastCount),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toastCount]);

  return (
    toastCount > expiredCount && (
      <p className="system-toast" role="status">
        {toasts.at(-1)}
      </p>
    )
  );
}
