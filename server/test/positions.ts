import { getCellCentre, getCellId, type Position } from '@nearlight/common';

const KM_PER_DEGREE = 111.195;

/** Returns a random cell centre. Tests that share a database stay out of each other's 25 km by starting from one. */
export function createRandomPosition(): Position {
  return getCellCentre(getCellId({ latitude: Math.random() * 100 - 50, longitude: Math.random() * 340 - 170 }));
}

export function offsetPosition({ latitude, longitude }: Position, northKm: number, eastKm = 0): Position {
  return {
    latitude: latitude + northKm / KM_PER_DEGREE,
    longitude: longitude + eastKm / (KM_PER_DEGREE * Math.cos((latitude * Math.PI) / 180)),
  };
}
