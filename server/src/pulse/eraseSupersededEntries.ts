import type { ServerContext } from '../core/context';
import { getPresences } from './collections';
import { getRegionBlocks } from './searchIndex/indexBlocks';
import { INDEX_NAMES } from './searchIndex/indexEntry';
import { mergeRegion } from './searchIndex/mergeBlocks';
import { getRegionId } from './searchIndex/regions';

/**
 * Erases the user's older index entries, which otherwise stay in their blocks until a merge. purgeIndex erases those in
 * the regions that the user has left, and what remains if a concurrent merge wins.
 */
export async function eraseSupersededEntries(context: ServerContext, userId: string): Promise<void> {
  const cell = (await getPresences(context.database).doc(userId).get()).data()?.cell;
  if (!cell) return;
  const regions = INDEX_NAMES.map((indexName) => getRegionBlocks(context.database, indexName, getRegionId(cell)));
  await Promise.all(regions.map((region) => mergeRegion(context, region)));
}
