import { DEPTH_GRID_SIZE } from '@nearlight/common';
import { createDepthGrid, getHeadHeight } from '@nearlight/common/test/depthGrids';
import { hasFaceRelief } from './hasFaceRelief';

describe('hasFaceRelief', () => {
  it.each([220, 350, 550])('accepts a head at %d mm', (distanceMm) => {
    expect(hasFaceRelief(createDepthGrid(getHeadHeight, distanceMm))).toBe(true);
  });

  it('accepts a head that is off centre and rotated by 90 degrees', () => {
    expect(hasFaceRelief(createDepthGrid((x, y) => getHeadHeight(y - 50, x + 40)))).toBe(true);
  });

  it.each([
    ['a plane', () => 0],
    ['a tilted plane', (x, y) => 0.6 * x - 0.3 * y],
    ['a plane with 3 mm of noise', (x, y) => 3 * Math.sin(x * 12.9 + y * 78.2)],
    ['a small print in front of a wall', (x, y) => (Math.abs(x) < 30 && Math.abs(y) < 30 ? 0 : null)],
    ['a bent print', (x) => -(x ** 2) / 120],
    ['a print that is bent diagonally', (x, y) => -((x + y) ** 2) / 240],
  ])('rejects %s', (_, surface) => {
    expect(hasFaceRelief(createDepthGrid(surface))).toBe(false);
  });

  it('rejects a grid without measurements', () => {
    expect(hasFaceRelief(Array(DEPTH_GRID_SIZE ** 2).fill(0))).toBe(false);
  });
});
