import { processEachDocument } from '../core/batches';
import type { ServerContext } from '../core/context';
import { getPairReference, getSparks } from './collections';
import { applyExpiry } from './cooldowns';
import { prepareCooldownDismissal } from './prepareCooldownDismissal';

/** A transaction for each Spark keeps an accept or decline that commits after the job's query, and lets the others expire. */
function expireSpark(context: ServerContext, sparkId: string): Promise<void> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    const sparkReference = getSparks(database).doc(sparkId);
    const spark = (await transaction.get(sparkReference)).data();
    if (spark?.state !== 'pending') return;
    const pairReference = getPairReference(database, spark.fromId, spark.toId);
    const previousPair = (await transaction.get(pairReference)).data();
    if (previousPair?.pendingSparkId === sparkId) {
      const pair = applyExpiry(previousPair, spark);
      const writeDismissal = await prepareCooldownDismissal(context, transaction, pair, spark);
      writeDismissal();
      transaction.set(pairReference, pair);
    }
    transaction.update(sparkReference, { state: 'expired' });
  });
}

/** Stores the state that getEffectiveSparkState already returns, and takes each recipient out of the sender's Pulse. */
export function expireSparks(context: ServerContext): Promise<void> {
  const query = getSparks(context.database).where('state', '==', 'pending').where('expiresAt', '<=', context.now);
  return processEachDocument(query, ({ id }) => expireSpark(context, id));
}
