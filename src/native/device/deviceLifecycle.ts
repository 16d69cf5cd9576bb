import {AppState} from 'react-native';
import type {LifecycleAdapter} from '../adapters';

export const deviceLifecycle: LifecycleAdapter = {
  isForeground: () => AppState.currentState === 'active',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
