import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect, type AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { deleteApp, initializeApp } from 'firebase-admin/app';

export interface FcmMockResponse {
  code: number;
  status: string;
  errorCode: string;
}

/**
 * A loopback server that follows the FCM HTTP v1 reference (projects.messages.send and its error codes), and a
 * firebase-admin app whose HTTP agent connects only to it. It responds with the next of `queuedResponses`, else 200.
 */
export async function startFcmMock() {
  const requests: { path?: string; authorization?: string; payload: unknown }[] = [];
  const queuedResponses: FcmMockResponse[] = [];

  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, authorization: request.headers.authorization, payload: await json(request) });
    const failure = queuedResponses.shift();
    response.writeHead(failure?.code ?? 200, { 'content-type': 'application/json' });
    if (failure === undefined) {
      response.end(JSON.stringify({ name: 'projects/demo-push/messages/1' }));
      return;
    }
    const { code, status, errorCode } = failure;
    const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
    response.end(JSON.stringify({ error: { code, status, message: status, details } }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const httpAgent = new Agent();
  httpAgent.createConnection = () => connect((server.address() as AddressInfo).port, '127.0.0.1');
  const credential = { getAccessToken: async () => ({ access_token: 'access-token', expires_in: 3600 }) };
  const app = initializeApp({ projectId: 'demo-push', credential, httpAgent }, randomUUID());

  return {
    app,
    requests,
    queuedResponses,
    async stop(): Promise<void> {
      await deleteApp(app);
      server.close();
    },
  };
}
