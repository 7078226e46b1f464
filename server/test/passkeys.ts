import type { Passkey, User } from '@nearlight/common';
import { randomBytes } from 'node:crypto';
import { getPasskeys, hashDocumentId } from '../src/auth/passkeys/collections';
import { callFunction } from './context';
import { database } from './database';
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

/** Stores a passkey that can be listed but has no key. */
export async function seedPasskey(user: Pick<User, 'id'>, overrides: Partial<Passkey>): Promise<void> {
  const credentialId = randomBytes(16).toString('base64url');
  const id = hashDocumentId(credentialId);
  const passkey = { id, providerName: null, createdAt: Date.now(), lastUsedAt: null, ...overrides };
  await getPasskeys(database)
    .doc(id)
    .set({ ...passkey, userId: user.id, credentialId, publicKey: '', signatureCounter: 0 });
}
