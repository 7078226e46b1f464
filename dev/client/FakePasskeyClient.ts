import { readSavedState, writeSavedState } from '@nearlight/client/src/core/savedState';
import {
  PasskeyError,
  type PasskeyClient,
  type PasskeyFailure,
} from '@nearlight/client/src/services/auth/PasskeyClient';
import { callDevServer, softwareCredentialSchema } from '../devApi';
import { DEV_HOST } from './devHost';

const STORAGE_KEY = 'nearlight-dev/passkey';

interface FakePasskeyState {
  isSupported: boolean;
  /** Makes every prompt fail. */
  failure: PasskeyFailure | null;
}

export interface FakePasskeyClient extends PasskeyClient {
  setState(state: Partial<FakePasskeyState>): void;
}

/** Holds one passkey, and confirms every prompt at once. The dev server signs, since Hermes has no ECDSA. */
export function createFakePasskeyClient(): FakePasskeyClient {
  const state: FakePasskeyState = { isSupported: false, failure: null };

  function startPrompt() {
    if (state.failure) throw new PasskeyError(state.failure);
    return readSavedState(STORAGE_KEY, softwareCredentialSchema);
  }

  return {
    setState: (nextState) => void Object.assign(state, nextState),
    isSupported: () => state.isSupported,

    async createCredential(options) {
      const savedCredential = await startPrompt();
      if (savedCredential && options.excludedCredentialIds.includes(savedCredential.credentialId)) {
        throw new PasskeyError('alreadyRegistered');
      }
      const { credential, attestation } = await callDevServer(DEV_HOST, 'createPasskeyCredential', options);
      await writeSavedState(STORAGE_KEY, credential);
      return attestation;
    },

    async createAssertion(options) {
      const credential = await startPrompt();
      if (credential === null) throw new PasskeyError('noCredential');
      return callDevServer(DEV_HOST, 'createPasskeyAssertion', { options, credential });
    },
  };
}
