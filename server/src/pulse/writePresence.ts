import type { Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { ServerContext } from '../core/context';
import { getPresences, type Presence } from './collections';
import { createBlocks, getRegionBlocks, type RegionBlocks } from './searchIndex/indexBlocks';
import { createIndexEntry, INDEX_NAMES, type IndexEntry, type IndexName } from './searchIndex/indexEntry';
import { getRegionId } from './searchIndex/regions';

interface PresenceChange {
  /** It must have been read in the same transaction. */
  previous: Presence | undefined;
  next: Presence;
}

function listNewEntries(indexName: IndexName, { previous, next }: PresenceChange, version: number): IndexEntry[] {
  const previousEntry = previous === undefined ? null : createIndexEntry(indexName, previous, version);
  const nextEntry = createIndexEntry(indexName, next, version);
  // An unchanged entry that predates the index is added by the region's backfill.
  if (isDeepStrictEqual(previousEntry, nextEntry)) return [];

  const entries = nextEntry === null ? [] : [nextEntry];
  if (
    previousEntry !== null &&
    (nextEntry === null || getRegionId(nextEntry.cell) !== getRegionId(previousEntry.cell))
  ) {
    // The lower version lets the new entry win in a search that reads both regions.
    entries.push({ ...previousEntry, version: version - 1, expiresAt: 0 });
  }
  return entries;
}

/**
 * Stores a presence together with its changed index entries, and returns the regions that received a block. Each entry
 * is a new document, so concurrent users share no lock.
 */
export function writePresence(
  { database, now }: ServerContext,
  transaction: Transaction,
  change: PresenceChange,
): RegionBlocks[] {
  const { previous, next } = change;
  const indexVersion = Math.max(now, (previous?.indexVersion ?? 0) + 2);
  transaction.set(getPresences(database).doc(next.userId), { ...next, indexVersion });

  const regions: RegionBlocks[] = [];
  for (const indexName of INDEX_NAMES) {
    for (const entry of listNewEntries(indexName, change, indexVersion)) {
      const region = getRegionBlocks(database, indexName, getRegionId(entry.cell));
      createBlocks(transaction, region, [entry]);
      regions.push(region);
    }
  }
  return regions;
}
