import { once } from 'node:events';
import { createServer, request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import * as z from 'zod';
import { LOOPBACK_HOST } from '../devApi';

export interface Exchange {
  method: string;
  url: string;
  headers: IncomingMessage['headers'];
  requestBody: string;
  /** Grows while a streamed response is open. */
  responseBody: string;
}

/** `dropResponse` lets the server execute the request, and then closes the connection. */
export type Fault = 'dropRequest' | 'dropResponse';

export interface FaultProxy {
  port: number;
  /** Ends the requests that are in flight, such as Firestore's listen stream. */
  closeConnections(): void;
  stop(): void;
}

/** Forwards HTTP to `targetPort` on loopback. `selectFault` sees each request first, and can delay or fail it. */
export async function startFaultProxy(
  targetPort: number,
  selectFault: (exchange: Exchange) => Fault | undefined | Promise<Fault | undefined>,
): Promise<FaultProxy> {
  async function forwardRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method = 'GET', url = '/', headers } = request;
    const body = await buffer(request);
    const exchange: Exchange = { method, url, headers, requestBody: body.toString(), responseBody: '' };
    const fault = await selectFault(exchange);
    if (fault === 'dropRequest') return void response.destroy();

    // The Firestore emulator resets connections that it has declared reusable, so each request gets its own.
    const upstreamRequest = sendRequest({
      host: LOOPBACK_HOST,
      port: targetPort,
      method,
      path: url,
      headers,
      agent: false,
    });
    upstreamRequest.on('error', () => response.destroy());
    upstreamRequest.end(body).on('response', (upstreamResponse) => {
      response.on('close', () => upstreamResponse.destroy());
      upstreamResponse.on('error', () => response.destroy());
      if (fault === 'dropResponse' || response.destroyed) return void upstreamResponse.destroy(new Error(fault));
      response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
      upstreamResponse.on('data', (chunk) => (exchange.responseBody += chunk)).pipe(response);
    });
  }

  const server = createServer((request, response) => {
    forwardRequest(request, response).catch(() => response.destroy());
  });
  // Closing an idle connection can race with the client's next request on it.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: z.object({ port: z.number() }).parse(server.address()).port,
    closeConnections: () => server.closeAllConnections(),
    stop: () => server.close().closeAllConnections(),
  };
}
