import type { ApiRequest, ApiResponse, EndpointName, User } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import type { PublicRequestContext, RequestContext } from '../src/core/context';
import type { CallableDefinition } from '../src/core/functionDefinition';
import { functionDefinitions } from '../src/functionDefinitions';
import { createTestAdapters } from './adapters';
import { database } from './database';

/** Also serves as the ServerContext of a job. Override `now` to set the clock. */
export function createPublicContext(overrides: Partial<PublicRequestContext> = {}): PublicRequestContext {
  return {
    database,
    adapters: createTestAdapters(),
    now: Date.now(),
    requestId: randomUUID(),
    ipAddress: '192.0.2.1',
    ...overrides,
  };
}

/** Passing one context to a handler twice is a retried request. */
export function createContext(user: User, overrides: Partial<PublicRequestContext> = {}): RequestContext {
  return { ...createPublicContext(overrides), userId: user.id, user };
}

export const callableDefinitions = functionDefinitions.filter(
  (definition): definition is CallableDefinition => definition.kind === 'callable',
);

interface CallOptions extends Partial<PublicRequestContext> {
  isModerator?: boolean;
  signInProvider?: string;
}

/** Calls a callable in this process through its whole wrapper. A null `caller` is signed out. */
export async function callFunction<Name extends EndpointName>(
  name: Name,
  caller: Pick<User, 'id'> | null,
  request: ApiRequest<Name>,
  { isModerator = false, signInProvider = 'custom', ...overrides }: CallOptions = {},
): Promise<ApiResponse<Name>> {
  const definition = callableDefinitions.find((candidate) => candidate.name === name);
  if (definition === undefined) throw new Error(`Callable ${name} is not registered.`);
  const context = createPublicContext(overrides);
  const response = await definition.execute(context, {
    data: { ...request, requestId: context.requestId },
    session: caller && { userId: caller.id, signInProvider, isModerator },
    ipAddress: context.ipAddress,
  });
  return response as ApiResponse<Name>;
}
