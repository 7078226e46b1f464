import { ApiError, HOUR_MS, SIGN_IN_CODE_LIFETIME_MS, type ParsedRequest } from '@nearlight/common';
import type { PublicRequestContext } from '../core/context';
import { logError } from '../core/errors';
import { readRateLimitUsage, recordRateLimitUse, type RateLimit } from '../core/rateLimit';
import { getSignInCodes, hashEmailAddress } from './collections';
import { generateSignInCode, hashSignInCode } from './signInCode';
import { createSignInMail } from './signInMail';

const ADDRESS_RATE_LIMIT: RateLimit = { name: 'codesPerAddress', limit: 5, windowMs: HOUR_MS };

/** Reads no account, so neither the response nor its timing shows whether the address has one. */
export async function requestSignInCode(
  context: PublicRequestContext,
  { email, locale }: ParsedRequest<'requestSignInCode'>,
): Promise<void> {
  const { database, adapters, requestId, now } = context;
  const emailHash = hashEmailAddress(context, email);
  const codeReference = getSignInCodes(database).doc(emailHash);
  const code = generateSignInCode();

  const isRetry = await database.runTransaction(async (transaction) => {
    const [storedCode, rateLimitUsage] = await Promise.all([
      transaction.get(codeReference),
      readRateLimitUsage(context, transaction, ADDRESS_RATE_LIMIT, emailHash),
    ]);
    if (storedCode.data()?.issueRequestId === requestId) return true;
    recordRateLimitUse(context, transaction, rateLimitUsage);
    transaction.set(codeReference, {
      codeHash: hashSignInCode(context, email, code),
      issueRequestId: requestId,
      useRequestId: null,
      failedAttemptCount: 0,
      expiresAt: now + SIGN_IN_CODE_LIFETIME_MS,
    });
    return false;
  });
  if (isRetry) return;

  try {
    await adapters.mailSender.send(createSignInMail(email, code, locale));
  } catch (error) {
    logError('sendSignInMail', error);
    await codeReference.delete();
    throw new ApiError('mailRejected', 'The SMTP server was unreachable or refused the mail.');
  }
}
