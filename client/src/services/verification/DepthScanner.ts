import type { DepthGrid } from '@nearlight/common';

export interface DepthScanner {
  isAvailable: () => boolean;
  /** Needs the camera permission, and exclusive access to the front camera. */
  scanDepthGrid: () => Promise<DepthGrid>;
}
