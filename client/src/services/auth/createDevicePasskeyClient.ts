import { PASSKEY_ALGORITHM_IDS, PASSKEY_CHALLENGE_LIFETIME_MS } from '@nearlight/common';
import type * as Passkeys from 'react-native-passkeys';
import { PasskeyError, type PasskeyClient, type PasskeyFailure } from './PasskeyClient';

// iOS names a failure in the error's code, Android in its message, and a browser in its name.
const FAILURE_PATTERNS: [PasskeyFailure, RegExp][] = [
  ['cancelled', /ERR_USER_CANCELLED|UserCancelled|NotAllowedError/],
  ['noCredential', /NoCredentials/],
  ['alreadyRegistered', /InvalidStateError/],
  // On iOS the library rejects before the prompt unless Face ID or Touch ID is enrolled and allowed for the app.
  ['noBiometrics', /ERR_BIOMETRIC/],
];

function convertError(error: unknown): PasskeyError {
  const description = error instanceof Error && 'code' in error ? `${error.code} ${error}` : String(error);
  const failure = FAILURE_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0];
  return new PasskeyError(failure ?? 'deviceError', { cause: error });
}

async function awaitPrompt<Credential>(prompt: Promise<Credential | null>): Promise<Credential> {
  const credential = await prompt.catch((error: unknown) => Promise.reject(convertError(error)));
  if (credential === null) throw new PasskeyError('cancelled');
  return credential;
}

/** Takes the library as an argument, because importing it throws where its native module is absent. */
export function createDevicePasskeyClient(
  passkeys: Pick<typeof Passkeys, 'isSupported' | 'create' | 'get'>,
): PasskeyClient {
  return {
    isSupported: passkeys.isSupported,

    async createCredential({ challenge, relyingPartyId, userHandle, userName, excludedCredentialIds }) {
      const { id, response } = await awaitPrompt(
        passkeys.create({
          challenge,
          rp: { id: relyingPartyId, name: 'Nearlight' },
          user: { id: userHandle, name: userName, displayName: userName },
          pubKeyCredParams: PASSKEY_ALGORITHM_IDS.map((alg) => ({ alg, type: 'public-key' })),
          excludeCredentials: excludedCredentialIds.map((credentialId) => ({ id: credentialId, type: 'public-key' })),
          authenticatorSelection: { residentKey: 'required', requireResidentKey: true, userVerification: 'required' },
          attestation: 'none',
          timeout: PASSKEY_CHALLENGE_LIFETIME_MS,
        }),
      );
      const { clientDataJSON, attestationObject } = response;
      return { credentialId: id, clientDataJSON, attestationObject };
    },

    async createAssertion({ challenge, relyingPartyId }) {
      const { id, response } = await awaitPrompt(
        passkeys.get({
          challenge,
          rpId: relyingPartyId,
          userVerification: 'required',
          timeout: PASSKEY_CHALLENGE_LIFETIME_MS,
        }),
      );
      const { clientDataJSON, authenticatorData, signature } = response;
      return { credentialId: id, clientDataJSON, authenticatorData, signature };
    },
  };
}
