import { HEARTBEAT_INTERVAL_MS, MINUTE_MS, type SplitPair } from '@nearlight/common';
import { SessionEndedError } from '../../core/apiErrors';
import { callApi } from '../../core/callApi';
import { useProfileCardStore } from '../../stores/profile/profileCardStore';
import { useSplitStore } from '../../stores/split/splitStore';
import { enqueuePresenceRequest } from '../pulse/presenceQueue';

/** The next batch is requested while this many pairs remain, so that a tap never waits for the network. */
const PREFETCH_PAIR_COUNT = 2;

/** For this long after a block, a batch may have been built before the server stored the block. */
const BLOCK_DELIVERY_MS = MINUTE_MS;

function omitRemovedUsers(pairs: SplitPair[]): SplitPair[] {
  const { entries } = useProfileCardStore.getState();
  const wasJustRemoved = ({ userId }: { userId: string }) =>
    entries[userId]?.card === null && Date.now() - entries[userId].fetchedAt < BLOCK_DELIVERY_MS;
  return pairs.filter(({ cards }) => !cards.some(wasJustRemoved));
}

function hasCurrentBatch(cell: string): boolean {
  const { lastBatch } = useSplitStore.getState();
  return lastBatch?.cell === cell && Date.now() - lastBatch.loadedAt < HEARTBEAT_INTERVAL_MS;
}

/** Appends a batch when few pairs remain, and replaces them when they are old or from another cell. */
export async function loadSplitPairs(cell: string): Promise<void> {
  const isCurrent = hasCurrentBatch(cell);
  const { loadingCell, pairs: remainingPairs } = useSplitStore.getState();
  if (loadingCell === cell) return;
  const hasEnoughPairs = isCurrent && remainingPairs.length > PREFETCH_PAIR_COUNT;
  useSplitStore.setState({ loadingCell: hasEnoughPairs ? null : cell, loadError: null });
  if (hasEnoughPairs) return;
  const isSuperseded = () => useSplitStore.getState().loadingCell !== cell;

  try {
    const batch = await enqueuePresenceRequest(() => callApi('getSplitPairs', { cell }));
    if (isSuperseded()) return;
    useSplitStore.setState(({ pairs, pickCounts }) => ({
      pairs: omitRemovedUsers(isCurrent && batch.pairs.length > 0 ? [...pairs, ...batch.pairs] : batch.pairs),
      // The device's count is the higher one while a pick is still in the outbox.
      pickCounts: Object.entries(batch.pickCounts).reduce(
        (counts, [userId, count]) => ({ ...counts, [userId]: Math.max(count, counts[userId] ?? 0) }),
        pickCounts,
      ),
      lastBatch: { cell, loadedAt: Date.now() },
      loadingCell: null,
    }));
  } catch (error) {
    if (error instanceof SessionEndedError || isSuperseded()) return;
    useSplitStore.setState({ loadingCell: null, loadError: error });
  }
}

export function removeSplitPair(pairId: string): void {
  useSplitStore.setState(({ pairs }) => ({ pairs: pairs.filter(({ id }) => id !== pairId), pickedId: null }));
}
