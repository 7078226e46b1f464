import { ApiError, HOUR_MS } from '@nearlight/common';
import { FieldValue } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { isRateLimitReached, readRateLimitUsage, recordRateLimitUse, type RateLimit } from '../core/rateLimit';
import { sendOperatorAlert } from '../core/sendOperatorAlert';
import { getSignInMailCounts } from './collections';

const ALERT_THRESHOLD_RATIO = 0.8;
const ALERT_RATE_LIMIT: RateLimit = { name: 'signInMailAlerts', limit: 1, windowMs: HOUR_MS };

function getMailCountReference({ database, now }: ServerContext) {
  return getSignInMailCounts(database).doc(String(Math.floor(now / HOUR_MS)));
}

async function sendVolumeAlertOnce(context: ServerContext): Promise<void> {
  const isAlertDue = await context.database.runTransaction(async (transaction) => {
    const usage = await readRateLimitUsage(context, transaction, ALERT_RATE_LIMIT, 'operator');
    if (isRateLimitReached(usage)) return false;
    recordRateLimitUse(context, transaction, usage);
    return true;
  });
  if (isAlertDue) await sendOperatorAlert(context, 'signInMailVolume');
}

/** Reads without a transaction, so that sign-ins do not contend. Concurrent requests can pass the limit together. */
export async function requireMailCapacity(context: ServerContext): Promise<void> {
  const limit = context.adapters.config.signInMailsPerHour;
  const mailCount = (await getMailCountReference(context).get()).data()?.count ?? 0;
  if (mailCount >= limit * ALERT_THRESHOLD_RATIO) await sendVolumeAlertOnce(context);
  if (mailCount >= limit) throw new ApiError('mailUnavailable', `This hour has used signInMailsPerHour=${limit}.`);
}

export async function countSentMail(context: ServerContext): Promise<void> {
  await getMailCountReference(context).set(
    { count: FieldValue.increment(1), expiresAt: context.now + HOUR_MS },
    { merge: true },
  );
}
