import {useQuery} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {BackendError} from '../../services/backend/BackendError';
import {useServices} from '../common/ServicesContext';

export type PaywallAction = 'startTrial' | 'subscribe' | 'restore';

export type ActionNotice =
  | 'trialUsed'
  | 'purchasesUnavailable'
  | 'nothingToRestore'
  | 'storeFailed'
  | 'backendFailed';

interface PaywallActionOptions {
  /** The position of the cloud switch. It is saved only when a trial or subscription starts. */
  cloudEnabled: boolean;
  onTrialStart: () => void;
}

/** Runs one paywall action at a time, and keeps the notice that the last one ended with. */
export function usePaywallActions({
  cloudEnabled,
  onTrialStart,
}: PaywallActionOptions) {
  const {entitlements, logger, purchases} = useServices();
  const [runningAction, setRunningAction] = useState<PaywallAction | null>(
    null,
  );
  const [notice, setNotice] = useState<ActionNotice | null>(null);
  // Two presses can arrive before the state update renders.
  const isRunningRef = useRef(false);
  const {data: offer} = useQuery({
    queryKey: ['offer'],
    queryFn: purchases.getOffer,
    // A database write is no reason to ask the store again.
    staleTime: 'static',
  });

  async function performAction(
    action: PaywallAction,
  ): Promise<ActionNotice | null> {
    if (action === 'startTrial') {
      if (!(await entitlements.startTrial({cloudEnabled}))) {
        return 'trialUsed';
      }
      onTrialStart();
      return null;
    }
    if (offer === null) {
      return 'purchasesUnavailable';
    }
    if (action === 'subscribe') {
      await purchases.subscribe({cloudEnabled});
      return null;
    }
    return (await purchases.restore({cloudEnabled}))
      ? null
      : 'nothingToRestore';
  }

  async function runAction(action: PaywallAction): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningAction(action);
    setNotice(null);
    try {
      setNotice(await performAction(action));
    } catch (error) {
      logger.logError(action, error);
      setNotice(
        error instanceof BackendError ? 'backendFailed' : 'storeFailed',
      );
    }
    isRunningRef.current = false;
    setRunningAction(null);
  }

  return {offer, runningAction, notice, runAction};
}
