import { getCellId, getNearbyAreaIds, MAX_DISTANCE_BAND, type Position } from '@nearlight/common';
import { deleteInBatches } from '../src/core/batches';
import { getMoments } from '../src/moments/collections';
import { getPresences } from '../src/pulse/collections';
import { getAllIndexBlocks, getRegionBlocks } from '../src/pulse/searchIndex/indexBlocks';
import { INDEX_NAMES } from '../src/pulse/searchIndex/indexEntry';
import { getNearbyRegionIds } from '../src/pulse/searchIndex/regions';
import { database } from './database';

/** Uses one query for all regions, since each query scans the emulator's whole database. */
async function deleteIndexBlocks(cell: string): Promise<void> {
  const regionPaths = getNearbyRegionIds(cell, MAX_DISTANCE_BAND).flatMap((regionId) =>
    INDEX_NAMES.map((indexName) => getRegionBlocks(database, indexName, regionId).path),
  );
  const { docs } = await getAllIndexBlocks(database).select().get();
  const batch = database.batch();
  for (const { ref } of docs) if (regionPaths.includes(ref.parent.path)) batch.delete(ref);
  await batch.commit();
}

/** Deletes the presences and Moments within 25 km, which would appear in a later test that starts nearby. */
export async function clearRegion(position: Position): Promise<void> {
  const cell = getCellId(position);
  const areaIds = getNearbyAreaIds(cell);
  await Promise.all([
    deleteInBatches(getPresences(database).where('areaId', 'in', areaIds)),
    deleteInBatches(getMoments(database).where('areaId', 'in', areaIds)),
  ]);
  // The next search rebuilds each region from the presences that remain.
  await deleteIndexBlocks(cell);
}
