import { processEachDocument } from '../core/batches';
import type { ServerContext } from '../core/context';
import { getPairReference, getSparks } from './collections';
import { applyExpiry } from './cooldowns';

/** A transaction for each Spark keeps an answer that commits after the job's query, and lets the others expire. */
function expireSpark({ database }: ServerContext, sparkId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const sparkReference = getSparks(database).doc(sparkId);
    const spark = (await transaction.get(sparkReference)).data();
    if (spark?.state !== 'pending') return;
    const pairReference = getPairReference(database, spark.fromId, spark.toId);
    const pair = (await transaction.get(pairReference)).data();
    transaction.update(sparkReference, { state: 'expired' });
    if (pair?.pendingSparkId === sparkId) transaction.set(pairReference, applyExpiry(pair, spark));
  });
}

/** Stores the state that getEffectiveSparkState already returns. */
export function expireSparks(context: ServerContext): Promise<void> {
  const query = getSparks(context.database).where('state', '==', 'pending').where('expiresAt', '<=', context.now);
  return processEachDocument(query, ({ id }) => expireSpark(context, id));
}
