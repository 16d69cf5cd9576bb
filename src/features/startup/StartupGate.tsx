import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {ErrorState} from '../../shared/components/ErrorState';
import {LoadingState} from '../../shared/components/LoadingState';
import {Screen} from '../../shared/components/Screen';
import {useServices} from '../common/ServicesContext';

/** Starts the services, and renders `children` once settings and the database have loaded. */
export function StartupGate({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const {startup} = useServices();
  const state = useStore(startup.store);

  useEffect(() => {
    void startup.start();
    return startup.stop;
  }, [startup]);

  if (state.status === 'ready') {
    return children;
  }
  return (
    <Screen>
      {state.status === 'failed' ? (
        <ErrorState
          title={t('startup.failedTitle')}
          message={t(`startup.fault.${state.fault ?? 'unknown'}`)}
          onRetry={() => void startup.start()}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
