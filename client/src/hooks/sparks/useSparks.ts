import { getSparkBalance, type Spark, type SparkBalance } from '@nearlight/common';
import { useShallow } from 'zustand/shallow';
import type { OutboxEntry } from '../../core/outboxProcessor';
import { sparkOutbox } from '../../services/sparks/sparkOutbox';
import { isPendingSpark } from '../../services/sparks/sparkStatus';
import { useSessionStore } from '../../stores/account/sessionStore';
import { useProfileCardStore } from '../../stores/profile/profileCardStore';
import { useSparksStore } from '../../stores/sparks/sparksStore';
import type { OutgoingSpark } from '../../stores/sparks/sparkTarget';
import { useNow } from '../shared/useNow';

/** Returns null until the wallet has loaded. */
export function useSparkBalance(): SparkBalance | null {
  const now = useNow();
  return useSessionStore(useShallow(({ wallet, user }) => wallet && user && getSparkBalance(wallet, user, now)));
}

/** The server keeps a Spark readable while the other user's profile is hidden, or a block is still in the outbox. */
function useAvailableSparks(sparks: Spark[] | null, otherUserField: 'fromId' | 'toId'): Spark[] {
  return useProfileCardStore(
    useShallow(({ entries }) => (sparks ?? []).filter((spark) => entries[spark[otherUserField]]?.card !== null)),
  );
}

export function useSentSparks(): Spark[] {
  const sent = useSparksStore((state) => state.sent);
  return useAvailableSparks(sent, 'toId');
}

/** Omits an entry whose Spark the listener has delivered. After a lost response it stays queued until the retry. */
export function useUnsentSparks(): OutboxEntry<OutgoingSpark>[] {
  const now = useNow();
  const sent = useSparksStore((state) => state.sent) ?? [];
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
  const received = useSparksStore((state) => state.received);
  return useAvailableSparks(received, 'fromId').filter((spark) => isPendingSpark(spark, now));
}

/** Returns undefined once the Spark has been answered or has expired. */
export function useWaitingSpark(sparkId: string | null): Spark | undefined {
  const now = useNow();
  return useSparksStore(({ received }) =>
    received?.find((spark) => spark.id === sparkId && isPendingSpark(spark, now)),
  );
}
