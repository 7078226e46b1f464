import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { devEndpoints, PORTS, type DevEndpointName, type DevRequest, type DevResponse } from '../devApi';

export interface DevServer {
  addEndpoint<Name extends DevEndpointName>(
    name: Name,
    handle: (request: DevRequest<Name>) => Promise<DevResponse<Name>>,
  ): void;
  stop(): Promise<void>;
}

/** Starts the HTTP server behind the dev menu. */
export async function startDevServer(host: string): Promise<DevServer> {
  const handlersByPath = new Map<string | undefined, (body: unknown) => Promise<unknown>>();

  const server = createServer((request, response) => {
    // The browser preview has another origin.
    response.setHeader('Access-Control-Allow-Origin', '*');
    const handle = handlersByPath.get(request.url);
    if (!handle) {
      response.writeHead(404).end(`No endpoint has path=${request.url}.`);
      return;
    }
    json(request)
      .then(handle)
      .then(
        (result) => response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(result)),
        (error: unknown) => response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error)),
      );
  });
  await once(server.listen(PORTS.devServer, host), 'listening');

  return {
    addEndpoint(name, handle) {
      handlersByPath.set(`/${name}`, (body) => handle(devEndpoints[name].request.parse(body)));
    },
    async stop() {
      server.close().closeAllConnections();
    },
  };
}
