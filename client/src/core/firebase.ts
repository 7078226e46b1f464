import * as SecureStore from 'expo-secure-store';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type FirestoreSettings } from 'firebase/firestore';
import type { Backend } from './backend';
import type { Config } from './config';
import { isNewInstallation } from './savedState';

/** SecureStore keys allow only letters, digits, ".", "-" and "_"; Firebase's contain ":" and brackets. */
function encodeKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

/** Keeps the session's tokens in the Keychain or Keystore. */
export function createSecurePersistence(): Persistence {
  // A push can launch the app while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return getReactNativePersistence({
    async getItem(key) {
      // The Keychain outlives the app's deletion, which would sign a new installation in to the previous account.
      if (await isNewInstallation()) await SecureStore.deleteItemAsync(encodeKey(key), options);
      return SecureStore.getItemAsync(encodeKey(key), options);
    },
    setItem: (key, value) => SecureStore.setItemAsync(encodeKey(key), value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key), options),
  });
}

export function createFirebase(
  options: Config['firebase'],
  persistence = createSecurePersistence(),
  firestoreSettings: FirestoreSettings = {},
): Pick<Backend, 'auth' | 'firestore'> {
  const app = initializeApp(options);
  return { auth: initializeAuth(app, { persistence }), firestore: initializeFirestore(app, firestoreSettings) };
}
