import { useLocationStore, type LocationProblem } from '../../stores/pulse/locationStore';
import { useIsOffline } from '../shared/useDevice';

/** Returns the problem to explain in place of a list of nearby content, or null to show the list. */
export function useLocationProblem(hasSavedList: boolean): LocationProblem | null {
  const problem = useLocationStore((state) => state.problem);
  const isOffline = useIsOffline();
  // Without a network a phone often gets no fix either, and the saved list is more useful than the explainer.
  return isOffline && problem === 'noFix' && hasSavedList ? null : problem;
}
