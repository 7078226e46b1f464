import type { ServerContext } from '../../core/context';
import { logError } from '../../core/errors';
import { commitUnlessChanged } from '../commitUnlessChanged';
import { createRunQueue } from './createRunQueue';
import {
  containsBackfill,
  createBlocks,
  getAllIndexBlocks,
  LARGE_BLOCK_ENTRY_COUNT,
  readLatestEntries,
  type BlockSnapshot,
  type RegionBlocks,
} from './indexBlocks';
import type { IndexEntry } from './indexEntry';

/** A search of 4 regions then reads at most 2 small blocks in each, beside the large ones. */
const MERGE_THRESHOLD = 3;

/** Of two concurrent merges of one block, the second changes nothing. */
async function replaceBlocks(region: RegionBlocks, snapshots: BlockSnapshot[], entries: IndexEntry[]): Promise<void> {
  const batch = region.firestore.batch();
  for (const { ref } of snapshots) batch.delete(ref, { exists: true });
  createBlocks(batch, region, entries, containsBackfill(snapshots));
  await commitUnlessChanged(batch);
}

/** Only a merge of all blocks can drop an expired entry. In a partial one, that would restore an older version. */
export async function mergeRegion({ now }: ServerContext, region: RegionBlocks): Promise<void> {
  const { docs, empty } = await region.get();
  if (empty) return;
  await replaceBlocks(
    region,
    docs,
    readLatestEntries(docs).filter((entry) => entry.expiresAt > now),
  );
}

async function mergeSmallBlocks(context: ServerContext, region: RegionBlocks): Promise<void> {
  const { docs } = await region.where('isLarge', '==', false).get();
  if (docs.length < MERGE_THRESHOLD) return;
  const entries = readLatestEntries(docs);
  if (entries.length >= LARGE_BLOCK_ENTRY_COUNT) await mergeRegion(context, region);
  else await replaceBlocks(region, docs, entries);
}

const mergeQueue = createRunQueue<void>();

/**
 * Merges the region's small blocks if there are enough, and never rejects. Concurrent callers share one run, so that a
 * crowd of arrivals reads each block about once.
 */
export function mergeAfterWrite(context: ServerContext, region: RegionBlocks): Promise<void> {
  return mergeQueue.enqueueRun(region.path, () =>
    mergeSmallBlocks(context, region).catch((error: unknown) => logError('mergeAfterWrite', error)),
  );
}

/** Merges the small blocks that a search has read, which costs no further read unless the region is rewritten. */
export async function mergeAfterRead(
  context: ServerContext,
  region: RegionBlocks,
  smallBlocks: BlockSnapshot[],
): Promise<void> {
  if (smallBlocks.length < MERGE_THRESHOLD || mergeQueue.hasRun(region.path)) return;
  const entries = readLatestEntries(smallBlocks);
  // A rewrite holds the whole region in memory, so it goes through the queue, which also skips a repeated one.
  if (entries.length >= LARGE_BLOCK_ENTRY_COUNT) return mergeAfterWrite(context, region);
  await replaceBlocks(region, smallBlocks, entries).catch((error: unknown) => logError('mergeAfterRead', error));
}

/** Erases expired entries and departures, together with the older entries of the same users. */
export async function purgeIndex(context: ServerContext): Promise<void> {
  const query = getAllIndexBlocks(context.database).where('nextExpiryAt', '<=', context.now).orderBy('nextExpiryAt');
  // Each merge removes its region from the results.
  for (;;) {
    const [snapshot] = (await query.limit(1).get()).docs;
    if (snapshot === undefined) return;
    await mergeRegion(context, snapshot.ref.parent);
  }
}
