import { getSparkBalance, type Spark, type SparkBalance } from '@nearlight/common';
import { useShallow } from 'zustand/shallow';
import type { OutboxEntry } from '../../core/outboxProcessor';
import { receivedSparkList, sentSparkList } from '../../services/sparks/sparkLists';
import { sparkOutbox } from '../../services/sparks/sparkOutbox';
import { useSessionStore } from '../../stores/account/sessionStore';
import { isPendingSpark } from '../../stores/sparks/sparkStatus';
import type { OutgoingSpark } from '../../stores/sparks/sparkTarget';
import { useNow } from '../shared/useNow';

/** Returns null until the wallet has loaded. */
export function useSparkBalance(): SparkBalance | null {
  const now = useNow();
  return useSessionStore(useShallow(({ wallet, user }) => wallet && user && getSparkBalance(wallet, user, now)));
}

/** Omits an entry whose Spark the listener has delivered. After a lost response it stays queued until the retry. */
export function useUnsentSparks(): OutboxEntry<OutgoingSpark>[] {
  const now = useNow();
  const sent = sentSparkList.useStore(({ items }) => items);
  const entries = sparkOutbox.useStore((state) => state.entries);
  const isStored = ({ payload, createdAt }: OutboxEntry<OutgoingSpark>) =>
    sent
      .filter(({ toId }) => toId === payload.target.userId)
      .some((spark) => spark.createdAt >= createdAt || isPendingSpark(spark, now));
  return entries.filter((entry) => entry.rejection !== null || !isStored(entry));
}

/** The received Sparks that wait for an answer, Ultra first. */
export function useWaitingSparks(): Spark[] {
  const now = useNow();
  return receivedSparkList.useStore(({ items }) => items).filter((spark) => isPendingSpark(spark, now));
}

/** Returns undefined once the Spark has been answered or has expired. */
export function useWaitingSpark(sparkId: string | null): Spark | undefined {
  const now = useNow();
  return receivedSparkList.useStore(({ items }) =>
    items.find((spark) => spark.id === sparkId && isPendingSpark(spark, now)),
  );
}
