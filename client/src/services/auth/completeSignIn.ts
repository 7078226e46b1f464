import { signInWithCustomToken } from 'firebase/auth';
import { savePendingSignIn } from '../../stores/auth/pendingSignInStore';
import { getServices } from '../services';

/** Opens the session, and deletes the address that was saved for a mailed code. */
export async function completeSignIn(customToken: string): Promise<void> {
  await signInWithCustomToken(getServices().auth, customToken);
  await savePendingSignIn(null);
}
