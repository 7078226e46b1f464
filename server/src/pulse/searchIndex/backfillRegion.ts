import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from '../../core/context';
import { getPresences, type Presence } from '../collections';
import { createBlocks, getRegionBlocks } from './indexBlocks';
import { createIndexEntry, type IndexEntry, type IndexName } from './indexEntry';
import { listRegionAreaIds } from './regions';

// Firestore limits an "in" filter to 30 values.
const MAX_AREAS_PER_QUERY = 30;
const PAGE_SIZE = 2000;

async function queryEntries(query: Query<Presence>, indexName: IndexName): Promise<IndexEntry[]> {
  const entries: IndexEntry[] = [];
  let lastSnapshot: QueryDocumentSnapshot<Presence> | undefined;
  do {
    const { docs } = await (lastSnapshot === undefined ? query : query.startAfter(lastSnapshot)).limit(PAGE_SIZE).get();
    const presences = docs.map((snapshot) => snapshot.data());
    entries.push(
      ...presences.flatMap((presence) => createIndexEntry(indexName, presence, presence.indexVersion) ?? []),
    );
    lastSnapshot = docs[PAGE_SIZE - 1];
  } while (lastSnapshot !== undefined);
  return entries;
}

/** Indexes the presences that were stored without an entry, and returns their entries. It runs once for a region. */
export async function backfillRegion(
  { database }: ServerContext,
  indexName: IndexName,
  regionId: string,
): Promise<IndexEntry[]> {
  const areaIds = listRegionAreaIds(regionId);
  const presences =
    indexName === 'subscribed'
      ? getPresences(database).where('acceptsNearbyAlerts', '==', true)
      : getPresences(database);
  const queries = [];
  while (areaIds.length > 0) queries.push(presences.where('areaId', 'in', areaIds.splice(0, MAX_AREAS_PER_QUERY)));
  const entries = (await Promise.all(queries.map((query) => queryEntries(query, indexName)))).flat();

  const batch = database.batch();
  createBlocks(batch, getRegionBlocks(database, indexName, regionId), entries, true);
  await batch.commit();
  return entries;
}
