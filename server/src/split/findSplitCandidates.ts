import { getCellIdsByBand, getDistanceBand } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../core/context';
import { getPresences, type Presence } from '../pulse/collections';
import type { Candidate } from '../pulse/loadNearbyCards';
import { isPresenceFresh } from '../pulse/presence';
import { readSparseRegion, selectPresences } from '../pulse/readSparseRegion';
import { scanPresences } from '../pulse/scanPresences';
import { getRemainingRanges } from '../pulse/searchOrder';

function createCandidate(viewerCell: string, presence: Presence): Candidate | null {
  const band = presence.cell === null ? null : getDistanceBand(viewerCell, presence.cell);
  return band === null ? null : { presence, band };
}

/** Returns those of `userIds` who are still nearby, in the same order. */
export async function findReturningCandidates(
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
async function* scanFromRandomId(context: RequestContext, cell: string, batchSize: number): AsyncGenerator<Presence> {
  const ranges = getRemainingRanges(randomUUID());
  const { 25: outerCells, ...innerCellsByBand } = getCellIdsByBand(cell);
  const innerCells = Object.values(innerCellsByBand).flat();
  const sparsePresences = await readSparseRegion(context, cell);

  if (sparsePresences) {
    yield* selectPresences(sparsePresences, [...innerCells, ...outerCells], ranges);
  } else {
    yield* scanPresences(context, innerCells, ranges, { getBatchSize: () => batchSize });
    yield* scanPresences(context, outerCells, ranges, { getBatchSize: () => batchSize });
  }
}

/** Draws up to `count` users: those who follow a random id. */
export async function drawRandomCandidates(
  context: RequestContext,
  cell: string,
  count: number,
  excludedIds: Set<string>,
): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  for await (const presence of scanFromRandomId(context, cell, count)) {
    const candidate = createCandidate(cell, presence);
    if (candidate !== null && !excludedIds.has(presence.userId)) candidates.push(candidate);
    if (candidates.length === count) break;
  }
  return candidates;
}
