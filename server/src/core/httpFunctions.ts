import { APP_VERSION_HEADER, getHttpFunctionName, type HttpFunctionName } from '@nearlight/common';
import type { Response } from 'express';
import {
  onCall,
  onRequest,
  type CallableRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import { createCallLimiter } from './callLimiter';
import type { ServerContext } from './context';
import { convertToApiError, convertToHttpsError } from './errors';
import type { CallableDefinition, IncomingRequest, RouteDefinition } from './functionDefinition';
import { getNetworkId } from './getNetworkId';
import { checkBodySize, checkDataSize, REQUEST_LIMITS } from './requestSize';

type RequestHandler = (request: Request, response: Response) => void | Promise<void>;

export const RUNTIME_OPTIONS: Record<HttpFunctionName, HttpsOptions> = {
  // deleteAccount needs the timeout. A search holds its regions' index in memory, which limits the concurrency.
  api: { memory: '256MiB', maxInstances: 6, concurrency: 24, timeoutSeconds: 300 },
  // The image model is loaded once, and each call holds several copies of a file and its pixels.
  media: { memory: '1GiB', maxInstances: 3, concurrency: 8 },
  // The face model keeps state between the steps of one detection, so an instance runs one check at a time.
  verification: { memory: '1GiB', maxInstances: 3, concurrency: 1, timeoutSeconds: 60 },
};

function getIpAddress(request: Request): string {
  // Google's front end appends the address that it saw; earlier entries come from the client.
  return request.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? request.ip ?? '';
}

function createIncomingRequest({ data, auth, rawRequest }: CallableRequest<unknown>): IncomingRequest {
  return {
    data,
    ipAddress: getIpAddress(rawRequest),
    appVersion: rawRequest.get(APP_VERSION_HEADER),
    session: auth
      ? {
          userId: auth.uid,
          signInProvider: auth.token.firebase.sign_in_provider,
          isModerator: auth.token.moderator === true,
        }
      : null,
  };
}

/** onCall implements the callable protocol, and verifies the ID token. */
function createCallableHandler(definition: CallableDefinition, createContext: () => ServerContext): RequestHandler {
  return onCall((request: CallableRequest<unknown>) =>
    definition.execute(createContext(), createIncomingRequest(request)).catch((error: unknown) => {
      throw convertToHttpsError(convertToApiError(definition.name, error));
    }),
  );
}

function createRouteHandler({ name, handle }: RouteDefinition, createContext: () => ServerContext): RequestHandler {
  const callLimiter = createCallLimiter(name);
  return (request, response) => {
    const context = createContext();
    callLimiter.countCall(getNetworkId(getIpAddress(request)), context.now);
    return handle(context, request, response);
  };
}

/** Returns the function that serves each of `definitions` whose path starts with `functionName`. */
export function createHttpFunction(
  functionName: HttpFunctionName,
  definitions: (CallableDefinition | RouteDefinition)[],
  createContext: () => ServerContext,
): HttpsFunction {
  const limits = REQUEST_LIMITS[functionName];
  const handlersByPath = new Map<string, RequestHandler>();
  for (const definition of definitions.filter(({ name }) => getHttpFunctionName(name) === functionName)) {
    handlersByPath.set(
      `/${definition.name}`,
      definition.kind === 'callable'
        ? createCallableHandler(definition, createContext)
        : createRouteHandler(definition, createContext),
    );
  }

  // No route uses cookies, so any origin may call, as the moderator screen does.
  return onRequest({ ...RUNTIME_OPTIONS[functionName], cors: true }, async (request, response) => {
    const handleRequest = handlersByPath.get(request.path);
    if (handleRequest === undefined) return void response.sendStatus(404);
    try {
      checkBodySize(request, limits);
      // onCall copies the body recursively before it calls a handler.
      checkDataSize(request.body, limits);
      await handleRequest(request, response);
    } catch (error) {
      const httpsError = convertToHttpsError(convertToApiError(request.path.slice(1), error));
      response.status(httpsError.httpErrorCode.status).json({ error: httpsError.toJSON() });
    }
  });
}
