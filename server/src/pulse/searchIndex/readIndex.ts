import type { DistanceBand } from '@nearlight/common';
import type { ServerContext } from '../../core/context';
import { backfillRegion } from './backfillRegion';
import { createRunQueue } from './createRunQueue';
import { containsBackfill, getRegionBlocks, type BlockSnapshot, type RegionBlocks } from './indexBlocks';
import { selectLatestEntries, type IndexEntry, type IndexName } from './indexEntry';
import { mergeAfterRead } from './mergeBlocks';
import { readBlockEntries } from './readBlockEntries';
import { getNearbyRegionIds } from './regions';

export interface IndexView {
  /** The unexpired entries of the regions that were read, which extend beyond the requested band. */
  entries: IndexEntry[];
  /** Merges the blocks that were read, where there are too many. Never rejects. */
  mergeBlocks: () => Promise<unknown>;
}

interface RegionView {
  region: RegionBlocks;
  smallBlocks: BlockSnapshot[];
  entryLists: IndexEntry[][];
}

/** Concurrent searches share a region's query and its backfill, which would otherwise be in memory once for each. */
const readQueue = createRunQueue<RegionView>();

function readRegion(context: ServerContext, indexName: IndexName, regionId: string): Promise<RegionView> {
  const region = getRegionBlocks(context.database, indexName, regionId);
  return readQueue.enqueueRun(region.path, async () => {
    const { docs } = await region.get();
    const entryLists = docs.map(readBlockEntries);
    if (!containsBackfill(docs)) entryLists.push(await backfillRegion(context, indexName, regionId));
    return { region, smallBlocks: docs.filter((snapshot) => snapshot.get('isLarge') === false), entryLists };
  });
}

/** Reads every user up to `maxBand` from `cell`, with one query a region. It takes no lock. */
export async function readIndex(
  context: ServerContext,
  indexName: IndexName,
  cell: string,
  maxBand: DistanceBand,
): Promise<IndexView> {
  const results = await Promise.all(
    getNearbyRegionIds(cell, maxBand).map((regionId) => readRegion(context, indexName, regionId)),
  );
  const latestEntries = selectLatestEntries(results.flatMap(({ entryLists }) => entryLists));
  return {
    entries: latestEntries.filter((entry) => entry.expiresAt > context.now),
    mergeBlocks: () =>
      Promise.all(results.map(({ region, smallBlocks }) => mergeAfterRead(context, region, smallBlocks))),
  };
}
