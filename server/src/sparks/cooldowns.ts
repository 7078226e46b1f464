import { MAX_DECLINE_COUNT, SPARK_COOLDOWN_MS, type Spark } from '@nearlight/common';
import { createEmptyPair, type Pair } from './collections';

type SparkReference = Pick<Spark, 'id' | 'fromId' | 'toId' | 'expiresAt'>;

function omitUser(values: Record<string, number>, userId: string): Record<string, number> {
  return Object.fromEntries(Object.entries(values).filter(([key]) => key !== userId));
}

export function hasIndefiniteCooldown(pair: Pair | undefined, senderId: string): boolean {
  return (pair?.declineCounts[senderId] ?? 0) >= MAX_DECLINE_COUNT;
}

/** Returns the time from which `senderId` may reply to the other user's Moments: 0 without a cooldown, or Infinity. */
export function getReplyCooldownEnd(pair: Pair | undefined, senderId: string): number {
  return hasIndefiniteCooldown(pair, senderId) ? Infinity : (pair?.cooldownEndsAt[senderId] ?? 0);
}

/** Returns the time from which `senderId` may spark the other user. A Spark that is still pending starts no cooldown. */
export function getSparkCooldownEnd(pair: Pair | undefined, senderId: string, now: number): number {
  const expiresAt = pair?.unansweredSparkExpiresAt[senderId] ?? Infinity;
  return Math.max(getReplyCooldownEnd(pair, senderId), expiresAt <= now ? expiresAt + SPARK_COOLDOWN_MS : 0);
}

/** Returns `pair` with `spark` pending. The Spark lifts an indefinite cooldown of its recipient. */
export function applySpark(pair: Pair, { id, fromId, toId, expiresAt }: SparkReference): Pair {
  return {
    ...pair,
    pendingSparkId: id,
    unansweredSparkExpiresAt: { ...pair.unansweredSparkExpiresAt, [fromId]: expiresAt },
    ...(hasIndefiniteCooldown(pair, toId) && {
      cooldownEndsAt: omitUser(pair.cooldownEndsAt, toId),
      declineCounts: omitUser(pair.declineCounts, toId),
    }),
  };
}

export function applyDecline(pair: Pair, { fromId }: SparkReference, now: number): Pair {
  return {
    ...pair,
    pendingSparkId: null,
    cooldownEndsAt: { ...pair.cooldownEndsAt, [fromId]: now + SPARK_COOLDOWN_MS },
    declineCounts: { ...pair.declineCounts, [fromId]: (pair.declineCounts[fromId] ?? 0) + 1 },
    unansweredSparkExpiresAt: omitUser(pair.unansweredSparkExpiresAt, fromId),
  };
}

/** Also records expiresAt, which a pair stored by 1.1.0 lacks. */
export function applyExpiry(pair: Pair, { fromId, expiresAt }: SparkReference): Pair {
  return {
    ...pair,
    pendingSparkId: null,
    unansweredSparkExpiresAt: { ...pair.unansweredSparkExpiresAt, [fromId]: expiresAt },
  };
}

/**
 * Returns `pair` after a block by `initiatorId` has cancelled the pending `spark`. A sender who blocks waits as long as
 * after an expiry, or they could repeat a Spark before its decline. A blocked sender gets no cooldown, which would
 * reveal the block.
 */
export function applyCancellation(pair: Pair, spark: SparkReference, initiatorId: string): Pair {
  const { fromId, expiresAt } = spark;
  if (fromId === initiatorId) {
    return { ...applyExpiry(pair, spark), cooldownEndsAt: { ...pair.cooldownEndsAt, [fromId]: expiresAt } };
  }
  return { ...pair, pendingSparkId: null, unansweredSparkExpiresAt: omitUser(pair.unansweredSparkExpiresAt, fromId) };
}

/** What a sender's cooldown consists of, without their id. */
export interface SenderCooldown {
  cooldownEndsAt: number;
  declineCount: number;
  unansweredSparkExpiresAt: number;
}

/** Returns what a later account of `senderId` must inherit from `pair`, or null when there is nothing. */
export function getSenderCooldown(pair: Pair, senderId: string, now: number): SenderCooldown | null {
  const cooldown = {
    cooldownEndsAt: pair.cooldownEndsAt[senderId] ?? 0,
    declineCount: pair.declineCounts[senderId] ?? 0,
    // Deleting the account ends a pending Spark, so its cooldown starts now.
    unansweredSparkExpiresAt: Math.min(pair.unansweredSparkExpiresAt[senderId] ?? 0, now),
  };
  const endsAt = Math.max(cooldown.cooldownEndsAt, cooldown.unansweredSparkExpiresAt + SPARK_COOLDOWN_MS);
  return endsAt > now || cooldown.declineCount > 0 ? cooldown : null;
}

export function createPairWithCooldown(senderId: string, recipientId: string, cooldown: SenderCooldown): Pair {
  return {
    ...createEmptyPair(senderId, recipientId),
    cooldownEndsAt: { [senderId]: cooldown.cooldownEndsAt },
    declineCounts: { [senderId]: cooldown.declineCount },
    unansweredSparkExpiresAt: { [senderId]: cooldown.unansweredSparkExpiresAt },
  };
}
