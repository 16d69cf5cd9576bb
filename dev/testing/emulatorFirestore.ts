import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {ENTITLEMENTS_COLLECTION} from '../../src/domain/api/entitlement';
import {emulatorConfig} from './backendClient';

// The Admin SDK takes its emulator addresses only from the environment.
Object.assign(process.env, {
  GCLOUD_PROJECT: emulatorConfig.projectId,
  FIRESTORE_EMULATOR_HOST: `${emulatorConfig.host}:${emulatorConfig.firestorePort}`,
  FIREBASE_AUTH_EMULATOR_HOST: new URL(emulatorConfig.authUrl).host,
  METADATA_SERVER_DETECTION: 'none',
});

/** Bypasses the security rules. */
export const adminFirestore = getFirestore(
  initializeApp({projectId: emulatorConfig.projectId}, 'test'),
);

export function getEntitlementReference(uid: string) {
  return adminFirestore.collection(ENTITLEMENTS_COLLECTION).doc(uid);
}

export async function readEntitlement(uid: string) {
  return (await getEntitlementReference(uid).get()).data();
}

export async function listCloudRequests(uid: string) {
  const {docs} = await adminFirestore
    .collection('cloudRequests')
    .where('userId', '==', uid)
    .get();
  return docs.map(document => document.data());
}
