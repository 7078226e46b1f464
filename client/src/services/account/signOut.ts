import { getServices } from '../services';

/** Ends the session. The session's auth listener then deletes the account's data from the device. */
export function signOut(): Promise<void> {
  return getServices().auth.signOut();
}
