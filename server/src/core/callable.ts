import {
  ApiError,
  appVersionSchema,
  endpoints,
  getHttpFunctionName,
  idSchema,
  isVersionBelow,
  type ApiResponse,
  type EmptyObject,
  type EndpointName,
  type ParsedRequest,
} from '@nearlight/common';
import * as z from 'zod';
import { authorizeCaller, type AccessOptions } from './authorization';
import { createCallLimiter } from './callLimiter';
import type { PublicRequestContext, RequestContext, ServerContext } from './context';
import { convertToApiError, createValidationError } from './errors';
import type { CallableDefinition, IncomingRequest } from './functionDefinition';
import { getNetworkId } from './getNetworkId';
import { createKeyedHash } from './identifiers';
import { enforceRateLimit, type RateLimit } from './rateLimit';
import { checkDataSize, REQUEST_LIMITS } from './requestSize';

/** A handler whose response is empty returns nothing. */
export type HandlerResult<Name extends EndpointName> =
  EmptyObject extends ApiResponse<Name> ? ApiResponse<Name> | void : ApiResponse<Name>;

interface HandlerOptions<Name extends EndpointName, Context> {
  handle: (context: Context, request: ParsedRequest<Name>) => Promise<HandlerResult<Name>>;
  /** Counts every call, by user, or by IP address for a public callable. recordRateLimitUse counts only successes. */
  rateLimit?: RateLimit;
  /** Replaces the default of createCallLimiter, for a callable whose calls are costly. */
  callsPerMinute?: number;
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

function checkAppVersion({ adapters }: ServerContext, { appVersion }: IncomingRequest): void {
  if (appVersion === undefined) return;
  const { minimumAppVersion } = adapters.config;
  if (isVersionBelow(parseRequest(appVersionSchema, appVersion), minimumAppVersion)) {
    throw new ApiError('appUpdateRequired', `appVersion=${appVersion} is below the minimum, ${minimumAppVersion}.`);
  }
}

function createDefinition(
  { name, isPublic, callsPerMinute }: Pick<CallableDefinition, 'name' | 'isPublic'> & { callsPerMinute?: number },
  run: CallableDefinition['execute'],
): CallableDefinition {
  const callLimiter = createCallLimiter(name, callsPerMinute);
  return {
    kind: 'callable',
    name,
    isPublic,
    async execute(context, request) {
      try {
        // These three checks come first, since they read no document.
        checkDataSize(request.data, REQUEST_LIMITS[getHttpFunctionName(name)]);
        checkAppVersion(context, request);
        const userId = isPublic ? undefined : request.session?.userId;
        callLimiter.countCall(userId ?? getNetworkId(request.ipAddress), context.now);
        // Parsing strips each field that the response schema does not name.
        return endpoints[name].response.parse((await run(context, request)) ?? {});
      } catch (error) {
        throw convertToApiError(name, error);
      }
    },
  };
}

/** Wraps `handle` in the size and version checks, the rate limits, authorization, validation and error mapping. */
export function defineCallable<Name extends EndpointName>(
  name: Name,
  { handle, rateLimit, callsPerMinute, ...accessOptions }: HandlerOptions<Name, RequestContext> & AccessOptions,
): CallableDefinition {
  return createDefinition({ name, isPublic: false, callsPerMinute }, async (serverContext, incomingRequest) => {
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
  { handle, rateLimit, callsPerMinute }: HandlerOptions<Name, PublicRequestContext>,
): CallableDefinition {
  return createDefinition({ name, isPublic: true, callsPerMinute }, async (serverContext, incomingRequest) => {
    const context = createPublicContext(serverContext, incomingRequest);
    const request = parseRequest(requestSchemas[name].request, incomingRequest.data);
    if (rateLimit) {
      await enforceRateLimit(context, rateLimit, createKeyedHash(context, 'ip', getNetworkId(context.ipAddress)));
    }
    return handle(context, request);
  });
}
