import { ApiError, type ApiResponse, type ParsedRequest } from '@nearlight/common';
import { getAuth } from 'firebase-admin/auth';
import { timingSafeEqual } from 'node:crypto';
import type { PublicRequestContext } from '../core/context';
import { getSignInCodes, hashEmailAddress } from './collections';
import { resolveAccount } from './resolveAccount';
import { hashSignInCode } from './signInCode';

const MAX_ATTEMPTS_PER_CODE = 5;

/** Marks the code as used and returns true, or counts a failed attempt and returns false. */
function redeemCode(context: PublicRequestContext, email: string, code: string): Promise<boolean> {
  const { database, requestId, now } = context;
  const codeReference = getSignInCodes(database).doc(hashEmailAddress(context, email));

  return database.runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(codeReference)).data();
    // A used code gives the same answer as an absent one, so that a sign-in by the address is not revealed.
    if (
      storedCode === undefined ||
      storedCode.expiresAt <= now ||
      (storedCode.useRequestId ?? requestId) !== requestId
    ) {
      throw new ApiError('codeExpired', 'The address has no unused, unexpired code.');
    }
    if (storedCode.failedAttemptCount >= MAX_ATTEMPTS_PER_CODE) {
      throw new ApiError('codeAttemptsExceeded', `The code had ${MAX_ATTEMPTS_PER_CODE} failed attempts.`, {
        limit: MAX_ATTEMPTS_PER_CODE,
      });
    }
    const isMatch = timingSafeEqual(
      Buffer.from(storedCode.codeHash),
      Buffer.from(hashSignInCode(context, email, code)),
    );
    transaction.update(
      codeReference,
      isMatch ? { useRequestId: requestId } : { failedAttemptCount: storedCode.failedAttemptCount + 1 },
    );
    return isMatch;
  });
}

export async function verifySignInCode(
  context: PublicRequestContext,
  { email, code, timeZone }: ParsedRequest<'verifySignInCode'>,
): Promise<ApiResponse<'verifySignInCode'>> {
  if (!(await redeemCode(context, email, code))) throw new ApiError('codeInvalid', 'code does not match.');
  const userId = await resolveAccount(context, hashEmailAddress(context, email), timeZone);
  return { customToken: await getAuth().createCustomToken(userId) };
}
