import { useCallback, useEffect } from 'react';
import { logUnexpectedError } from '../../core/logError';
import { loadSplitPairs } from '../../services/split/splitPairs';
import { loadSplitUnlocks } from '../../services/split/splitUnlocks';
import { selectCurrentCell, useLocationStore } from '../../stores/pulse/locationStore';
import { useSplitStore } from '../../stores/split/splitStore';
import { useRefreshOnFocus } from '../shared/useRefreshOnFocus';

function refreshUnlocks(): void {
  // The saved list stays on screen, and the next focus tries again.
  loadSplitUnlocks().catch((error: unknown) => {
    logUnexpectedError('listSplitUnlocks failed.', error);
  });
}

/** Loads pairs and unlocks while Split is visible. Returns the function that looks for pairs again. */
export function useSplitRefresh(): () => void {
  const cell = useLocationStore(selectCurrentCell);
  const loadPairs = useCallback(() => {
    if (cell !== null) void loadSplitPairs(cell);
  }, [cell]);

  useRefreshOnFocus(refreshUnlocks);
  useRefreshOnFocus(loadPairs);
  useEffect(
    () =>
      useSplitStore.subscribe(({ pairs, lastBatch }, previousState) => {
        const isPairUsed = lastBatch === previousState.lastBatch && pairs.length < previousState.pairs.length;
        if (isPairUsed) loadPairs();
      }),
    [loadPairs],
  );
  return loadPairs;
}
