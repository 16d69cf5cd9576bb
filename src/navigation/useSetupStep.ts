import {useCallback, useState} from 'react';
import {useDeviceState} from '../features/common/useDeviceState';
import {useImportProgress} from '../features/common/useImportProgress';
import {useSettings} from '../features/common/useSettings';
import {canUseSystemStore} from '../services/device/createDeviceService';

type SetupStep = 'onboarding' | 'import' | 'complete';

/**
 * The import step follows only Onboarding. An import that resumes after a relaunch,
 * or starts after a later role grant, runs behind the open screen.
 */
export function useSetupStep() {
  const isOnboarded = useSettings(settings => settings.isOnboarded);
  const canImport = useDeviceState(canUseSystemStore);
  const isImported = useImportProgress(({status}) => status === 'complete');
  const [step, setStep] = useState<SetupStep>(
    isOnboarded ? 'complete' : 'onboarding',
  );

  function getNextStep(): SetupStep {
    if (!isOnboarded) {
      return 'onboarding';
    }
    return step !== 'complete' && canImport && !isImported
      ? 'import'
      : 'complete';
  }

  const nextStep = getNextStep();
  if (nextStep !== step) {
    setStep(nextStep);
  }

  const completeSetup = useCallback(() => setStep('complete'), []);
  return {step, completeSetup};
}
