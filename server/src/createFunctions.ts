import { getApps, initializeApp } from 'firebase-admin/app';
import type { ServerAdapters } from './adapters/serverAdapters';
import { createServerContext } from './core/context';
import { functionDefinitions } from './functionDefinitions';

/**
 * Returns every Cloud Function by name. `createAdapters` runs when an instance starts serving, because
 * secrets are absent while the Firebase CLI loads the module to list its functions.
 */
export function createFunctions(createAdapters: () => ServerAdapters): Record<string, unknown> {
  if (getApps().length === 0) initializeApp();
  let adapters: ServerAdapters | undefined;
  const createContext = () => createServerContext((adapters ??= createAdapters()), Date.now());
  return Object.fromEntries(
    functionDefinitions.map(({ name, createFunction }) => [name, createFunction(createContext)]),
  );
}
