import { HEARTBEAT_INTERVAL_MS } from '@nearlight/common';
import { useSplitStore } from '../../stores/splitStore';
import { SessionEndedError } from '../apiErrors';
import { callApi } from '../callApi';
import { enqueuePresenceRequest } from '../pulse/presenceQueue';

/** The next batch is requested while this many pairs remain, so that a tap never waits for the network. */
const PREFETCH_PAIR_COUNT = 2;

function hasCurrentBatch(cell: string): boolean {
  const { lastBatch } = useSplitStore.getState();
  return lastBatch?.cell === cell && Date.now() - lastBatch.loadedAt < HEARTBEAT_INTERVAL_MS;
}

/** Appends a batch when few pairs remain, and replaces them when they are old or from another cell. */
export async function loadSplitPairs(cell: string): Promise<void> {
  const isCurrent = hasCurrentBatch(cell);
  const { isLoading, pairs: remainingPairs } = useSplitStore.getState();
  if (isLoading || (isCurrent && remainingPairs.length > PREFETCH_PAIR_COUNT)) return;
  useSplitStore.setState({ isLoading: true, loadError: null });

  try {
    const batch = await enqueuePresenceRequest(() => callApi('getSplitPairs', { cell }));
    useSplitStore.setState(({ pairs, pickCounts }) => ({
      pairs: isCurrent && batch.pairs.length > 0 ? [...pairs, ...batch.pairs] : batch.pairs,
      // The device's count is the higher one while a pick is still in the outbox.
      pickCounts: Object.entries(batch.pickCounts).reduce(
        (counts, [userId, count]) => ({ ...counts, [userId]: Math.max(count, counts[userId] ?? 0) }),
        pickCounts,
      ),
      lastBatch: { cell, loadedAt: Date.now() },
      isLoading: false,
    }));
  } catch (error) {
    if (!(error instanceof SessionEndedError)) useSplitStore.setState({ isLoading: false, loadError: error });
  }
}

export function removeSplitPair(pairId: string): void {
  useSplitStore.setState(({ pairs }) => ({ pairs: pairs.filter(({ id }) => id !== pairId), pickedId: null }));
}
