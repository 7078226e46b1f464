import { getNearbyAreaIds } from '@nearlight/common';
import type { ServerContext } from '../core/context';
import { getPresences } from './collections';

const MAX_SPARSE_PRESENCE_COUNT = 60;

/**
 * In a sparse region, returns the cells around `cell` that hold a presence, which spares a search most of its 28
 * queries. In any other region `cells` is null, at the cost of one read.
 */
export async function findOccupiedCells(
  { database }: ServerContext,
  cell: string,
): Promise<{ cells: Set<string | null> | null; readCount: number }> {
  const query = getPresences(database)
    .where('areaId', 'in', getNearbyAreaIds(cell))
    .limit(MAX_SPARSE_PRESENCE_COUNT + 1);
  const { count } = (await query.count().get()).data();
  if (count > MAX_SPARSE_PRESENCE_COUNT) return { cells: null, readCount: 1 };

  const { docs } = await query.get();
  return { cells: new Set(docs.map((snapshot) => snapshot.data().cell)), readCount: 1 + Math.max(1, docs.length) };
}
