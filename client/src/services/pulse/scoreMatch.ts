import { calculateMatchScore, GOLD_FRAME_MINIMUM_SCORE, type DistanceBand, type MatchTraits } from '@nearlight/common';

/** `hasGoldFrame` is whether the viewer's plan includes the gold frame. */
export function scoreMatch(
  viewer: MatchTraits,
  target: MatchTraits & { band: DistanceBand | null },
  hasGoldFrame: boolean,
): { score: number; isGold: boolean } {
  const score = calculateMatchScore(viewer, target, target.band);
  return { score, isGold: hasGoldFrame && score >= GOLD_FRAME_MINIMUM_SCORE };
}
