import {
  ApiError,
  getRetryAllowance,
  MINUTE_MS,
  VERIFICATION_RETRIES_PER_DAY,
  type ApiResponse,
  type HeadPose,
  type ParsedRequest,
  type User,
  type Verification,
} from '@nearlight/common';
import { randomInt } from 'node:crypto';
import { getCurrentUser } from '../account/getCurrentUser';
import type { RequestContext } from '../core/context';
import { deriveDocumentId } from '../core/identifiers';
import { getVerifications, readVerification } from './collections';

/** Equals the lifetime of an uploaded frame, so every frame of a valid submission still exists. */
export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** Returns one of six sequences that start at the front, hold both turns, and never repeat a pose twice in a row. */
export function createRandomPoses(): HeadPose[] {
  const [firstTurn, secondTurn] = randomInt(2) === 0 ? (['left', 'right'] as const) : (['right', 'left'] as const);
  switch (randomInt(3)) {
    case 0:
      return ['front', firstTurn, secondTurn, firstTurn];
    case 1:
      return ['front', firstTurn, secondTurn, 'front'];
    default:
      return ['front', firstTurn, 'front', secondTurn];
  }
}

function assertCanStart(user: User, { retryTimes }: Verification, now: number): void {
  if (user.verified) throw new ApiError('alreadyVerified', `User ${user.id} is verified.`);
  if (user.verificationState === 'pending') {
    throw new ApiError('verificationPending', `User ${user.id} has verificationState=pending.`);
  }
  const { availableAt } = getRetryAllowance(retryTimes, now);
  if (availableAt !== null) {
    throw new ApiError('verificationRetriesUsed', `User ${user.id} has no retry left.`, {
      limit: VERIFICATION_RETRIES_PER_DAY,
      retryAfterMs: availableAt - now,
    });
  }
}

export function startVerification(
  context: RequestContext,
  request: ParsedRequest<'startVerification'>,
): Promise<ApiResponse<'startVerification'>> {
  const { database, userId, now } = context;
  return database.runTransaction(async (transaction) => {
    const [user, verification] = await Promise.all([
      getCurrentUser(context, transaction),
      readVerification(context, transaction),
    ]);
    assertCanStart(user, verification, now);
    const id = deriveDocumentId(context);
    if (id === verification.submittedChallengeId)
      throw new ApiError('challengeExpired', `Challenge ${id} was submitted.`);

    // An unsubmitted challenge passes its poses on, so that restarting cannot select a prepared sequence.
    const poses = verification.challenge?.poses ?? createRandomPoses();
    // A sensor that reads this face badly must not use up every retry.
    const method = verification.hasDepthCheckFailed ? 'selfie' : request.method;
    const challenge = { id, method, poses, expiresAt: now + CHALLENGE_LIFETIME_MS };
    transaction.set(getVerifications(database).doc(userId), { ...verification, challenge });
    return { challenge };
  });
}
