import { getNearbyAreaIds } from '@nearlight/common';
import type { ServerContext } from '../core/context';
import { getPresences, type Presence } from './collections';
import { isPresenceFresh } from './presence';
import { isInRange, type IdRange } from './searchOrder';

const MAX_SPARSE_PRESENCE_COUNT = 60;

/**
 * In a sparse region, returns every fresh, visible presence around `cell`, ordered by userId, which spares a search
 * up to 24 queries. In any other region it returns null, at the cost of one read.
 */
export async function readSparseRegion({ database, now }: ServerContext, cell: string): Promise<Presence[] | null> {
  const query = getPresences(database)
    .where('areaId', 'in', getNearbyAreaIds(cell))
    .limit(MAX_SPARSE_PRESENCE_COUNT + 1);
  const { count } = (await query.count().get()).data();
  if (count > MAX_SPARSE_PRESENCE_COUNT) return null;

  // Without an orderBy, Firestore orders by document id.
  const { docs } = await query.get();
  return docs
    .map((snapshot) => snapshot.data())
    .filter((presence) => isPresenceFresh(presence, now) && presence.invisibleUntil <= now);
}

/** Returns those of a sparse region's presences that scanPresences would yield, in the same order. */
export function selectPresences(presences: Presence[], cells: string[], ranges: IdRange[]): Presence[] {
  const presencesInCells = presences.filter(({ cell }) => cell !== null && cells.includes(cell));
  return ranges.flatMap((range) => presencesInCells.filter(({ userId }) => isInRange(userId, range)));
}
