import { getEffectiveSparkState, type Spark } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getDocumentsById } from '../core/collections';
import type { RequestContext } from '../core/context';
import { deriveDocumentId } from '../core/identifiers';
import { createEmptyPair, getPairReference, getSparks, type Pair } from './collections';
import { applyExpiry } from './cooldowns';

interface SparkPair {
  /** Includes an expiry that expireSparks has not stored yet. */
  pair: Pair;
  /** The Spark that an earlier attempt of this request created. */
  sentSpark?: Spark;
  pendingSpark?: Spark;
}

export async function readSparkPair(
  context: RequestContext,
  transaction: Transaction,
  toId: string,
): Promise<SparkPair> {
  const { database, userId, now } = context;
  const pair = (await transaction.get(getPairReference(database, userId, toId))).data();
  // Two users without a pair document have no Sparks.
  if (pair === undefined) return { pair: createEmptyPair(userId, toId) };

  const sparkId = deriveDocumentId(context);
  const lastSparkId = pair.pendingSparkId ?? sparkId;
  const sparks = await getDocumentsById(transaction, getSparks(database), [...new Set([sparkId, lastSparkId])]);
  const sentSpark = sparks.get(sparkId);
  const lastSpark = sparks.get(lastSparkId);
  if (lastSpark === undefined || pair.pendingSparkId === null) return { pair, sentSpark };
  return getEffectiveSparkState(lastSpark, now) === 'pending'
    ? { pair, sentSpark, pendingSpark: lastSpark }
    : { pair: applyExpiry(pair, lastSpark), sentSpark };
}
