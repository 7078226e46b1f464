import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

export interface Services {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The URL to which a function's name is appended. */
  functionsUrl: string;
}

let currentServices: Services | undefined;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (currentServices === undefined) throw new Error('getServices was called before setServices.');
  return currentServices;
}

/** Returns null while signed out. */
export function getModeratorId(): string | null {
  return getServices().auth.currentUser?.uid ?? null;
}
