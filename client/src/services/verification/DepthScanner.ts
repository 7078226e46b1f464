import type { DepthGrid } from '@nearlight/common';

export interface DepthScanner {
  isAvailable: () => boolean;
  /** Needs the camera permission, and the front camera to itself. */
  scanDepthGrid: () => Promise<DepthGrid>;
}
