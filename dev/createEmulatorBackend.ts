import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore/lite';
import type {BackendAdapter} from '../src/native/adapters';
import {createFirebaseBackend} from '../src/native/firebase/createFirebaseBackend';
import {initializeFirebase} from '../src/native/firebase/initializeFirebase';
import type {EmulatorConfig} from './backend/emulatorConfig';

/** The production Firebase adapter, connected to the local emulators. */
export function createEmulatorBackend(
  config: EmulatorConfig,
  persistence: Persistence,
): BackendAdapter {
  const clients = initializeFirebase(config, persistence);
  connectAuthEmulator(clients.auth, config.authUrl, {disableWarnings: true});
  connectFirestoreEmulator(
    clients.firestore,
    config.host,
    config.firestorePort,
  );
  return createFirebaseBackend(clients, config.functionsUrl);
}
