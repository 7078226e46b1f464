import { DEPTH_GRID_SIZE, type DepthGrid } from '@nearlight/common';

const MIN_DISTANCE_MM = 150;
const MAX_DISTANCE_MM = 700;
// The short side of a front depth sensor spans about 55 degrees, which is 1.04 times the distance.
const GRID_WIDTH_PER_DISTANCE = 1.04;
const SAMPLE_RADIUS_MM = 35;
const MIN_PROTRUSION_MM = 8;
// A sample further than this behind the nose is background.
const MAX_FACE_DEPTH_MM = 90;
const GRID_MARGIN = DEPTH_GRID_SIZE / 4;

const AXES = [
  { rowStep: 0, columnStep: 1 },
  { rowStep: 1, columnStep: 0 },
  { rowStep: 1, columnStep: 1 },
  { rowStep: 1, columnStep: -1 },
];

function getDistance(grid: DepthGrid, row: number, column: number): number {
  return grid[row * DEPTH_GRID_SIZE + column] ?? 0;
}

/**
 * A nose tip is nearer than the mean of two opposite samples on every axis. On a plane that
 * difference is zero at any tilt, and on a bent sheet it is zero along the axis of the bend.
 */
function isNoseTip(grid: DepthGrid, row: number, column: number): boolean {
  const tipDistance = getDistance(grid, row, column);
  if (tipDistance < MIN_DISTANCE_MM || tipDistance > MAX_DISTANCE_MM) return false;
  const offset = Math.round((SAMPLE_RADIUS_MM * DEPTH_GRID_SIZE) / (tipDistance * GRID_WIDTH_PER_DISTANCE));

  return AXES.every(({ rowStep, columnStep }) => {
    const before = getDistance(grid, row - rowStep * offset, column - columnStep * offset) - tipDistance;
    const after = getDistance(grid, row + rowStep * offset, column + columnStep * offset) - tipDistance;
    const isOnFace = Math.min(before, after) > 0 && Math.max(before, after) <= MAX_FACE_DEPTH_MM;
    return isOnFace && (before + after) / 2 >= MIN_PROTRUSION_MM;
  });
}

/** Looks for a nose tip in the central half of the grid. The result does not depend on the sensor's orientation. */
export function hasFaceRelief(grid: DepthGrid): boolean {
  for (let row = GRID_MARGIN; row < DEPTH_GRID_SIZE - GRID_MARGIN; row++) {
    for (let column = GRID_MARGIN; column < DEPTH_GRID_SIZE - GRID_MARGIN; column++) {
      if (isNoseTip(grid, row, column)) return true;
    }
  }
  return false;
}
