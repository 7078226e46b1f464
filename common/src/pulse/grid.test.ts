import fc from 'fast-check';
import { inhabitedPositionArbitrary, movePosition, positionArbitrary } from '../../test/positions';
import { calculateDistanceKm, cellIdSchema, getCellCentre, getCellId, getDistanceBand, type Position } from './grid';

const SEEDED = { seed: 1, numRuns: 1000 };
const bearingArbitrary = fc.integer({ min: 0, max: 359 });

describe('getCellId', () => {
  it('returns a valid cell for any position', () => {
    fc.assert(
      fc.property(positionArbitrary, (position) => cellIdSchema.safeParse(getCellId(position)).success),
      SEEDED,
    );
  });

  it.each([
    [90, 0],
    [-90, 0],
    [90, 180],
    [0, 180],
    [0, -180],
  ])('returns a valid cell at latitude %d, longitude %d', (latitude, longitude) => {
    expect(cellIdSchema.safeParse(getCellId({ latitude, longitude })).success).toBe(true);
  });

  it('maps the centre of a cell to that cell', () => {
    fc.assert(
      fc.property(positionArbitrary.map(getCellId), (cell) => getCellId(getCellCentre(cell)) === cell),
      SEEDED,
    );
  });

  it('keeps a position within 2.1 km of its cell centre at every latitude', () => {
    fc.assert(
      fc.property(
        positionArbitrary,
        (position) => calculateDistanceKm(position, getCellCentre(getCellId(position))) < 2.1,
      ),
      SEEDED,
    );
  });

  it('gives one id to all positions within 1 km of a cell centre', () => {
    fc.assert(
      fc.property(
        inhabitedPositionArbitrary.map(getCellId),
        bearingArbitrary,
        (cell, bearing) => getCellId(movePosition(getCellCentre(cell), 1, bearing)) === cell,
      ),
      SEEDED,
    );
  });
});

describe('cellIdSchema', () => {
  it.each(['', '52.52,13.40', 'r1c', 'r01c1', 'r-1c1', 'r9999c0', 'r0c3', 'r10c1.5'])('rejects %j', (cell) => {
    expect(cellIdSchema.safeParse(cell).success).toBe(false);
  });
});

describe('getDistanceBand', () => {
  const getBandBetween = (from: Position, to: Position) => getDistanceBand(getCellId(from), getCellId(to));
  const berlin = { latitude: 52.52, longitude: 13.405 };

  it('is symmetric', () => {
    fc.assert(
      fc.property(positionArbitrary, fc.nat(30), bearingArbitrary, (from, distanceKm, bearing) => {
        const to = movePosition(from, distanceKm, bearing);
        return getBandBetween(from, to) === getBandBetween(to, from);
      }),
      SEEDED,
    );
  });

  it('returns 1 only for the same cell', () => {
    fc.assert(
      fc.property(positionArbitrary, fc.nat(3), bearingArbitrary, (from, distanceKm, bearing) => {
        const to = movePosition(from, distanceKm, bearing);
        return (getBandBetween(from, to) === 1) === (getCellId(from) === getCellId(to));
      }),
      SEEDED,
    );
  });

  it.each([
    [0, 1],
    [3, 5],
    [7.5, 10],
    [18, 25],
    [30, null],
  ])('maps %d km from a cell centre to band %p', (distanceKm, expectedBand) => {
    const centre = getCellCentre(getCellId(berlin));
    expect(getBandBetween(centre, movePosition(centre, distanceKm, 90))).toBe(expectedBand);
  });

  it('returns 5 for at least 95% of the pairs that are 3 km apart', () => {
    const placements = fc.sample(fc.tuple(inhabitedPositionArbitrary, bearingArbitrary), { ...SEEDED, unbiased: true });
    const bands = placements.map(([from, bearing]) => getBandBetween(from, movePosition(from, 3, bearing)));
    expect(bands.filter((band) => band === 5).length).toBeGreaterThanOrEqual(950);
  });

  it.each([
    ['the antimeridian', -16.8, 179.999],
    ['longitude 0', 51.48, 0.001],
    ['the north pole', 89.999, 90],
  ])('treats positions on either side of %s as neighbours', (_, latitude, longitude) => {
    expect([1, 5]).toContain(getBandBetween({ latitude, longitude }, { latitude, longitude: -longitude }));
  });
});
