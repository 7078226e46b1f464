import { SECOND_MS } from '@nearlight/common';
import { logError } from './logError';
import { getServices } from './services';
import type { Unsubscribe } from './subscriptions';

const CLEANUP_TIMEOUT_MS = 3 * SECOND_MS;

const cleanupTasks = new Set<() => Promise<unknown>>();

/** Registers a task that needs the session, such as unregistering the push token. It cannot prevent sign-out. */
export function runBeforeSignOut(task: () => Promise<unknown>): Unsubscribe {
  cleanupTasks.add(task);
  return () => cleanupTasks.delete(task);
}

/** Ends the session. The session's auth listener then deletes the account's data from the device. */
export async function signOut(): Promise<void> {
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, CLEANUP_TIMEOUT_MS);
    const results = [...cleanupTasks].map((task) => task().catch((error) => logError('Sign-out task failed.', error)));
    void Promise.all(results).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
  await getServices().auth.signOut();
}
