import type { DepthScanner } from '@nearlight/client/src/services/verification/DepthScanner';
import { createDepthGrid, getHeadHeight } from '@nearlight/common/test/depthGrids';
import { create } from 'zustand';

export interface FakeDepthScannerState {
  /** The scanned shape. Null is a phone without a depth sensor. */
  surface: 'head' | 'plane' | null;
}

export function createFakeDepthScanner() {
  const useStore = create<FakeDepthScannerState>(() => ({ surface: null }));
  const scanner: DepthScanner = {
    isAvailable: () => useStore.getState().surface !== null,
    scanDepthGrid: async () => createDepthGrid(useStore.getState().surface === 'head' ? getHeadHeight : () => 0),
  };
  return { ...scanner, useStore, setState: useStore.setState };
}
