import { DEPTH_GRID_SIZE, type DepthGrid } from '../src';

const BACKGROUND_DISTANCE_MM = 1800;

/** Returns the height in mm toward the camera at (x, y) mm from the centre, or null outside the object. */
type Surface = (x: number, y: number) => number | null;

export function createDepthGrid(surface: Surface, distanceMm = 350): DepthGrid {
  const cellSizeMm = (distanceMm * 1.04) / DEPTH_GRID_SIZE;
  const centre = (DEPTH_GRID_SIZE - 1) / 2;
  return Array.from({ length: DEPTH_GRID_SIZE ** 2 }, (_, index) => {
    const height = surface(
      ((index % DEPTH_GRID_SIZE) - centre) * cellSizeMm,
      (Math.floor(index / DEPTH_GRID_SIZE) - centre) * cellSizeMm,
    );
    return height === null ? BACKGROUND_DISTANCE_MM : Math.round(distanceMm - height);
  });
}

/** An ellipsoid of 150 by 220 mm with a nose of 22 mm. */
export function getHeadHeight(x: number, y: number): number | null {
  const squaredRadius = (x / 75) ** 2 + (y / 110) ** 2;
  if (squaredRadius >= 1) return null;
  return 80 * (Math.sqrt(1 - squaredRadius) - 1) + 22 * Math.exp(-((x / 14) ** 2) - (y / 22) ** 2);
}
