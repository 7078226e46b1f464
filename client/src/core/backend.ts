import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Config } from './config';

/** The Firebase project that the entry point has connected to. */
export interface Backend {
  config: Config;
  auth: Auth;
  firestore: Firestore;
}

let currentBackend: Backend | null = null;

export function setBackend(backend: Backend): void {
  currentBackend = backend;
}

export function getBackend(): Backend {
  if (!currentBackend) throw new Error('getBackend was called before createApp.');
  return currentBackend;
}
