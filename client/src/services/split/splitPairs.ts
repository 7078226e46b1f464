import { splitPairSchema, type SplitPair } from '@nearlight/common';
import { isUserBlocked } from '../../core/availability';
import { callApi } from '../../core/callApi';
import { createPagedList } from '../../core/pagedList';
import { useSplitStore } from '../../stores/split/splitStore';
import { findUndiscoverableIds } from '../pulse/discovery';
import { enqueuePresenceRequest } from '../pulse/presenceQueue';
import type { PulseQuery } from '../pulse/pulseList';

/** The next batch is requested while this many pairs remain, so that a tap never waits for the network. */
export const PREFETCH_PAIR_COUNT = 2;

export function getPairUserIds({ cards }: SplitPair): string[] {
  return cards.map(({ userId }) => userId);
}

/** The device's count is the higher one while a pick is still in the outbox. */
function mergePickCounts(serverCounts: Record<string, number>): void {
  const pickCounts = { ...useSplitStore.getState().pickCounts };
  for (const [userId, count] of Object.entries(serverCounts))
    pickCounts[userId] = Math.max(count, pickCounts[userId] ?? 0);
  useSplitStore.setState({ pickCounts });
}

/** The first pair is on screen. Batches have no order, so the cursor only says that there can be another. */
export const splitPairList = createPagedList<SplitPair, PulseQuery, true>({
  name: 'splitPairList',
  itemSchema: splitPairSchema,
  getKey: ({ id }) => id,
  getUserIds: getPairUserIds,
  async fetchPage(query) {
    const { pairs, pickCounts } = await enqueuePresenceRequest(() => callApi('getSplitPairs', query));
    mergePickCounts(pickCounts);
    // The server still serves a user whose block is queued.
    const items = pairs.filter((pair) => !getPairUserIds(pair).some((userId) => isUserBlocked(userId)));
    return { items, nextCursor: items.length > 0 ? true : null };
  },
  async findRemovedKeys(pairs) {
    const userIds = await findUndiscoverableIds(pairs.flatMap(getPairUserIds));
    return pairs.filter((pair) => getPairUserIds(pair).some((userId) => userIds.includes(userId))).map(({ id }) => id);
  },
});

export function removeSplitPair(pairId: string): void {
  splitPairList.removeItems(({ id }) => id === pairId);
  useSplitStore.setState({ pickedId: null });
}

/** Keeps the pair with the id `exceptPairId`, whose pick is still being shown. */
export function removeSplitPairsOf(userIds: string[], exceptPairId?: string): void {
  splitPairList.removeItems(
    (pair) => pair.id !== exceptPairId && getPairUserIds(pair).some((userId) => userIds.includes(userId)),
  );
}
