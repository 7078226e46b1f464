import { ApiError, type ApiResponse, type ParsedRequest } from '@nearlight/common';
import { getAuth } from 'firebase-admin/auth';
import type { QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { timingSafeEqual } from 'node:crypto';
import { getUsers } from '../account/collections';
import { inheritFromFormerAccounts } from '../account/inheritance';
import type { PublicRequestContext } from '../core/context';
import { isRateLimitReached, readRateLimitUsage, recordRateLimitUse } from '../core/rateLimit';
import { getSignInCodes, type SignInCode } from './collections';
import { createEmailIdentity } from './emailIdentity';
import { resolveAccount } from './resolveAccount';
import { hashRequester, hashSignInCode } from './signInCode';
import { MAX_ATTEMPTS_PER_CODE, WRONG_GUESS_LIMIT } from './signInLimits';

/** Returns the one code that a guess is compared with: the caller's own, or else the newest of the address. */
async function readCode(
  { database, requestId, now }: PublicRequestContext,
  transaction: Transaction,
  emailHash: string,
  requesterHash: string,
): Promise<QueryDocumentSnapshot<SignInCode>> {
  const { docs } = await transaction.get(getSignInCodes(database).where('emailHash', '==', emailHash));
  const usableCodes = docs
    .filter((code) => code.data().expiresAt > now && (code.data().redemption?.requestId ?? requestId) === requestId)
    .sort((codeA, codeB) => codeB.data().expiresAt - codeA.data().expiresAt);
  const code = usableCodes.find((candidate) => candidate.data().requesterHash === requesterHash) ?? usableCodes[0];
  // A used code gives the same response as an absent one, so that a sign-in by the address is not revealed.
  if (code === undefined) throw new ApiError('codeExpired', 'The address has no unused, unexpired code.');
  return code;
}

function getAttemptLimit(isRequester: boolean, isGuessLimitReached: boolean): number {
  if (!isGuessLimitReached) return MAX_ATTEMPTS_PER_CODE;
  return isRequester ? 1 : 0;
}

async function requireUndeletedUser({ database }: PublicRequestContext, transaction: Transaction, userId: string) {
  const user = (await transaction.get(getUsers(database).doc(userId))).data();
  if (user === undefined || user.status === 'deleted') {
    throw new ApiError('accountDeleted', 'The account that this code opened is deleted.');
  }
}

/** Uses the code and returns the id of its account, or counts a wrong guess and returns null. */
async function redeemCode(
  context: PublicRequestContext,
  transaction: Transaction,
  { email, code, requesterId, ...accountOptions }: ParsedRequest<'verifySignInCode'>,
): Promise<string | null> {
  const identity = createEmailIdentity(context, email);
  const requesterHash = hashRequester(context, requesterId);
  const [snapshot, guessUsage] = await Promise.all([
    readCode(context, transaction, identity.emailHash, requesterHash),
    readRateLimitUsage(context, transaction, WRONG_GUESS_LIMIT, identity.emailHash),
  ]);
  const storedCode = snapshot.data();

  // The requester has a counter of their own, so that another caller's guesses cannot invalidate the code.
  const isRequester = storedCode.requesterHash === requesterHash;
  const counterField = isRequester ? 'failedAttemptCount' : 'foreignAttemptCount';
  const limit = getAttemptLimit(isRequester, isRateLimitReached(guessUsage));
  if (storedCode[counterField] >= limit) {
    throw new ApiError('codeAttemptsExceeded', `The code has ${counterField} >= ${limit}.`, { limit });
  }

  const codeHash = hashSignInCode(context, identity.address, code);
  if (!timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(codeHash))) {
    transaction.update(snapshot.ref, { [counterField]: storedCode[counterField] + 1 });
    if (!isRateLimitReached(guessUsage)) recordRateLimitUse(context, transaction, guessUsage);
    return null;
  }

  if (storedCode.redemption !== null) {
    await requireUndeletedUser(context, transaction, storedCode.redemption.userId);
    return storedCode.redemption.userId; // Retried request.
  }
  const userId = await resolveAccount(context, transaction, identity, accountOptions);
  transaction.update(snapshot.ref, { redemption: { requestId: context.requestId, userId } });
  return userId;
}

export async function verifySignInCode(
  context: PublicRequestContext,
  request: ParsedRequest<'verifySignInCode'>,
): Promise<ApiResponse<'verifySignInCode'>> {
  const userId = await context.database.runTransaction((transaction) => redeemCode(context, transaction, request));
  if (userId === null) throw new ApiError('codeInvalid', 'code does not match.');
  // No session exists before this has completed, so a failure cannot skip it.
  await inheritFromFormerAccounts(context, userId);
  return { customToken: await getAuth().createCustomToken(userId) };
}
