import type { DistanceBand } from './grid';

/** No list has an id twice: profileInputSchema rejects that. */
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

/** Allocates nothing, since a search scores every user in range. */
function countSharedIds(ids: readonly string[], otherIds: readonly string[]): number {
  let count = 0;
  for (const id of ids) if (otherIds.includes(id)) count++;
  return count;
}

function calculateJaccardIndex(ids: readonly string[], otherIds: readonly string[]): MatchPart {
  const sharedCount = countSharedIds(ids, otherIds);
  return { numerator: sharedCount, denominator: Math.max(1, ids.length + otherIds.length - sharedCount) };
}

function scalePart({ numerator, denominator }: MatchPart, commonDenominator: number): number {
  return numerator * (commonDenominator / denominator);
}

/** Returns the four parts of the score, each a fraction from 0 to 1. */
export function calculateMatchParts(viewer: MatchTraits, target: MatchTraits, band: DistanceBand | null): MatchParts {
  return {
    interests: calculateJaccardIndex(viewer.interests, target.interests),
    intentions: calculateJaccardIndex(viewer.intentions, target.intentions),
    language: { numerator: Math.min(1, countSharedIds(viewer.languages, target.languages)), denominator: 1 },
    proximity: { numerator: band === null ? 0 : PROXIMITY_QUARTERS[band], denominator: 4 },
  };
}

/** Returns 0 to 100, rounded down. The sum uses integers, since floating point can turn an exact 90 into 89. */
export function calculateMatchScore(viewer: MatchTraits, target: MatchTraits, band: DistanceBand | null): number {
  const { interests, intentions, language, proximity } = calculateMatchParts(viewer, target, band);
  const commonDenominator = interests.denominator * intentions.denominator * proximity.denominator;
  const weightedSum =
    35 * scalePart(interests, commonDenominator) +
    25 * scalePart(intentions, commonDenominator) +
    15 * scalePart(language, commonDenominator) +
    25 * scalePart(proximity, commonDenominator);
  return Math.floor(weightedSum / commonDenominator);
}
