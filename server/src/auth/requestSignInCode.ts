import { ApiError, SIGN_IN_CODE_LIFETIME_MS, type ParsedRequest } from '@nearlight/common';
import { RecipientRejectedError } from '../adapters/mailSender';
import type { PublicRequestContext } from '../core/context';
import { logError } from '../core/errors';
import { readRateLimitUsage, recordRateLimitUse, refundRateLimitUse } from '../core/rateLimit';
import { getSignInCodes } from './collections';
import { createEmailIdentity } from './emailIdentity';
import { countSentMail, requireMailCapacity } from './mailVolume';
import { generateSignInCode, hashRequester, hashSignInCode } from './signInCode';
import { DAILY_MAIL_LIMIT, HOURLY_MAIL_LIMIT } from './signInLimits';
import { createSignInMail } from './signInMail';

function updateMailboxLimits(
  context: PublicRequestContext,
  mailboxHash: string,
  updateUsage: typeof recordRateLimitUse,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    // The daily limit comes first, so that retryAfterMs is its delay when both are reached.
    const usages = await Promise.all(
      [DAILY_MAIL_LIMIT, HOURLY_MAIL_LIMIT].map((limit) =>
        readRateLimitUsage(context, transaction, limit, mailboxHash),
      ),
    );
    for (const usage of usages) updateUsage(context, transaction, usage);
  });
}

function convertMailError(error: unknown): ApiError {
  if (error instanceof RecipientRejectedError) return new ApiError('mailRejected', error.message);
  logError('sendSignInMail', error);
  return new ApiError('mailUnavailable', 'The SMTP server was unreachable or failed.');
}

/** Reads no account, so neither the response nor its timing shows whether the address has one. */
export async function requestSignInCode(
  context: PublicRequestContext,
  { email, locale, requesterId }: ParsedRequest<'requestSignInCode'>,
): Promise<void> {
  const { database, adapters, requestId, now } = context;
  const { address, emailHash, mailboxHash } = createEmailIdentity(context, email);
  const requesterHash = hashRequester(context, requesterId);
  const codeReference = getSignInCodes(database).doc(`${emailHash}_${requesterHash}`);
  if ((await codeReference.get()).data()?.issueRequestId === requestId) return; // Retried request.

  await requireMailCapacity(context);
  await updateMailboxLimits(context, mailboxHash, recordRateLimitUse);
  const code = generateSignInCode();
  try {
    await adapters.mailSender.send(createSignInMail(address, code, locale));
  } catch (error) {
    await updateMailboxLimits(context, mailboxHash, refundRateLimitUse);
    throw convertMailError(error);
  }

  // Stored only after the mail is sent, so that a failure leaves the previous code valid.
  await codeReference.set({
    emailHash,
    requesterHash,
    codeHash: hashSignInCode(context, address, code),
    issueRequestId: requestId,
    redemption: null,
    failedAttemptCount: 0,
    foreignAttemptCount: 0,
    expiresAt: now + SIGN_IN_CODE_LIFETIME_MS,
  });
  await countSentMail(context);
}
