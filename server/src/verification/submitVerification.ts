import {
  ApiError,
  getRecentRetryTimes,
  isUnexpired,
  type ApiResponse,
  type ParsedRequest,
  type Verification,
  type VerificationChallenge,
  type VerificationFailure,
} from '@nearlight/common';
import { getUsers } from '../account/collections';
import { getCurrentUser } from '../account/getCurrentUser';
import type { RequestContext } from '../core/context';
import { logError } from '../core/errors';
import { purgeUnusedUploads } from '../media/deleteMedia';
import { readVerificationFrame } from '../media/unusedUpload';
import { getVerifications, readVerification } from './collections';
import { finishCheck } from './finishCheck';

type SubmitRequest = ParsedRequest<'submitVerification'>;

/** Consumes the challenge and makes the state pending. `challenge` is null for a retried request. */
function beginCheck(
  context: RequestContext,
  { challengeId, depthGrid }: SubmitRequest,
): Promise<{ verification: Verification; challenge: VerificationChallenge | null }> {
  const { database, userId, now } = context;
  return database.runTransaction(async (transaction) => {
    const [user, stored] = await Promise.all([
      getCurrentUser(context, transaction),
      readVerification(context, transaction),
    ]);
    if (stored.submittedChallengeId === challengeId) return { verification: stored, challenge: null };
    const { challenge } = stored;
    if (challenge?.id !== challengeId || !isUnexpired(challenge, now)) {
      throw new ApiError('challengeExpired', `Challenge ${challengeId} is unknown or expired.`);
    }
    if (challenge.method === 'depth' && depthGrid === null) {
      throw new ApiError('invalidRequest', 'depthGrid is required for method=depth.', { field: 'depthGrid' });
    }

    const recentRetryTimes = getRecentRetryTimes(stored.retryTimes, now);
    const verification = {
      ...stored,
      challenge: null,
      submittedChallengeId: challengeId,
      pendingSince: now,
      failure: null,
      retryTimes: user.verificationState === 'failed' ? [...recentRetryTimes, now] : recentRetryTimes,
    };
    transaction.set(getVerifications(database).doc(userId), verification);
    transaction.update(getUsers(database).doc(userId), { verificationState: 'pending' });
    return { verification, challenge };
  });
}

async function runCheck(
  context: RequestContext,
  { poses }: VerificationChallenge,
  { frameKeys, depthGrid }: SubmitRequest,
): Promise<VerificationFailure | null> {
  try {
    const frames = await Promise.all(
      poses.map(async (pose, index) => ({ pose, bytes: await readVerificationFrame(context, frameKeys[index] ?? '') })),
    );
    return await context.adapters.checkFace({ frames, depthGrid });
  } catch (error) {
    // An ApiError is an unusable key, which is no fault of the server.
    if (!(error instanceof ApiError)) logError('checkFace', error);
    return 'interrupted';
  }
}

export async function submitVerification(
  context: RequestContext,
  request: SubmitRequest,
): Promise<ApiResponse<'submitVerification'>> {
  const { verification, challenge } = await beginCheck(context, request);
  if (challenge === null) return { verification };

  const failure = await runCheck(context, challenge, request);
  // The frames are deleted before the result is stored, so that a visible result implies their deletion.
  await purgeUnusedUploads(context, context.userId, 'verification');
  return { verification: await finishCheck(context, verification, failure) };
}
