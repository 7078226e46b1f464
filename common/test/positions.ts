import fc from 'fast-check';
import type { Position } from '../src';

const KM_PER_DEGREE = 111.195;

function createPositionArbitrary(minLatitude: number, maxLatitude: number): fc.Arbitrary<Position> {
  // Integers give a uniform distribution; fc.double favours values near 0.
  return fc.record({
    latitude: fc.integer({ min: minLatitude * 1e5, max: maxLatitude * 1e5 }).map((value) => value / 1e5),
    longitude: fc.integer({ min: -180e5, max: 180e5 }).map((value) => value / 1e5),
  });
}

export const inhabitedPositionArbitrary = createPositionArbitrary(-70, 70);

/** Any position, with extra weight on both poles. */
export const positionArbitrary = fc.oneof(
  createPositionArbitrary(-90, 90),
  createPositionArbitrary(89.5, 90),
  createPositionArbitrary(-90, -89.5),
);

/** Returns the position at distanceKm from the origin along the great circle with the bearing. */
export function movePosition(origin: Position, distanceKm: number, bearingDegrees: number): Position {
  const radiansPerDegree = Math.PI / 180;
  const arc = (distanceKm / KM_PER_DEGREE) * radiansPerDegree;
  const bearing = bearingDegrees * radiansPerDegree;
  const originLatitude = origin.latitude * radiansPerDegree;
  const latitude = Math.asin(
    Math.sin(originLatitude) * Math.cos(arc) + Math.cos(originLatitude) * Math.sin(arc) * Math.cos(bearing),
  );
  const longitudeOffset = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLatitude),
    Math.cos(arc) - Math.sin(originLatitude) * Math.sin(latitude),
  );
  return {
    latitude: latitude / radiansPerDegree,
    longitude: ((origin.longitude + longitudeOffset / radiansPerDegree + 540) % 360) - 180,
  };
}
