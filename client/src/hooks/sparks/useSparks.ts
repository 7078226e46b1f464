import { getEffectiveSparkState, getSparkBalance, type Spark, type SparkBalance } from '@nearlight/common';
import { useShallow } from 'zustand/shallow';
import type { OutboxEntry } from '../../core/outboxProcessor';
import { declineOutbox, selectIsDeclined } from '../../services/sparks/declineSpark';
import { notifiedSparkList, receivedSparkList, sentSparkList } from '../../services/sparks/sparkLists';
import { sparkOutbox } from '../../services/sparks/sparkOutbox';
import { useSessionStore } from '../../stores/account/sessionStore';
import { isPendingSpark } from '../../stores/sparks/sparkStatus';
import type { OutgoingSpark } from '../../stores/sparks/sparkTarget';
import { useNow, useNowSelector } from '../shared/useNow';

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
  const declines = declineOutbox.useStore();
  const sparks = receivedSparkList.useStore(({ items }) => items);
  return sparks.filter((spark) => isPendingSpark(spark, now) && !selectIsDeclined(declines, spark.id));
}

/** Returns the first waiting Spark that matches. The component renders only when that Spark changes. */
export function useWaitingSpark(isMatch: (spark: Spark) => boolean): Spark | undefined {
  const spark = receivedSparkList.useStore(({ items }) => items.find(isMatch));
  const isPending = useNowSelector((now) => isPendingSpark(spark, now));
  const isDeclined = declineOutbox.useStore((state) => spark !== undefined && selectIsDeclined(state, spark.id));
  return isPending && !isDeclined ? spark : undefined;
}

/** Returns the state of a Spark in notifiedSparkList, or null. A decline counts from the tap on. */
export function useReceivedSparkState(sparkId: string | null): Spark['state'] | null {
  const spark = notifiedSparkList.useStore(({ items }) => items.find(({ id }) => id === sparkId));
  const state = useNowSelector((now) => (spark === undefined ? null : getEffectiveSparkState(spark, now)));
  const isDeclined = declineOutbox.useStore((outbox) => sparkId !== null && selectIsDeclined(outbox, sparkId));
  return isDeclined ? 'declined' : state;
}
