import { getCellIdsByBand, getDistanceBand } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../core/context';
import { getPresences, type Presence } from '../pulse/collections';
import { findOccupiedCells } from '../pulse/findOccupiedCells';
import type { Candidate } from '../pulse/loadNearbyCards';
import { isPresenceFresh } from '../pulse/presence';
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
async function getCellGroups(context: RequestContext, cell: string): Promise<string[][]> {
  const { 25: outerCells, ...innerCellsByBand } = getCellIdsByBand(cell);
  const innerCells = Object.values(innerCellsByBand).flat();
  const { cells: occupiedCells } = await findOccupiedCells(context, cell);
  if (occupiedCells === null) return [innerCells, outerCells];
  return [[...innerCells, ...outerCells].filter((nearbyCell) => occupiedCells.has(nearbyCell))];
}

/** Draws up to `count` users: those who follow a random id. */
export async function drawRandomCandidates(
  context: RequestContext,
  cell: string,
  count: number,
  excludedIds: Set<string>,
): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  const ranges = getRemainingRanges(randomUUID());

  for (const cells of await getCellGroups(context, cell)) {
    for await (const presence of scanPresences(context, cells, ranges, { getBatchSize: () => count })) {
      const candidate = createCandidate(cell, presence);
      if (candidate !== null && !excludedIds.has(presence.userId)) candidates.push(candidate);
      if (candidates.length === count) return candidates;
    }
  }
  return candidates;
}
