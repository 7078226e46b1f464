import type { Interest } from '../profile/catalog';
import { getAvatarSeed } from './gradients';

const CELL_SIZE = { width: 58, height: 46 };
const ICON_SIZES = [18, 22, 26];
const MAX_OFFSET = 7;
const MAX_ROTATION_DEGREES = 28;

interface PatternIcon {
  interest: Interest;
  left: number;
  top: number;
  size: number;
  rotation: number;
}

/** Returns an integer from -limit to limit that depends only on `key` and `userId`. */
function getVariation(key: string, userId: string, limit: number): number {
  return (getAvatarSeed(key + userId) % (2 * limit + 1)) - limit;
}

/** One icon per cell of a staggered grid. An icon's position depends on neither `width` nor `height`. */
export function calculateCoverPattern(
  userId: string,
  interests: readonly Interest[],
  width: number,
  height: number,
): PatternIcon[] {
  const icons: PatternIcon[] = [];
  for (let row = 0; row * CELL_SIZE.height < height; row++) {
    for (let column = 0; column * CELL_SIZE.width < width; column++) {
      const cellKey = `${row},${column}`;
      const interest = interests[(column + row * 2) % interests.length];
      const size = ICON_SIZES[getAvatarSeed(cellKey + userId) % ICON_SIZES.length];
      if (interest === undefined || size === undefined) continue;
      icons.push({
        interest,
        size,
        left: (column + (row % 2) / 2) * CELL_SIZE.width + getVariation(`x${cellKey}`, userId, MAX_OFFSET),
        top: row * CELL_SIZE.height + getVariation(`y${cellKey}`, userId, MAX_OFFSET),
        rotation: getVariation(`r${cellKey}`, userId, MAX_ROTATION_DEGREES),
      });
    }
  }
  return icons;
}
