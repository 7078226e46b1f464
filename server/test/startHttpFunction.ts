import express from 'express';
import type { HttpsFunction, Request } from 'firebase-functions/https';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import * as z from 'zod';

/** Serves `httpFunction` on loopback, behind a JSON parser with the settings of the Functions runtime. */
export async function startHttpFunction(httpFunction: HttpsFunction) {
  const saveRawBody = (request: IncomingMessage, _: unknown, rawBody: Buffer) => Object.assign(request, { rawBody });
  const server = express()
    .use(express.json({ limit: '1024mb', verify: saveRawBody }))
    .use((request, response) => httpFunction(request as Request, response))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${z.object({ port: z.number() }).parse(server.address()).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
