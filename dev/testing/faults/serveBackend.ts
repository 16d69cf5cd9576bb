import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import {createFirebaseBackend} from '../../../src/native/firebase/createFirebaseBackend';
import type {FirebaseClients} from '../../../src/native/firebase/initializeFirebase';

/** Starts a loopback server, and returns the production HTTP client's `post` aimed at it. */
export async function serveBackend(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  // `post` receives its ID token as a parameter, so it uses neither client.
  const unusedClients = {} as FirebaseClients;
  const {post} = createFirebaseBackend(
    unusedClients,
    `http://127.0.0.1:${port}`,
  );
  return {
    post,
    waitForRequest: () => once(server, 'request'),
    close(): void {
      server.close();
      server.closeAllConnections();
    },
  };
}
