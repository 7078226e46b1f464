import type { DistanceBand } from './grid';

export interface MatchTraits {
  interests: readonly string[];
  intentions: readonly string[];
  languages: readonly string[];
}

export interface MatchPart {
  numerator: number;
  denominator: number;
}

export type MatchParts = Record<'interests' | 'intentions' | 'language' | 'proximity', MatchPart>;

export const GOLD_FRAME_MINIMUM_SCORE = 90;

const PROXIMITY_QUARTERS: Record<DistanceBand, number> = { 1: 4, 5: 3, 10: 2, 25: 1 };

export function getSharedIds<Id extends string>(ids: readonly Id[], otherIds: readonly string[]): Id[] {
  return ids.filter((id) => otherIds.includes(id));
}

function removeDuplicates(ids: readonly string[]): string[] {
  return ids.filter((id, index) => ids.indexOf(id) === index);
}

/** Uses no Set, which is slower for lists this short. A search calls it twice for every user in range. */
function calculateJaccardIndex(ids: readonly string[], otherIds: readonly string[]): MatchPart {
  const uniqueIds = removeDuplicates(ids);
  const sharedCount = getSharedIds(uniqueIds, otherIds).length;
  const unionSize = uniqueIds.length + removeDuplicates(otherIds).length - sharedCount;
  return { numerator: sharedCount, denominator: Math.max(1, unionSize) };
}

/** Returns the four parts of the score, each a fraction from 0 to 1. */
export function calculateMatchParts(viewer: MatchTraits, target: MatchTraits, band: DistanceBand | null): MatchParts {
  return {
    interests: calculateJaccardIndex(viewer.interests, target.interests),
    intentions: calculateJaccardIndex(viewer.intentions, target.intentions),
    language: { numerator: Math.min(1, getSharedIds(viewer.languages, target.languages).length), denominator: 1 },
    proximity: { numerator: band === null ? 0 : PROXIMITY_QUARTERS[band], denominator: 4 },
  };
}

/** Returns 0 to 100, rounded down. The sum uses integers, since floating point can turn an exact 90 into 89. */
export function calculateMatchScore(viewer: MatchTraits, target: MatchTraits, band: DistanceBand | null): number {
  const { interests, intentions, language, proximity } = calculateMatchParts(viewer, target, band);
  const commonDenominator = interests.denominator * intentions.denominator * proximity.denominator;
  const scalePart = ({ numerator, denominator }: MatchPart) => numerator * (commonDenominator / denominator);
  const weightedSum =
    35 * scalePart(interests) + 25 * scalePart(intentions) + 15 * scalePart(language) + 25 * scalePart(proximity);
  return Math.floor(weightedSum / commonDenominator);
}
