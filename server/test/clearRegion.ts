import { getCellId, getNearbyAreaIds, type Position } from '@nearlight/common';
import { deleteInBatches } from '../src/core/batches';
import { getMoments } from '../src/moments/collections';
import { getPresences } from '../src/pulse/collections';
import { database } from './database';

/**
 * Deletes the presences and Moments within 25 km. In a shared database they would appear in a later test that starts
 * nearby, and slow every later "in" query, which the emulator answers by scanning the collection.
 */
export async function clearRegion(position: Position): Promise<void> {
  const areaIds = getNearbyAreaIds(getCellId(position));
  await Promise.all([
    deleteInBatches(getPresences(database).where('areaId', 'in', areaIds)),
    deleteInBatches(getMoments(database).where('areaId', 'in', areaIds)),
  ]);
}
