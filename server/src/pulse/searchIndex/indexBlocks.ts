import { timestampSchema } from '@nearlight/common';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import * as z from 'zod';
import { createConverter, openCollection } from '../../core/collections';
import { packedEntriesSchema, packEntries, unpackEntries } from './entryCodec';
import { selectLatestEntries, type IndexEntry, type IndexName } from './indexEntry';

/** Firestore limits a document to 1 MiB, which must also hold the dictionary. */
const MAX_BLOCK_BYTE_COUNT = 1_000_000;

/** From this size on a block is rewritten only together with its whole region. */
export const LARGE_BLOCK_ENTRY_COUNT = 500;

const indexBlockSchema = z.object({
  entries: packedEntriesSchema,
  isLarge: z.boolean(),
  /** True when the block contains the region's backfill from `presence`. A search repeats that while no block does. */
  isBackfilled: z.boolean(),
  /** The earliest expiresAt of the entries. Null without entries. */
  nextExpiryAt: timestampSchema.nullable(),
});

type IndexBlock = z.infer<typeof indexBlockSchema>;

/** The blocks of one index in one region. A block is never changed, only replaced by a merge. */
export type RegionBlocks = CollectionReference<IndexBlock>;

export type BlockSnapshot = QueryDocumentSnapshot<IndexBlock>;

/** A Transaction or a WriteBatch. */
interface BlockWriter {
  create: (reference: DocumentReference<IndexBlock>, block: IndexBlock) => unknown;
}

/** Server-only. */
export function getRegionBlocks(database: Firestore, indexName: IndexName, regionId: string): RegionBlocks {
  return openCollection(database, `pulseIndex/${indexName}_${regionId}/indexBlocks`, indexBlockSchema);
}

export function getAllIndexBlocks(database: Firestore) {
  return database.collectionGroup('indexBlocks').withConverter(createConverter(indexBlockSchema));
}

export function readLatestEntries(snapshots: BlockSnapshot[]): IndexEntry[] {
  return selectLatestEntries(snapshots.map((snapshot) => unpackEntries(snapshot.data().entries)));
}

export function containsBackfill(snapshots: BlockSnapshot[]): boolean {
  return snapshots.some((snapshot) => snapshot.get('isBackfilled') === true);
}

/** Writes one block, or several when `entries` exceed one. */
export function createBlocks(
  writer: BlockWriter,
  region: RegionBlocks,
  entries: IndexEntry[],
  isBackfilled = false,
): void {
  const packedEntries = packEntries(entries);
  if (packedEntries.bytes.length > MAX_BLOCK_BYTE_COUNT) {
    const chunkSize = Math.floor(entries.length / Math.ceil(packedEntries.bytes.length / MAX_BLOCK_BYTE_COUNT));
    createBlocks(writer, region, entries.slice(0, chunkSize), isBackfilled);
    createBlocks(writer, region, entries.slice(chunkSize), isBackfilled);
    return;
  }
  writer.create(region.doc(), {
    entries: packedEntries,
    isLarge: entries.length >= LARGE_BLOCK_ENTRY_COUNT,
    isBackfilled,
    nextExpiryAt: entries.length === 0 ? null : Math.min(...entries.map((entry) => entry.expiresAt)),
  });
}
