import { DEPTH_GRID_SIZE } from '@nearlight/common';
import { depthScannerModule } from '../../../modules/depth-scanner';
import type { DepthScanner } from './DepthScanner';

export const deviceDepthScanner: DepthScanner = {
  isAvailable: () => depthScannerModule?.hasTrueDepthCamera() ?? false,
  async scanDepthGrid() {
    if (depthScannerModule === null) throw new Error('The DepthScanner module is not part of this build.');
    return depthScannerModule.scanDepthGrid(DEPTH_GRID_SIZE);
  },
};
