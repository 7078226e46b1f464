import { onAuthStateChanged } from 'firebase/auth';
import * as z from 'zod';
import { deleteSavedAccounts, openAccountStores } from '../../core/accountStore';
import { useAuthStore } from '../../core/authStore';
import { restoreClock } from '../../core/clock';
import { logError } from '../../core/logError';
import { readSavedState, USER_ID_KEY, writeSavedState } from '../../core/savedState';
import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { restoreLanguage } from '../../stores/account/languageStore';
import { useSessionStore } from '../../stores/account/sessionStore';
import { restorePendingSignIn } from '../../stores/auth/pendingSignInStore';
import { deleteAllMediaFiles } from '../media/mediaFiles';
import { getServices } from '../services';
import { startActiveSessionListeners, startUserListener } from './sessionListeners';

type StartListeners = (userId: string) => Unsubscribe;

/** Runs `startListeners` for as long as the account's status is active. */
function runWhileActive(startListeners: () => Unsubscribe): Unsubscribe {
  let stopListeners: Unsubscribe | undefined;
  const isActive = (state = useSessionStore.getState()) => state.user?.status === 'active';

  const unsubscribe = useSessionStore.subscribe((state, previousState) => {
    if (isActive(state) === isActive(previousState)) return;
    stopListeners?.();
    stopListeners = isActive(state) ? startListeners() : undefined;
  });
  if (isActive()) stopListeners = startListeners();
  return combineSubscriptions([unsubscribe, () => stopListeners?.()]);
}

/** Loads the saved state of `userId` and starts its listeners. The result closes the account and keeps that state. */
async function openAccount(userId: string, startAreaListeners: StartListeners): Promise<Unsubscribe> {
  const closeStores = await openAccountStores(userId);
  const abortController = new AbortController();
  useAuthStore.setState({ isRestored: true, userId, sessionSignal: abortController.signal });

  return combineSubscriptions([
    startUserListener(userId),
    runWhileActive(() => combineSubscriptions([startActiveSessionListeners(userId), startAreaListeners(userId)])),
    () => abortController.abort(),
    () => useAuthStore.setState({ userId: null, sessionSignal: undefined }),
    closeStores,
  ]);
}

async function deleteAccountData(): Promise<void> {
  await Promise.all([deleteSavedAccounts(), deleteAllMediaFiles()]);
}

// Account changes are asynchronous and must not interleave, also across a restart of the session.
let lastTransition = Promise.resolve();

function enqueueTransition(transition: () => Promise<void> | void): void {
  lastTransition = lastTransition.then(transition).catch((error) => logError('A session transition failed.', error));
}

/** Keeps the account stores and listeners in step with Firebase Auth. */
export function startSession(startAreaListeners: StartListeners): Unsubscribe {
  let closeAccount: Unsubscribe | undefined;

  async function switchAccount(userId: string | null) {
    if (closeAccount && userId === useAuthStore.getState().userId) return;
    closeAccount?.();
    closeAccount = undefined;
    if (userId !== (await readSavedState(USER_ID_KEY, z.string().nullable()))) await deleteAccountData();
    await writeSavedState(USER_ID_KEY, userId);
    if (userId !== null) closeAccount = await openAccount(userId, startAreaListeners);
    useAuthStore.setState({ isRestored: true });
  }

  // Firebase Auth validates a stored session over the network before it reports it, so the last account opens first.
  enqueueTransition(async () => {
    const [userId] = await Promise.all([
      readSavedState(USER_ID_KEY, z.string().nullable()),
      restoreLanguage(),
      restoreClock(),
    ]);
    // After restoreClock, on which its expiry depends.
    await restorePendingSignIn();
    if (userId !== null) closeAccount = await openAccount(userId, startAreaListeners);
  });

  const unsubscribeFromAuth = onAuthStateChanged(getServices().auth, (firebaseUser) => {
    enqueueTransition(() => switchAccount(firebaseUser?.uid ?? null));
  });

  return () => {
    unsubscribeFromAuth();
    useAuthStore.setState({ isRestored: false });
    enqueueTransition(() => {
      closeAccount?.();
      useAuthStore.setState({ isRestored: false });
    });
  };
}
