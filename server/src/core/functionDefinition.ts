import type { EndpointName, PlainRouteName } from '@nearlight/common';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import type { ServerContext } from './context';

/** A callable request, after the Functions runtime has verified its ID token. */
export interface IncomingRequest {
  data: unknown;
  session: { userId: string; signInProvider: string; isModerator: boolean } | null;
  ipAddress: string;
  /** The web pages send none. */
  appVersion?: string;
}

export interface CallableDefinition {
  kind: 'callable';
  name: EndpointName;
  isPublic: boolean;
  /** Runs the whole wrapper and the handler. Rejects only with an ApiError. */
  execute: (context: ServerContext, request: IncomingRequest) => Promise<unknown>;
}

export interface RouteDefinition {
  kind: 'route';
  name: PlainRouteName;
  handle: (context: ServerContext, request: Request, response: Response) => Promise<void>;
}

export interface JobDefinition {
  kind: 'job';
  name: string;
  intervalMinutes: number;
  run: (context: ServerContext) => Promise<unknown>;
}

interface StandaloneDefinition {
  kind: 'standalone';
  name: string;
  createFunction: (createContext: () => ServerContext) => unknown;
}

export type FunctionDefinition = CallableDefinition | RouteDefinition | JobDefinition | StandaloneDefinition;

/** A plain HTTP route at getEndpointPath(name). An error in `handle` is logged, and gets a 5xx status. */
export function defineRoute(name: PlainRouteName, handle: RouteDefinition['handle']): RouteDefinition {
  return { kind: 'route', name, handle };
}

export function defineJob(name: string, options: Pick<JobDefinition, 'intervalMinutes' | 'run'>): JobDefinition {
  return { kind: 'job', name, ...options };
}

/**
 * A function that is deployed by itself, such as a Firestore trigger. Each one takes part of the project's CPU quota.
 * Call `createContext` once in each invocation.
 */
export function defineFunction(
  name: string,
  createFunction: StandaloneDefinition['createFunction'],
): StandaloneDefinition {
  return { kind: 'standalone', name, createFunction };
}
