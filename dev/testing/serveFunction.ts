import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import express from 'express';
import type {HttpsFunction} from 'firebase-functions/https';

/** Serves `httpsFunction` from this process, where it reads this process's environment. */
export async function serveFunction(httpsFunction: HttpsFunction) {
  const server = express()
    .use(express.raw({type: 'application/json'}), (request, response) => {
      const rawBody = request.body as Buffer;
      const body: unknown = JSON.parse(rawBody.toString());
      return httpsFunction(Object.assign(request, {rawBody, body}), response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  return {url: `http://127.0.0.1:${port}`, close: () => server.close()};
}
