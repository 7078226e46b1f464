import { getApps, initializeApp } from 'firebase-admin/app';
import type { ServerAdapters } from './adapters/serverAdapters';
import { createServerContext } from './core/context';
import { createHttpFunction } from './core/httpFunctions';
import { createJobFunctions } from './core/jobFunctions';
import { functionDefinitions } from './functionDefinitions';

/**
 * Returns every Cloud Function by name. `createAdapters` runs when an instance starts, so invalid configuration fails
 * the deployment. It does not run while the Firebase CLI loads the module, without secrets, to list its functions.
 */
export function createFunctions(createAdapters: () => ServerAdapters): Record<string, unknown> {
  if (getApps().length === 0) initializeApp();
  // Cloud Run sets K_SERVICE in every instance.
  let adapters = process.env.K_SERVICE === undefined ? undefined : createAdapters();
  const createContext = () => createServerContext((adapters ??= createAdapters()), Date.now());

  const routes = functionDefinitions.filter(
    (definition) => definition.kind === 'callable' || definition.kind === 'route',
  );
  const jobs = functionDefinitions.filter((definition) => definition.kind === 'job');
  const standaloneFunctions = functionDefinitions.filter((definition) => definition.kind === 'standalone');
  return {
    api: createHttpFunction('api', routes, createContext),
    media: createHttpFunction('media', routes, createContext),
    verification: createHttpFunction('verification', routes, createContext),
    ...createJobFunctions(jobs, createContext),
    ...Object.fromEntries(standaloneFunctions.map(({ name, createFunction }) => [name, createFunction(createContext)])),
  };
}
