import { ApiError, getSparkBalance } from '@nearlight/common';
import { getNow } from '../../core/clock';
import { useSessionStore } from '../../stores/account/sessionStore';
import type { OutgoingSpark } from '../../stores/sparks/sparkTarget';
import { receivedSparkList } from './sparkLists';

/** Returns false when the saved wallet cannot pay for `spark` after `earlierSparks`, which are queued. */
export function isSparkAffordable(
  { target, ultraMessage }: Pick<OutgoingSpark, 'target' | 'ultraMessage'>,
  earlierSparks: OutgoingSpark[],
): boolean {
  const { wallet, user } = useSessionStore.getState();
  // A Spark that accepts a received one is free.
  const isCrossing = receivedSparkList.useStore.getState().items.some(({ fromId }) => fromId === target.userId);
  if (wallet === null || user === null || isCrossing) return true;

  const isUltra = ultraMessage !== null;
  const { dailyRemaining, packBalance, ultraBalance } = getSparkBalance(wallet, user, getNow());
  const availableCount = isUltra ? ultraBalance : (dailyRemaining ?? Infinity) + packBalance;
  return earlierSparks.filter((spark) => (spark.ultraMessage !== null) === isUltra).length < availableCount;
}

/** Throws the error that the server would return, for a Spark that cannot reach it. */
export function requireSparkBalance(spark: OutgoingSpark, earlierSparks: OutgoingSpark[]): void {
  if (isSparkAffordable(spark, earlierSparks)) return;
  const reason = spark.ultraMessage === null ? 'sparkBalanceEmpty' : 'ultraBalanceEmpty';
  throw new ApiError(reason, `The saved wallet cannot pay for the Spark to userId=${spark.target.userId}.`);
}
