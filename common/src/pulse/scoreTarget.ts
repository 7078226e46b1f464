import { canDiscoverEachOther, getVisibleIntentions, type DatingTraits } from '../profile/dating';
import type { DistanceBand } from './grid';
import { calculateMatchScore, type MatchTraits } from './matchScore';
import { matchesFilters, type FilterTraits, type PulseFilters } from './pulseFilters';

/** Returns the target's score, or null when Dating fit or a filter excludes the target. */
export function scoreTarget(
  { viewer, filters }: { viewer: MatchTraits & DatingTraits; filters: PulseFilters },
  target: MatchTraits & DatingTraits & Omit<FilterTraits, 'band'>,
  band: DistanceBand,
): number | null {
  if (!canDiscoverEachOther(viewer, target)) return null;
  const { interests, languages, age, verified } = target;
  const traits = { interests, intentions: getVisibleIntentions(viewer, target), languages, age, verified, band };
  if (!matchesFilters(traits, filters)) return null;
  const score = calculateMatchScore(viewer, traits, band);
  return score >= filters.minMatch ? score : null;
}
