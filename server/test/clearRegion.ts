import { getCellId, getNearbyAreaIds, MAX_DISTANCE_BAND, type Position } from '@nearlight/common';
import { deleteInBatches } from '../src/core/batches';
import { getMoments } from '../src/moments/collections';
import { getPresences } from '../src/pulse/collections';
import { getRegionBlocks } from '../src/pulse/searchIndex/indexBlocks';
import { INDEX_NAMES } from '../src/pulse/searchIndex/indexEntry';
import { getNearbyRegionIds } from '../src/pulse/searchIndex/regions';
import { database } from './database';

/**
 * Deletes the presences and Moments within 25 km. In a shared database they would appear in a later test that starts
 * nearby, and slow every later "in" query, which the emulator executes by scanning the collection.
 */
export async function clearRegion(position: Position): Promise<void> {
  const areaIds = getNearbyAreaIds(getCellId(position));
  await Promise.all([
    deleteInBatches(getPresences(database).where('areaId', 'in', areaIds)),
    deleteInBatches(getMoments(database).where('areaId', 'in', areaIds)),
  ]);
  // The next search rebuilds each region from the presences that remain.
  const regions = getNearbyRegionIds(getCellId(position), MAX_DISTANCE_BAND).flatMap((regionId) =>
    INDEX_NAMES.map((indexName) => getRegionBlocks(database, indexName, regionId)),
  );
  await Promise.all(regions.map((region) => deleteInBatches(region)));
}
