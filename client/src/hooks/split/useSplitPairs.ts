import { HEARTBEAT_INTERVAL_MS } from '@nearlight/common';
import { useEffect, useRef } from 'react';
import {
  getPairUserIds,
  PREFETCH_PAIR_COUNT,
  removeSplitPairsOf,
  splitPairList,
} from '../../services/split/splitPairs';
import { usePendingDismissalIds } from '../pulse/usePendingDismissalIds';
import { usePulseQuery } from '../pulse/usePulse';
import { isHandledRelation, useRelations } from '../pulse/useRelations';
import { usePagedList } from '../shared/usePagedList';

/** Keeps pairs loaded while Split is visible, and returns the list's state with the pair to show. */
export function useSplitPairs() {
  usePagedList(splitPairList, usePulseQuery(), { maxAgeMs: HEARTBEAT_INTERVAL_MS });
  const { items: pairs, ...listState } = splitPairList.useStore();
  const dismissedIds = usePendingDismissalIds();
  const userIds = [...new Set(pairs.flatMap(getPairUserIds))];
  const relations = useRelations(userIds);
  // The server omits these users from a new batch. A loaded batch can predate the Spark, chat or dismissal.
  const excludedIds = userIds.filter((id, index) => dismissedIds.includes(id) || isHandledRelation(relations[index]));
  const removedIdsRef = useRef(new Set<string>());

  // Once per user: removing each batch of a server that still offers them would request batches without end.
  useEffect(() => {
    const newIds = excludedIds.filter((id) => !removedIdsRef.current.has(id));
    newIds.forEach((id) => removedIdsRef.current.add(id));
    if (newIds.length > 0) removeSplitPairsOf(newIds);
  }, [excludedIds]);

  useEffect(() => {
    if (pairs.length <= PREFETCH_PAIR_COUNT) void splitPairList.loadMore();
  }, [pairs]);

  return { ...listState, pair: pairs[0] };
}
