import type { DistanceBand, MatchTraits } from '@nearlight/common';
import { scoreMatch } from '../../services/pulse/scoreMatch';
import { useHasFeature, useProfile } from '../account/useSession';

/** The signed-in user's score with `target`, and whether it gets the gold frame. */
export function useMatchScore(target: MatchTraits, band: DistanceBand | null): { score: number; isGold: boolean } {
  return scoreMatch(useProfile(), { ...target, band }, useHasFeature('goldFrame'));
}
