import type { SearchPosition } from './collections';

// Inside a band, a search meets users in the order of their random ids, starting after a pivot id and wrapping round.
// That order depends on neither distance nor activity, and with the viewer's id as the pivot, no user leads every list.

/** Both bounds are exclusive. */
export interface IdRange {
  afterId: string;
  beforeId: string;
}

const BELOW_ALL_IDS = '';
const ABOVE_ALL_IDS = '~';

/** Returns the ranges that remain after `lastId`, in order. They exclude the pivot. */
export function getRemainingRanges(pivotId: string, lastId = pivotId): IdRange[] {
  if (lastId < pivotId) return [{ afterId: lastId, beforeId: pivotId }];
  return [
    { afterId: lastId, beforeId: ABOVE_ALL_IDS },
    { afterId: BELOW_ALL_IDS, beforeId: pivotId },
  ];
}

export function isInRange(userId: string, { afterId, beforeId }: IdRange): boolean {
  return afterId < userId && userId < beforeId;
}

export function isPositionAfter(position: SearchPosition, other: SearchPosition, pivotId: string): boolean {
  if (position.band !== other.band) return position.band > other.band;
  return getRemainingRanges(pivotId, other.userId).some((range) => isInRange(position.userId, range));
}
