import type { EndpointName } from '@nearlight/common';
import { onSchedule } from 'firebase-functions/scheduler';
import type { ServerContext } from './context';

interface BaseDefinition {
  name: string;
  createFunction: (createContext: () => ServerContext) => unknown;
}

/** A callable request, after the Functions runtime has verified its ID token. */
export interface IncomingRequest {
  data: unknown;
  session: { userId: string; signInProvider: string; isModerator: boolean } | null;
  ipAddress: string;
}

export interface CallableDefinition extends BaseDefinition {
  kind: 'callable';
  name: EndpointName;
  isPublic: boolean;
  /** Runs the whole wrapper and the handler. Rejects only with an ApiError. */
  execute: (context: ServerContext, request: IncomingRequest) => Promise<unknown>;
}

interface JobOptions {
  intervalMinutes: number;
  run: (context: ServerContext) => Promise<unknown>;
}

export interface JobDefinition extends BaseDefinition, JobOptions {
  kind: 'job';
}

interface CustomDefinition extends BaseDefinition {
  kind: 'custom';
}

export type FunctionDefinition = CallableDefinition | JobDefinition | CustomDefinition;

const JOB_TIMEOUT_SECONDS = 540;

export function defineJob(name: string, { intervalMinutes, run }: JobOptions): JobDefinition {
  const options = { schedule: `every ${intervalMinutes} minutes`, timeoutSeconds: JOB_TIMEOUT_SECONDS };
  return {
    kind: 'job',
    name,
    intervalMinutes,
    run,
    createFunction: (createContext) =>
      onSchedule(options, async () => {
        await run(createContext());
      }),
  };
}

/** For a Firestore trigger or a plain HTTP function. Call `createContext` once in each invocation. */
export function defineFunction(name: string, createFunction: BaseDefinition['createFunction']): FunctionDefinition {
  return { kind: 'custom', name, createFunction };
}
