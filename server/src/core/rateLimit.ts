import { ApiError, timestampSchema } from '@nearlight/common';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { deleteInBatches } from './batches';
import { openCollection } from './collections';
import type { ServerContext } from './context';

/** At most `limit` uses in any period of `windowMs`. */
export interface RateLimit {
  name: string;
  limit: number;
  windowMs: number;
}

const rateLimitSchema = z.object({
  /** A user id, or a keyed hash of an address. */
  subject: z.string(),
  usedAt: z.array(timestampSchema),
  expiresAt: timestampSchema,
});

export function getRateLimits(database: Firestore) {
  return openCollection(database, 'rateLimits', rateLimitSchema);
}

/** The uses of `rateLimit` by `subject` in the window that ends now. */
export interface RateLimitUsage {
  rateLimit: RateLimit;
  subject: string;
  usedAt: number[];
}

function getUsageReference(database: Firestore, { name }: RateLimit, subject: string) {
  return getRateLimits(database).doc(`${name}_${subject}`);
}

/** The read half of a rate limit, for a handler's own transaction. */
export async function readRateLimitUsage(
  { database, now }: ServerContext,
  transaction: Transaction,
  rateLimit: RateLimit,
  subject: string,
): Promise<RateLimitUsage> {
  const snapshot = await transaction.get(getUsageReference(database, rateLimit, subject));
  const usedAt = (snapshot.data()?.usedAt ?? []).filter((timestamp) => timestamp > now - rateLimit.windowMs);
  return { rateLimit, subject, usedAt };
}

export function isRateLimitReached({ rateLimit, usedAt }: RateLimitUsage): boolean {
  return usedAt.length >= rateLimit.limit;
}

/** Throws `rateLimited` if `usage` allows no further use. */
export function requireWithinRateLimit({ now }: ServerContext, usage: RateLimitUsage): void {
  if (!isRateLimitReached(usage)) return;
  const { name, limit, windowMs } = usage.rateLimit;
  throw new ApiError('rateLimited', `Rate limit ${name} allows ${limit} uses in ${windowMs} ms.`, {
    limit,
    retryAfterMs: Math.min(...usage.usedAt) + windowMs - now,
  });
}

/**
 * The write half: adds one use to `usage`, or throws `rateLimited`.
 * Call it after the check for a retried request, so that a retry is not counted.
 */
export function recordRateLimitUse(context: ServerContext, transaction: Transaction, usage: RateLimitUsage): void {
  requireWithinRateLimit(context, usage);
  const { database, now } = context;
  const { rateLimit, subject, usedAt } = usage;
  transaction.set(getUsageReference(database, rateLimit, subject), {
    subject,
    usedAt: [...usedAt, now],
    expiresAt: now + rateLimit.windowMs,
  });
}

/** Removes the use that this invocation recorded, for work that has failed through no fault of the caller. */
export function refundRateLimitUse(
  { database, now }: ServerContext,
  transaction: Transaction,
  usage: RateLimitUsage,
): void {
  const { rateLimit, subject, usedAt } = usage;
  const useIndex = usedAt.lastIndexOf(now);
  if (useIndex === -1) return;
  transaction.update(getUsageReference(database, rateLimit, subject), {
    usedAt: usedAt.filter((_, index) => index !== useIndex),
  });
}

/** Counts one use in a transaction of its own, or throws `rateLimited`. */
export async function enforceRateLimit(context: ServerContext, rateLimit: RateLimit, subject: string): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    recordRateLimitUse(context, transaction, await readRateLimitUsage(context, transaction, rateLimit, subject));
  });
}

export async function purgeRateLimits({ database, now }: ServerContext): Promise<void> {
  await deleteInBatches(getRateLimits(database).where('expiresAt', '<=', now));
}
