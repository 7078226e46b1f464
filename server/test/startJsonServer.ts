import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import * as z from 'zod';

export interface JsonResponse {
  status: number;
  body?: unknown;
}

/** Starts an HTTP server on a free loopback port. */
export async function startJsonServer(respond: (request: IncomingMessage) => JsonResponse | Promise<JsonResponse>) {
  const server = createServer(async (request, response) => {
    const { status, body = {} } = await respond(request);
    response.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());
  return { url: `http://127.0.0.1:${port}`, close: () => once(server.close(), 'close') };
}
