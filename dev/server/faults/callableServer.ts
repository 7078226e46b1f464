import { convertToApiError, convertToHttpsError } from '@nearlight/server/src/core/errors';
import type { CallableDefinition } from '@nearlight/server/src/core/functionDefinition';
import { callableDefinitions, createPublicContext } from '@nearlight/server/test/context';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import * as z from 'zod';
import { LOOPBACK_HOST } from '../../devApi';

interface Callable extends Pick<CallableDefinition, 'execute'> {
  name: string;
}

async function executeRequest(
  request: IncomingMessage,
  callables: Callable[],
): Promise<{ status: number; body: object }> {
  const name = request.url?.split('/').at(-1) ?? '';
  try {
    const definition = callables.find((candidate) => candidate.name === name);
    if (definition === undefined) throw new Error(`Callable ${name} is not registered.`);
    const { data } = z.object({ data: z.unknown() }).parse(await json(request));
    const userId = request.headers.authorization?.replace('Bearer ', '') ?? '';
    const session = { userId, signInProvider: 'custom', isModerator: false };
    const result = await definition.execute(createPublicContext(), { data, session, ipAddress: LOOPBACK_HOST });
    return { status: 200, body: { result } };
  } catch (error) {
    const httpsError = convertToHttpsError(convertToApiError(name, error));
    return { status: httpsError.httpErrorCode.status, body: { error: httpsError.toJSON() } };
  }
}

/**
 * Serves the real callables from this process, and takes the bearer token as the user id. Unlike the Functions
 * emulator, it has no limit on concurrent calls, and starts no process for them.
 */
export async function startCallableServer(callables: Callable[] = callableDefinitions) {
  const server = createServer((request, response) => {
    void executeRequest(request, callables).then(({ status, body }) => {
      response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
    });
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    port: z.object({ port: z.number() }).parse(server.address()).port,
    stop: () => server.close().closeAllConnections(),
  };
}
