import { getCellCentre, getCellId, type Position } from '@nearlight/common';
import { createHash, randomUUID } from 'node:crypto';

const KM_PER_DEGREE = 111.195;

let positionSeed: string = randomUUID();
let positionCount = 0;

/** Makes the next results of createRandomPosition a function of `seed`. */
export function seedRandomPositions(seed: string): void {
  positionSeed = seed;
  positionCount = 0;
}

/** Returns a random cell centre. Tests that share a database stay out of each other's 25 km by starting from one. */
export function createRandomPosition(): Position {
  positionCount += 1;
  const digest = createHash('sha256').update(`${positionSeed}/${positionCount}`).digest();
  const readFraction = (offset: number) => digest.readUInt32BE(offset) / 2 ** 32;
  return getCellCentre(getCellId({ latitude: readFraction(0) * 100 - 50, longitude: readFraction(4) * 340 - 170 }));
}

export function offsetPosition({ latitude, longitude }: Position, northKm: number, eastKm = 0): Position {
  return {
    latitude: latitude + northKm / KM_PER_DEGREE,
    longitude: longitude + eastKm / (KM_PER_DEGREE * Math.cos((latitude * Math.PI) / 180)),
  };
}
