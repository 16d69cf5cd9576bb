import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {ENTITLEMENTS_COLLECTION} from '../../src/domain/api/entitlement';

const app = initializeApp();

export const auth = getAuth(app);
export const firestore = getFirestore(app);
export const entitlements = firestore.collection(ENTITLEMENTS_COLLECTION);
export const cloudRequests = firestore.collection('cloudRequests');
