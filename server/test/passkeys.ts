import type { User } from '@nearlight/common';
import { callFunction } from './context';
import { createCredential, type ResponseOverrides, type SoftwareCredential } from './softwareAuthenticator';

/** Registers a passkey through both callables, and returns its private half. */
export async function registerPasskey(
  user: Pick<User, 'id'>,
  overrides?: ResponseOverrides,
): Promise<SoftwareCredential> {
  const options = await callFunction('startPasskeyRegistration', user, {});
  const { credential, attestation } = createCredential(options, overrides);
  await callFunction('finishPasskeyRegistration', user, { challenge: options.challenge, attestation });
  return credential;
}
