import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {LoadingState} from '../../shared/components/LoadingState';
import {Screen} from '../../shared/components/Screen';
import {useServices} from '../common/ServicesContext';
import {FaultScreen} from './FaultScreen';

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
  if (state.status === 'failed') {
    return (
      <FaultScreen fault={state.fault} onRetry={() => void startup.start()} />
    );
  }
  return (
    <Screen>
      <LoadingState
        message={
          state.status === 'wiping' ? t('privacy.delete.running') : undefined
        }
      />
    </Screen>
  );
}
