import { writeInBatches } from '../core/batches';
import type { ServerContext } from '../core/context';
import { getSparks } from './collections';

/** Stores the state that getEffectiveSparkState already reports. Returns the number of expired Sparks. */
export function expireSparks({ database, now }: ServerContext): Promise<number> {
  const query = getSparks(database).where('state', '==', 'pending').where('expiresAt', '<=', now);
  return writeInBatches(query, (batch, spark) =>
    // The precondition keeps an answer that commits between the query and this batch.
    batch.update(spark.ref, { state: 'expired' }, { lastUpdateTime: spark.updateTime }),
  );
}
