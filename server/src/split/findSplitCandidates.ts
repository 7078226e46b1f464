import { getCellIdsByBand, getDistanceBand, SPLIT_BATCH_PAIR_COUNT } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../core/context';
import { getPresences, type Presence } from '../pulse/collections';
import type { Candidate } from '../pulse/loadNearbyCards';
import { isPresenceFresh } from '../pulse/presence';
import { readSparseRegion, selectPresences } from '../pulse/readSparseRegion';
import { scanPresences } from '../pulse/scanPresences';
import { getRemainingRanges } from '../pulse/searchOrder';

const BATCH_USER_COUNT = 2 * SPLIT_BATCH_PAIR_COUNT;

function createCandidate(viewerCell: string, presence: Presence): Candidate | null {
  const band = presence.cell === null ? null : getDistanceBand(viewerCell, presence.cell);
  return band === null ? null : { presence, band };
}

/** Returns those of `userIds` who are still nearby, in the same order. */
async function findReturningCandidates(
  { database, now }: RequestContext,
  cell: string,
  userIds: string[],
): Promise<Candidate[]> {
  const snapshots = await Promise.all(userIds.map((userId) => getPresences(database).doc(userId).get()));
  return snapshots.flatMap((snapshot) => {
    const presence = snapshot.data();
    return presence && isPresenceFresh(presence, now) ? (createCandidate(cell, presence) ?? []) : [];
  });
}

/** A sparse region is drawn from as a whole. Elsewhere the 25 km band, at ten queries, only makes up a shortfall. */
async function* scanFromRandomId(
  context: RequestContext,
  cell: string,
  sparsePresences: Presence[] | null,
  userCount: number,
): AsyncGenerator<Presence> {
  const ranges = getRemainingRanges(randomUUID());
  const { 25: outerCells, ...innerCellsByBand } = getCellIdsByBand(cell);
  const innerCells = Object.values(innerCellsByBand).flat();
  if (sparsePresences) {
    yield* selectPresences(sparsePresences, [...innerCells, ...outerCells], ranges);
    return;
  }
  // Parallel queries share the batch size. With only its exact share, one of them would need a second round trip.
  const control = { getBatchSize: () => 2 * userCount };
  yield* scanPresences(context, innerCells, ranges, control);
  yield* scanPresences(context, outerCells, ranges, control);
}

/** Returns the users of one batch: those of `returningIds` who are still nearby, then those who follow a random id. */
export async function findSplitCandidates(
  context: RequestContext,
  cell: string,
  returningIds: string[],
  hiddenUserIds: Set<string>,
): Promise<Candidate[]> {
  const [candidates, sparsePresences] = await Promise.all([
    findReturningCandidates(context, cell, returningIds),
    readSparseRegion(context, cell),
  ]);
  const excludedIds = new Set([context.userId, ...hiddenUserIds, ...returningIds]);
  for await (const presence of scanFromRandomId(context, cell, sparsePresences, BATCH_USER_COUNT - candidates.length)) {
    const candidate = createCandidate(cell, presence);
    if (candidate !== null && !excludedIds.has(presence.userId)) candidates.push(candidate);
    if (candidates.length === BATCH_USER_COUNT) break;
  }
  return candidates;
}
