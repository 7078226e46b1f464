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

async function readUses(
  { database, now }: ServerContext,
  transaction: Transaction,
  { name, limit, windowMs }: RateLimit,
  subject: string,
) {
  const reference = getRateLimits(database).doc(`${name}_${subject}`);
  const storedUses = (await transaction.get(reference)).data()?.usedAt ?? [];
  const usedAt = storedUses.filter((timestamp) => timestamp > now - windowMs);

  function checkLimit(): void {
    if (usedAt.length < limit) return;
    const retryAfterMs = Math.min(...usedAt) + windowMs - now;
    throw new ApiError('rateLimited', `Rate limit ${name} allows ${limit} uses in ${windowMs} ms.`, {
      limit,
      retryAfterMs,
    });
  }

  function recordUse(): void {
    checkLimit();
    transaction.set(reference, { subject, usedAt: [...usedAt, now], expiresAt: now + windowMs });
  }

  return { checkLimit, recordUse };
}

/**
 * The read half of a rate limit, for a handler's own transaction. Returns `recordUse`, which throws `rateLimited`
 * or writes the use. Call it after the check for a retried request, so that a retry is not counted.
 */
export async function readRateLimit(...parameters: Parameters<typeof readUses>): Promise<() => void> {
  return (await readUses(...parameters)).recordUse;
}

/** Like readRateLimit, but throws `rateLimited` at once, before the transaction's other reads. */
export async function checkRateLimit(...parameters: Parameters<typeof readUses>): Promise<() => void> {
  const { checkLimit, recordUse } = await readUses(...parameters);
  checkLimit();
  return recordUse;
}

/** Counts one use in a transaction of its own, or throws `rateLimited`. */
export async function enforceRateLimit(context: ServerContext, rateLimit: RateLimit, subject: string): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    const recordUse = await readRateLimit(context, transaction, rateLimit, subject);
    recordUse();
  });
}

export async function purgeRateLimits({ database, now }: ServerContext): Promise<void> {
  await deleteInBatches(getRateLimits(database).where('expiresAt', '<=', now));
}
