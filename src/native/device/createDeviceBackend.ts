import type {BackendConfig} from '../../config/backendConfig';
import type {BackendAdapter} from '../adapters';
import {createLazyBackend} from '../firebase/createLazyBackend';

export function createDeviceBackend(config: BackendConfig): BackendAdapter {
  return createLazyBackend(async () => {
    const {authPersistence} = await import('./authPersistence');
    const {initializeFirebase} = await import('../firebase/initializeFirebase');
    const {createFirebaseBackend} =
      await import('../firebase/createFirebaseBackend');
    return createFirebaseBackend(
      initializeFirebase(config, authPersistence),
      config.functionsUrl,
    );
  });
}
