import { createAccountStore } from '../../core/accountStore';

export type LocationProblem = 'permissionRequired' | 'permissionDenied' | 'servicesOff' | 'noFix';

interface LocationState {
  /** Null before the first fix, and while there is a problem. */
  cell: string | null;
  problem: LocationProblem | null;
  /** True while `cell` is being checked against a new fix. */
  isLocating: boolean;
  /** The latest non-null `cell`, and the earliest time at which another may replace it. */
  heldCell: { cell: string; until: number } | null;
}

/** Holds the cell only, and in memory only. Coordinates are discarded as soon as they arrive. */
export const useLocationStore = createAccountStore<LocationState>({
  name: 'location',
  initialState: { cell: null, problem: null, isLocating: false, heldCell: null },
});

/** The cell to send in a request: null unless it is confirmed by the latest fix. */
export function selectCurrentCell({ cell, isLocating }: LocationState): string | null {
  return isLocating ? null : cell;
}
