import {deleteApp, getApps, initializeApp} from 'firebase/app';
import {connectAuthEmulator, getAuth, signInAnonymously} from 'firebase/auth';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import {emulatorConfig} from '../../../dev/testing/backendClient';
import {adminFirestore} from '../../../dev/testing/emulatorFirestore';

const {projectId, apiKey, host, firestorePort, authUrl} = emulatorConfig;
const COLLECTIONS = ['entitlements', 'cloudRequests', 'messages'];
const ALLOWED = [
  'owner get entitlements',
  'owner get cloudRequests',
  'owner query cloudRequests',
];

const clients = {};
let ownerUid;

function createClient(name) {
  const app = initializeApp({projectId, apiKey}, name);
  connectAuthEmulator(getAuth(app), authUrl, {disableWarnings: true});
  clients[name] = getFirestore(app);
  connectFirestoreEmulator(clients[name], host, firestorePort);
  return getAuth(app);
}

const OPERATIONS = {
  get: (client, name) => getDoc(doc(client, name, ownerUid)),
  query: (client, name) =>
    getDocs(query(collection(client, name), where('userId', '==', ownerUid))),
  list: (client, name) => getDocs(collection(client, name)),
  create: async (client, name) => {
    await adminFirestore.collection(name).doc(ownerUid).delete();
    return setDoc(doc(client, name, ownerUid), {userId: ownerUid, tier: 'pro'});
  },
  update: (client, name) =>
    updateDoc(doc(client, name, ownerUid), {tier: 'pro'}),
  delete: (client, name) => deleteDoc(doc(client, name, ownerUid)),
};

const cases = ['owner', 'otherUser', 'signedOut'].flatMap(role =>
  Object.keys(OPERATIONS).flatMap(operation =>
    COLLECTIONS.map(name => [role, operation, name]),
  ),
);
const isAllowed = testCase => ALLOWED.includes(testCase.join(' '));

beforeAll(async () => {
  setLogLevel('silent');
  ownerUid = (await signInAnonymously(createClient('owner'))).user.uid;
  await signInAnonymously(createClient('otherUser'));
  createClient('signedOut');
});

beforeEach(() =>
  Promise.all(
    COLLECTIONS.map(name =>
      adminFirestore.collection(name).doc(ownerUid).set({userId: ownerUid}),
    ),
  ),
);

afterAll(async () => {
  await Promise.all(
    COLLECTIONS.map(name =>
      adminFirestore.collection(name).doc(ownerUid).delete(),
    ),
  );
  await Promise.all(getApps().map(deleteApp));
});

test.each(cases.filter(isAllowed))(
  'allows %s to %s %s',
  async (role, operation, name) => {
    await expect(
      OPERATIONS[operation](clients[role], name),
    ).resolves.toBeDefined();
  },
);

test.each(cases.filter(testCase => !isAllowed(testCase)))(
  'forbids %s to %s %s',
  async (role, operation, name) => {
    await expect(
      OPERATIONS[operation](clients[role], name),
    ).rejects.toMatchObject({code: 'permission-denied'});
  },
);
