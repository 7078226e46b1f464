import { createDevicePasskeyClient } from '@nearlight/client/src/services/auth/createDevicePasskeyClient';
import type { PasskeyClient } from '@nearlight/client/src/services/auth/PasskeyClient';
import { useDevSettings } from './devSettings';

/** Delegates to the authenticator that is selected in the dev menu. */
export function createSelectedPasskeyClient(fakeClient: PasskeyClient): PasskeyClient {
  async function getClient(): Promise<PasskeyClient> {
    if (useDevSettings.getState().passkeyMode !== 'device') return fakeClient;
    // Imported on use, because a browser lacks its native module.
    return createDevicePasskeyClient(await import('react-native-passkeys'));
  }

  return {
    isSupported: () => useDevSettings.getState().passkeyMode !== 'unsupported',
    createCredential: async (options) => (await getClient()).createCredential(options),
    createAssertion: async (options) => (await getClient()).createAssertion(options),
  };
}
