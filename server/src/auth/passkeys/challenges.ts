import { ApiError, PASSKEY_CHALLENGE_LIFETIME_MS } from '@nearlight/common';
import { randomBytes } from 'node:crypto';
import { deleteInBatches } from '../../core/batches';
import type { ServerContext } from '../../core/context';
import { getPasskeyChallenges, hashDocumentId } from './collections';

/** `userId` is the user who is registering, or null for a sign-in. */
export async function issueChallenge({ database, now }: ServerContext, userId: string | null): Promise<string> {
  const challenge = randomBytes(32).toString('base64url');
  await getPasskeyChallenges(database)
    .doc(hashDocumentId(challenge))
    .create({ userId, expiresAt: now + PASSKEY_CHALLENGE_LIFETIME_MS });
  return challenge;
}

/** Deletes the challenge before its response is verified, so that it allows one attempt. */
export function consumeChallenge(context: ServerContext, challenge: string, userId: string | null): Promise<void> {
  const reference = getPasskeyChallenges(context.database).doc(hashDocumentId(challenge));
  return context.database.runTransaction(async (transaction) => {
    const storedChallenge = (await transaction.get(reference)).data();
    if (storedChallenge?.userId !== userId || storedChallenge.expiresAt <= context.now) {
      throw new ApiError('passkeyChallengeExpired', 'challenge is used, expired, or was issued for another purpose.');
    }
    transaction.delete(reference);
  });
}

export async function purgePasskeyChallenges({ database, now }: ServerContext): Promise<void> {
  await deleteInBatches(getPasskeyChallenges(database).where('expiresAt', '<=', now));
}
