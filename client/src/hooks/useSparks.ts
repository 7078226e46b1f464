import { getSparkBalance, type Spark, type SparkBalance } from '@nearlight/common';
import { useShallow } from 'zustand/shallow';
import { isPendingSpark } from '../services/sparks/sparkStatus';
import { useSessionStore } from '../stores/sessionStore';
import { useSparksStore } from '../stores/sparksStore';
import { useNow } from './useNow';

/** Returns null until the wallet has loaded. */
export function useSparkBalance(): SparkBalance | null {
  const now = useNow();
  return useSessionStore(useShallow(({ wallet, user }) => wallet && user && getSparkBalance(wallet, user, now)));
}

/** The received Sparks that wait for an answer, Ultra first. */
export function useWaitingSparks(): Spark[] {
  const now = useNow();
  return useSparksStore(useShallow(({ received }) => (received ?? []).filter((spark) => isPendingSpark(spark, now))));
}

/** Returns undefined once the Spark has been answered or has expired. */
export function useWaitingSpark(sparkId: string | null): Spark | undefined {
  const now = useNow();
  return useSparksStore(({ received }) =>
    received?.find((spark) => spark.id === sparkId && isPendingSpark(spark, now)),
  );
}
