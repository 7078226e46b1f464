import type { Spark } from '@nearlight/common';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { processEachDocument } from '../core/batches';
import type { RequestContext, ServerContext } from '../core/context';
import { runReadOnlyTransaction } from '../core/transactions';
import { getPairReference, getSparks, type Pair } from './collections';
import { applyExpiry, getSparkCooldownEnd } from './cooldowns';
import { prepareCooldownDismissal } from './prepareCooldownDismissal';

/** The Sparks that have expired and are still stored as pending. */
function queryDueSparks({ database, now }: ServerContext): Query<Spark> {
  return getSparks(database).where('state', '==', 'pending').where('expiresAt', '<=', now);
}

/** Returns the pair with the expiry of `spark` applied. A later Spark between the two has applied it already. */
async function readExpiredPair(
  { database }: ServerContext,
  transaction: Transaction,
  spark: Spark,
): Promise<Pair | undefined> {
  const pair = (await transaction.get(getPairReference(database, spark.fromId, spark.toId))).data();
  return pair?.pendingSparkId === spark.id ? applyExpiry(pair, spark) : pair;
}

/**
 * Returns the users for whom the caller has a cooldown that expireSparks has not copied to their dismissals yet. It uses
 * a read-only transaction, since the query would lock its index range in that of a search.
 */
export function readUnstoredCooldownIds(context: RequestContext): Promise<string[]> {
  const { database, userId, now } = context;
  return runReadOnlyTransaction(database, async (transaction) => {
    const { docs } = await transaction.get(queryDueSparks(context).where('fromId', '==', userId));
    const sparks = docs.map((snapshot) => snapshot.data());
    const pairs = await Promise.all(sparks.map((spark) => readExpiredPair(context, transaction, spark)));
    return sparks.filter((_, index) => getSparkCooldownEnd(pairs[index], userId, now) > now).map(({ toId }) => toId);
  });
}

/** A transaction for each Spark keeps an accept or decline that commits after the job's query, and lets the others expire. */
function expireSpark(context: ServerContext, sparkId: string): Promise<void> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    const sparkReference = getSparks(database).doc(sparkId);
    const spark = (await transaction.get(sparkReference)).data();
    if (spark?.state !== 'pending') return;
    const pair = await readExpiredPair(context, transaction, spark);
    if (pair !== undefined) {
      const writeDismissal = await prepareCooldownDismissal(context, transaction, pair, spark);
      writeDismissal();
      transaction.set(getPairReference(database, spark.fromId, spark.toId), pair);
    }
    transaction.update(sparkReference, { state: 'expired' });
  });
}

/** Stores the state that getEffectiveSparkState already returns, and takes each recipient out of the sender's feed. */
export function expireSparks(context: ServerContext): Promise<void> {
  return processEachDocument(queryDueSparks(context), ({ id }) => expireSpark(context, id));
}
