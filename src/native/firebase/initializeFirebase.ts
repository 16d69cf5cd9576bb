import {initializeApp} from 'firebase/app';
import {initializeAuth, type Persistence} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore/lite';
import type {BackendConfig} from '../../config/backendConfig';

export type FirebaseClients = ReturnType<typeof initializeFirebase>;

/** Without `persistence`, every launch would create another anonymous account. */
export function initializeFirebase(
  {apiKey, projectId}: BackendConfig,
  persistence: Persistence,
) {
  const app = initializeApp({apiKey, projectId});
  return {
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
  };
}
