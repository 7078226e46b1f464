import { signInWithCustomToken } from 'firebase/auth';
import { callApi } from '../../core/callApi';
import { updatePasskeys } from '../../stores/auth/passkeyStore';
import { getServices } from '../services';

export function arePasskeysSupported(): boolean {
  return getServices().passkeyClient.isSupported();
}

export async function signInWithPasskey(): Promise<void> {
  const { auth, passkeyClient } = getServices();
  const options = await callApi('startPasskeySignIn', {});
  const assertion = await passkeyClient.createAssertion(options);
  const { customToken } = await callApi('finishPasskeySignIn', { challenge: options.challenge, assertion });
  await signInWithCustomToken(auth, customToken);
}

export async function registerPasskey(): Promise<void> {
  const options = await callApi('startPasskeyRegistration', {});
  const attestation = await getServices().passkeyClient.createCredential(options);
  const { passkey } = await callApi('finishPasskeyRegistration', { challenge: options.challenge, attestation });
  updatePasskeys((passkeys) => [...passkeys.filter(({ id }) => id !== passkey.id), passkey]);
}

export async function loadPasskeys(): Promise<void> {
  const { passkeys } = await callApi('listPasskeys', {});
  updatePasskeys(() => passkeys);
}

export async function deletePasskey(passkeyId: string): Promise<void> {
  await callApi('deletePasskey', { passkeyId });
  updatePasskeys((passkeys) => passkeys.filter(({ id }) => id !== passkeyId));
}
