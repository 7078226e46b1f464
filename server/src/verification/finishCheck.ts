import type { Verification, VerificationFailure } from '@nearlight/common';
import { getUsers } from '../account/collections';
import type { ServerContext } from '../core/context';
import { syncPresenceWithAccount } from '../pulse/presence';
import { getVerifications } from './collections';

/** Stores the result of the check that `pending` describes, unless that check already has one. */
export async function finishCheck(
  context: ServerContext,
  pending: Verification,
  failure: VerificationFailure | null,
): Promise<Verification> {
  const { database } = context;
  const reference = getVerifications(database).doc(pending.userId);
  const verification = await database.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    // The document is absent after an account deletion.
    if (stored === undefined) return pending;
    if (stored.pendingSince === null || stored.submittedChallengeId !== pending.submittedChallengeId) return stored;

    const isRefunded = (retryTime: number) => failure === 'interrupted' && retryTime === stored.pendingSince;
    const retryTimes = stored.retryTimes.filter((retryTime) => !isRefunded(retryTime));
    const hasDepthCheckFailed = stored.hasDepthCheckFailed || failure === 'noDepthRelief';
    const finished = { ...stored, pendingSince: null, failure, hasDepthCheckFailed, retryTimes };
    transaction.set(reference, finished);
    transaction.update(getUsers(database).doc(pending.userId), {
      verified: failure === null,
      verificationState: failure === null ? 'verified' : 'failed',
    });
    return finished;
  });
  if (failure === null) await syncPresenceWithAccount(context, pending.userId);
  return verification;
}
