import { getCellIdsByBand, getDistanceBand } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../core/context';
import { getPresences, type Presence } from '../pulse/collections';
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

/** Draws up to `count` users from all bands: those who follow a random id. */
export async function drawRandomCandidates(
  context: RequestContext,
  cell: string,
  count: number,
  excludedIds: Set<string>,
): Promise<Candidate[]> {
  const cells = Object.values(getCellIdsByBand(cell)).flat();
  const candidates: Candidate[] = [];
  const control = { getBatchSize: () => count };

  for await (const presence of scanPresences(context, cells, getRemainingRanges(randomUUID()), control)) {
    const candidate = createCandidate(cell, presence);
    if (candidate !== null && !excludedIds.has(presence.userId)) candidates.push(candidate);
    if (candidates.length === count) break;
  }
  return candidates;
}
