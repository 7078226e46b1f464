import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerHttp2Session } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';

export type ApnsMockResponse = { status: number; reason: string } | 'connectionReset';

/**
 * A loopback HTTP/2 server that follows Apple's "Sending notification requests to APNs" and "Handling notification
 * responses from APNs". It verifies the provider token, then responds with the next of `queuedResponses`, else 200.
 */
export async function startApnsMock() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentials = {
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
  const requests: { headers: IncomingHttpHeaders; payload: unknown }[] = [];
  const queuedResponses: ApnsMockResponse[] = [];
  const sessions: ServerHttp2Session[] = [];

  async function isAuthorized(authorization = ''): Promise<boolean> {
    const options = { issuer: credentials.teamId, algorithms: ['ES256'], maxTokenAge: '1h' };
    return jwtVerify(authorization.replace('bearer ', ''), publicKey, options).then(
      ({ protectedHeader }) => protectedHeader.kid === credentials.keyId,
      () => false,
    );
  }

  const server = createServer(async (request, response) => {
    requests.push({ headers: request.headers, payload: await json(request) });
    const failure = (await isAuthorized(request.headers.authorization))
      ? queuedResponses.shift()
      : { status: 403, reason: 'InvalidProviderToken' };
    if (failure === undefined) response.writeHead(200).end();
    else if (failure === 'connectionReset') request.stream.session?.destroy();
    else response.writeHead(failure.status).end(JSON.stringify({ reason: failure.reason }));
  });
  server.on('session', (session) => sessions.push(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    settings: {
      ...credentials,
      origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      bundleId: 'app.nearlight',
    },
    requests,
    queuedResponses,
    sessions,
    stop(): void {
      sessions.forEach((session) => session.destroy());
      server.close();
    },
  };
}
