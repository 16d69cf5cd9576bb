import {Mutex} from 'async-mutex';
import axios from 'axios';
import {signInAnonymously, type User} from 'firebase/auth';
import {doc, getDoc} from 'firebase/firestore/lite';
import {ENTITLEMENTS_COLLECTION} from '../../domain/api/entitlement';
import type {BackendAdapter} from '../adapters';
import type {FirebaseClients} from './initializeFirebase';

/** Enforced natively, so it also applies while Android has paused JavaScript timers. */
const HTTP_TIMEOUT_MS = 20_000;

export function createFirebaseBackend(
  {auth, firestore}: FirebaseClients,
  functionsUrl: string,
): BackendAdapter {
  // Overlapping sign-ins would each create an account.
  const signInMutex = new Mutex();
  const http = axios.create({
    baseURL: functionsUrl,
    timeout: HTTP_TIMEOUT_MS,
    validateStatus: null,
  });

  function getSignedInUser(): User {
    if (auth.currentUser === null) {
      throw new Error('The backend adapter requires a completed signIn');
    }
    return auth.currentUser;
  }

  return {
    signIn: () =>
      signInMutex.runExclusive(async () => {
        await auth.authStateReady();
        const user = auth.currentUser ?? (await signInAnonymously(auth)).user;
        return user.uid;
      }),

    getIdToken: async shouldRefresh =>
      getSignedInUser().getIdToken(shouldRefresh),

    async post({functionName, idToken, body, signal}) {
      const {status, data} = await http.post<unknown>(functionName, body, {
        headers: {Authorization: `Bearer ${idToken}`},
        signal,
      });
      return {status, body: data};
    },

    async readEntitlement() {
      const snapshot = await getDoc(
        doc(firestore, ENTITLEMENTS_COLLECTION, getSignedInUser().uid),
      );
      return snapshot.data() ?? null;
    },
  };
}
