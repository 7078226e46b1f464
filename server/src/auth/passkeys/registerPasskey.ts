import { ApiError, MAX_PASSKEY_COUNT, type ApiResponse, type ParsedRequest } from '@nearlight/common';
import type { RequestContext } from '../../core/context';
import { getProfiles } from '../../profile/collections';
import { consumeChallenge, issueChallenge } from './challenges';
import { getPasskeys, hashDocumentId, type StoredPasskey } from './collections';

/** By AAGUID, the id that an authenticator reports for its make. It is unattested, and serves only as a label. */
const PROVIDER_NAMES: Record<string, string> = {
  'fbfc3007-154e-4ecc-8c0b-6e020557d7bd': 'Apple Passwords',
  'ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4': 'Google Password Manager',
  '53414d53-554e-4700-0000-000000000000': 'Samsung Pass',
  'bada5566-a7aa-401f-bd96-45619a55120d': '1Password',
  'd548826e-79b4-db40-a3d8-11116f7e8349': 'Bitwarden',
};

function assertBelowLimit(passkeyCount: number): void {
  if (passkeyCount < MAX_PASSKEY_COUNT) return;
  throw new ApiError('passkeyLimitReached', `The user has ${passkeyCount} passkeys.`, { limit: MAX_PASSKEY_COUNT });
}

export async function startPasskeyRegistration(
  context: RequestContext,
): Promise<ApiResponse<'startPasskeyRegistration'>> {
  const { database, adapters, userId } = context;
  const [passkeys, profile] = await Promise.all([
    getPasskeys(database).where('userId', '==', userId).get(),
    getProfiles(database).doc(userId).get(),
  ]);
  assertBelowLimit(passkeys.size);
  return {
    challenge: await issueChallenge(context, userId),
    relyingPartyId: adapters.config.passkeys.relyingPartyId,
    userHandle: Buffer.from(userId).toString('base64url'),
    userName: profile.data()?.displayName ?? 'Nearlight',
    excludedCredentialIds: passkeys.docs.map((snapshot) => snapshot.data().credentialId),
  };
}

export async function finishPasskeyRegistration(
  context: RequestContext,
  { challenge, attestation }: ParsedRequest<'finishPasskeyRegistration'>,
): Promise<ApiResponse<'finishPasskeyRegistration'>> {
  const { database, adapters, userId, now } = context;
  const reference = getPasskeys(database).doc(hashDocumentId(attestation.credentialId));
  const storedPasskey = (await reference.get()).data();
  if (storedPasskey?.userId === userId) return { passkey: storedPasskey }; // Retried request.

  await consumeChallenge(context, challenge, userId);
  // Loaded on use, to keep the library out of the other functions' cold start.
  const { verifyAttestation } = await import('./webAuthn');
  const { aaguid, ...key } = await verifyAttestation(adapters.config.passkeys, challenge, attestation);
  const passkey: StoredPasskey = {
    ...key,
    id: reference.id,
    userId,
    credentialId: attestation.credentialId,
    providerName: PROVIDER_NAMES[aaguid] ?? null,
    createdAt: now,
    lastUsedAt: null,
  };

  await database.runTransaction(async (transaction) => {
    assertBelowLimit((await transaction.get(getPasskeys(database).where('userId', '==', userId))).size);
    if ((await transaction.get(reference)).exists) throw new ApiError('passkeyInvalid', 'credentialId is in use.');
    transaction.create(reference, passkey);
  });
  return { passkey };
}
