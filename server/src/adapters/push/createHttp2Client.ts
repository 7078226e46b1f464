import { MINUTE_MS, SECOND_MS } from '@nearlight/common';
import { connect, type ClientHttp2Session, type IncomingHttpHeaders, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

export interface Http2Response {
  status: number;
  body: string;
}

/** Sends requests over one shared connection, as APNs asks, and reconnects after it ends. */
export function createHttp2Client(origin: string) {
  let currentSession: ClientHttp2Session | null = null;

  function getSession(): ClientHttp2Session {
    if (currentSession !== null && !currentSession.closed && !currentSession.destroyed) return currentSession;
    const session = connect(origin);
    // Each open request also receives the error, and rejects with it.
    session.on('error', () => session.destroy());
    session.setTimeout(IDLE_TIMEOUT_MS, () => session.close());
    session.unref();
    currentSession = session;
    return session;
  }

  return {
    async post(path: string, headers: OutgoingHttpHeaders, body: string): Promise<Http2Response> {
      const session = getSession();
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      const stream = session.request({ ':method': 'POST', ':path': path, ...headers }, { signal });
      let responseHeaders: IncomingHttpHeaders = {};
      stream.once('response', (receivedHeaders) => (responseHeaders = receivedHeaders));
      stream.end(body);
      try {
        const responseBody = await text(stream);
        if (responseHeaders[':status'] === undefined)
          throw new Error(`${origin} closed the stream without a response.`);
        return { status: Number(responseHeaders[':status']), body: responseBody };
      } catch (error) {
        // The connection may have died while the function instance was suspended.
        session.close();
        throw error;
      }
    },
  };
}
