import type { User } from '@nearlight/common';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { ServerAdapters } from '../adapters/serverAdapters';

/** What a job or trigger receives. */
export interface ServerContext {
  database: Firestore;
  adapters: ServerAdapters;
  /** The time at which the invocation started. Handlers read no other clock. */
  now: number;
}

/** What a callable that needs no session receives. */
export interface PublicRequestContext extends ServerContext {
  /** Made by the client, and the same on every retry of one request. */
  requestId: string;
  ipAddress: string;
}

export interface RequestContext extends PublicRequestContext {
  userId: string;
  user: User;
}

export function createServerContext(adapters: ServerAdapters, now: number): ServerContext {
  return { database: getFirestore(), adapters, now };
}
