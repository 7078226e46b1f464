import type { ServerContext } from '../../core/context';
import { logError } from '../../core/errors';
import { commitUnlessChanged } from '../commitUnlessChanged';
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

async function mergeSmallBlocks(
  context: ServerContext,
  region: RegionBlocks,
  snapshots: BlockSnapshot[],
): Promise<void> {
  if (snapshots.length < MERGE_THRESHOLD) return;
  const entries = readLatestEntries(snapshots);
  if (entries.length >= LARGE_BLOCK_ENTRY_COUNT) await mergeRegion(context, region);
  else await replaceBlocks(region, snapshots, entries);
}

/** By region path: the last merge that this process has queued, and whether it has started. */
const queuedMerges = new Map<string, { promise: Promise<void>; hasStarted: boolean }>();

/**
 * Merges the region's small blocks if there are enough, and never rejects. Concurrent callers share one run, so that a
 * crowd of arrivals reads each block about once.
 */
export function mergeAfterWrite(context: ServerContext, region: RegionBlocks): Promise<void> {
  const previousMerge = queuedMerges.get(region.path);
  if (previousMerge?.hasStarted === false) return previousMerge.promise;

  async function runMerge(): Promise<void> {
    await previousMerge?.promise;
    merge.hasStarted = true;
    try {
      await mergeSmallBlocks(context, region, (await region.where('isLarge', '==', false).get()).docs);
    } catch (error) {
      logError('mergeAfterWrite', error);
    }
    if (queuedMerges.get(region.path) === merge) queuedMerges.delete(region.path);
  }

  const merge = { promise: runMerge(), hasStarted: false };
  queuedMerges.set(region.path, merge);
  return merge.promise;
}

/** The same for the blocks that a search has read, which costs no further read. */
export async function mergeAfterRead(
  context: ServerContext,
  region: RegionBlocks,
  snapshots: BlockSnapshot[],
): Promise<void> {
  if (queuedMerges.has(region.path)) return;
  const smallBlocks = snapshots.filter((snapshot) => snapshot.get('isLarge') === false);
  await mergeSmallBlocks(context, region, smallBlocks).catch((error: unknown) => logError('mergeAfterRead', error));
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
