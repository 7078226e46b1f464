import {
  endpoints,
  idSchema,
  type ApiResponse,
  type EmptyObject,
  type EndpointName,
  type ParsedRequest,
} from '@nearlight/common';
import { onCall, type CallableOptions, type CallableRequest } from 'firebase-functions/https';
import * as z from 'zod';
import { authorizeCaller, type AccessOptions } from './authorization';
import type { PublicRequestContext, RequestContext, ServerContext } from './context';
import { convertToApiError, convertToHttpsError, createValidationError } from './errors';
import type { CallableDefinition, IncomingRequest } from './functionDefinition';
import { getNetworkId } from './getNetworkId';
import { createKeyedHash } from './identifiers';
import { enforceRateLimit, type RateLimit } from './rateLimit';

/** A handler whose response is empty returns nothing. */
export type HandlerResult<Name extends EndpointName> =
  EmptyObject extends ApiResponse<Name> ? ApiResponse<Name> | void : ApiResponse<Name>;

interface HandlerOptions<Name extends EndpointName, Context> {
  handle: (context: Context, request: ParsedRequest<Name>) => Promise<HandlerResult<Name>>;
  /** Counts every call, by user, or by IP address for a public callable. recordRateLimitUse counts only successes. */
  rateLimit?: RateLimit;
  runtimeOptions?: Pick<CallableOptions, 'memory' | 'timeoutSeconds' | 'concurrency'>;
}

const requestSchemas: { [Name in EndpointName]: { request: z.ZodType<ParsedRequest<Name>> } } = endpoints;

const envelopeSchema = z.object({ requestId: idSchema });

function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const result = schema.safeParse(data);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}

function createPublicContext(context: ServerContext, { data, ipAddress }: IncomingRequest): PublicRequestContext {
  return { ...context, ipAddress, requestId: parseRequest(envelopeSchema, data).requestId };
}

function createIncomingRequest({ data, auth, rawRequest }: CallableRequest<unknown>): IncomingRequest {
  // Google's front end appends the address that it saw; earlier entries come from the client.
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    data,
    ipAddress: forwardedAddress ?? rawRequest.ip ?? '',
    session: auth
      ? {
          userId: auth.uid,
          signInProvider: auth.token.firebase.sign_in_provider,
          isModerator: auth.token.moderator === true,
        }
      : null,
  };
}

function createDefinition(
  { name, isPublic }: Pick<CallableDefinition, 'name' | 'isPublic'>,
  runtimeOptions: CallableOptions,
  run: CallableDefinition['execute'],
): CallableDefinition {
  async function executeRequest(context: ServerContext, request: IncomingRequest): Promise<unknown> {
    try {
      // Parsing strips each field that the response schema does not name.
      return endpoints[name].response.parse((await run(context, request)) ?? {});
    } catch (error) {
      throw convertToApiError(name, error);
    }
  }

  return {
    kind: 'callable',
    name,
    isPublic,
    execute: executeRequest,
    createFunction: (createContext) =>
      onCall(runtimeOptions, (request: CallableRequest<unknown>) =>
        executeRequest(createContext(), createIncomingRequest(request)).catch((error: unknown) => {
          throw convertToHttpsError(convertToApiError(name, error));
        }),
      ),
  };
}

/** Wraps `handle` in authentication, the account status check, validation, the rate limit and error mapping. */
export function defineCallable<Name extends EndpointName>(
  name: Name,
  { handle, rateLimit, runtimeOptions = {}, ...accessOptions }: HandlerOptions<Name, RequestContext> & AccessOptions,
): CallableDefinition {
  return createDefinition({ name, isPublic: false }, runtimeOptions, async (serverContext, incomingRequest) => {
    const user = await authorizeCaller(serverContext, incomingRequest.session, accessOptions);
    const context = { ...createPublicContext(serverContext, incomingRequest), userId: user.id, user };
    const request = parseRequest(requestSchemas[name].request, incomingRequest.data);
    if (rateLimit) await enforceRateLimit(context, rateLimit, user.id);
    return handle(context, request);
  });
}

/** The same for a callable that needs no session. */
export function definePublicCallable<Name extends EndpointName>(
  name: Name,
  { handle, rateLimit, runtimeOptions = {} }: HandlerOptions<Name, PublicRequestContext>,
): CallableDefinition {
  return createDefinition({ name, isPublic: true }, runtimeOptions, async (serverContext, incomingRequest) => {
    const context = createPublicContext(serverContext, incomingRequest);
    const request = parseRequest(requestSchemas[name].request, incomingRequest.data);
    if (rateLimit) {
      await enforceRateLimit(context, rateLimit, createKeyedHash(context, 'ip', getNetworkId(context.ipAddress)));
    }
    return handle(context, request);
  });
}
