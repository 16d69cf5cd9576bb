import {z} from 'zod';
import firebaseJson from '../../firebase.json';

export type EmulatorConfig = ReturnType<typeof getEmulatorConfig>;

const portOffsetSchema = z.coerce.number().int().min(0).max(50_000).default(0);

/**
 * Returns the addresses of the emulators. `portOffset` is the value of EMULATOR_PORT_OFFSET,
 * which is added to every port in firebase.json.
 */
export function getEmulatorConfig(portOffset?: string) {
  const offset = portOffsetSchema.parse(portOffset);
  const host = '127.0.0.1';
  const projectId = 'demo-textward';
  const {auth, firestore, functions} = firebaseJson.emulators;
  return {
    projectId,
    apiKey: 'demo-api-key',
    host,
    portOffset: offset,
    firestorePort: firestore.port + offset,
    authUrl: `http://${host}:${auth.port + offset}`,
    functionsUrl: `http://${host}:${functions.port + offset}/${projectId}/us-central1`,
  };
}
