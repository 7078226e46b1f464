import { DAY_MS, getDistanceBand, scoreTarget, type DistanceBand, type PulseFilters } from '@nearlight/common';
import { hash } from 'node:crypto';
import type { Viewer } from '../profile/viewer';
import type { IndexEntry } from './searchIndex/indexEntry';

export interface SearchCriteria {
  viewerId: string;
  viewer: Viewer;
  cell: string;
  filters: PulseFilters;
}

/** A user whom the index nominates. */
export interface Candidate {
  userId: string;
  band: DistanceBand;
  activeAt: number;
  /** It exists only in memory: a score is never stored, logged or sent. */
  score: number;
}

/** Returns every visible user of `entries` who meets `criteria` and is not in `excludedIds`, in no particular order. */
export function findCandidates(
  entries: IndexEntry[],
  criteria: SearchCriteria,
  excludedIds: Set<string>,
  now: number,
): Candidate[] {
  const bandsByCell = new Map<string, DistanceBand | null>();
  const candidates: Candidate[] = [];

  for (const entry of entries) {
    const { userId, cell, activeAt } = entry;
    let band = bandsByCell.get(cell);
    if (band === undefined) {
      band = getDistanceBand(criteria.cell, cell);
      bandsByCell.set(cell, band);
    }
    if (band === null || entry.invisibleUntil > now || excludedIds.has(userId)) continue;
    const score = scoreTarget(criteria, entry, band);
    if (score !== null) candidates.push({ userId, band, activeAt, score });
  }
  return candidates;
}

/**
 * Returns the best `limit` candidates, best first. A hash of viewer, candidate and day breaks ties, so the order
 * depends on neither activity nor a distance finer than the band.
 */
export function rankCandidates(candidates: Candidate[], limit: number, viewerId: string, now: number): Candidate[] {
  // Only the candidates from this score up can be in the result, which spares hashing and sorting the others.
  const lowestScore = new Uint8Array(candidates.map(({ score }) => score)).sort().at(-limit) ?? 0;
  const day = Math.floor(now / DAY_MS);
  const hashUserId = (userId: string) => parseInt(hash('sha256', `${viewerId}:${userId}:${day}`).slice(0, 12), 16);

  return candidates
    .filter(({ score }) => score >= lowestScore)
    .map((candidate) => ({ candidate, tieBreaker: hashUserId(candidate.userId) }))
    .sort((first, second) => second.candidate.score - first.candidate.score || first.tieBreaker - second.tieBreaker)
    .slice(0, limit)
    .map(({ candidate }) => candidate);
}
