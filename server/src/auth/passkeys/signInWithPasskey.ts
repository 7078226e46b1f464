import { ApiError, type ApiResponse, type ParsedRequest } from '@nearlight/common';
import { getAuth } from 'firebase-admin/auth';
import { getUsers } from '../../account/collections';
import type { PublicRequestContext } from '../../core/context';
import { consumeChallenge, issueChallenge } from './challenges';
import { getPasskeys, hashDocumentId } from './collections';

export async function startPasskeySignIn(context: PublicRequestContext): Promise<ApiResponse<'startPasskeySignIn'>> {
  const { relyingPartyId } = context.adapters.config.passkeys;
  return { challenge: await issueChallenge(context, null), relyingPartyId };
}

export async function finishPasskeySignIn(
  context: PublicRequestContext,
  { challenge, assertion }: ParsedRequest<'finishPasskeySignIn'>,
): Promise<ApiResponse<'finishPasskeySignIn'>> {
  const { database, adapters, now } = context;
  await consumeChallenge(context, challenge, null);
  // Loaded on use, to keep the library out of the other functions' cold start.
  const { verifyAssertion } = await import('./webAuthn');
  const reference = getPasskeys(database).doc(hashDocumentId(assertion.credentialId));

  const userId = await database.runTransaction(async (transaction) => {
    const passkey = (await transaction.get(reference)).data();
    const user = passkey && (await transaction.get(getUsers(database).doc(passkey.userId))).data();
    if (passkey === undefined || user === undefined || user.status === 'deleted') {
      throw new ApiError('passkeyUnknown', 'credentialId belongs to no account.');
    }
    const signatureCounter = await verifyAssertion(adapters.config.passkeys, challenge, assertion, passkey);
    transaction.update(reference, { signatureCounter, lastUsedAt: now });
    return user.id;
  });
  return { customToken: await getAuth().createCustomToken(userId) };
}
