import fc from 'fast-check';
import { movePosition, positionArbitrary } from '../../test/positions';
import { DISTANCE_BANDS, getCellCentre, getCellId, getDistanceBand } from './grid';
import { getAreaId, getCellIdsByBand, getNearbyAreaIds } from './nearbyCells';

const SEEDED = { seed: 1, numRuns: 30 };
const cellArbitrary = positionArbitrary.map(getCellId);
const EDGE_CELLS = [
  { latitude: -16.8, longitude: 179.999 },
  { latitude: -16.8, longitude: -179.999 },
  { latitude: 51.48, longitude: 0 },
  { latitude: 90, longitude: 0 },
  { latitude: -90, longitude: 0 },
].map(getCellId);
const SEEDED_WITH_EDGES = { ...SEEDED, examples: EDGE_CELLS.map((cell): [string] => [cell]) };

/** Finds the cells within range by sampling positions, independently of the row and column arithmetic. */
function sampleCellsInRange(cell: string): string[] {
  const cells = new Set<string>();
  for (let distanceKm = 0; distanceKm < 27; distanceKm++) {
    for (let bearing = 0; bearing < 360; bearing += 5) {
      cells.add(getCellId(movePosition(getCellCentre(cell), distanceKm, bearing)));
    }
  }
  return [...cells].filter((otherCell) => getDistanceBand(cell, otherCell) !== null);
}

describe('getCellIdsByBand', () => {
  it('contains every cell within 25 km', () => {
    fc.assert(
      fc.property(cellArbitrary, (cell) => {
        const cells = new Set(Object.values(getCellIdsByBand(cell)).flat());
        return sampleCellsInRange(cell).every((otherCell) => cells.has(otherCell));
      }),
      SEEDED_WITH_EDGES,
    );
  });

  it('lists each cell once, under its own band', () => {
    fc.assert(
      fc.property(cellArbitrary, (cell) => {
        const cellsByBand = getCellIdsByBand(cell);
        return DISTANCE_BANDS.every(
          (band) =>
            new Set(cellsByBand[band]).size === cellsByBand[band].length &&
            cellsByBand[band].every((otherCell) => getDistanceBand(cell, otherCell) === band),
        );
      }),
      SEEDED_WITH_EDGES,
    );
  });
});

describe('getNearbyAreaIds', () => {
  it('covers every cell within 25 km', () => {
    fc.assert(
      fc.property(cellArbitrary, (cell) => {
        const areaIds = getNearbyAreaIds(cell);
        return sampleCellsInRange(cell).every((otherCell) => areaIds.includes(getAreaId(otherCell)));
      }),
      SEEDED_WITH_EDGES,
    );
  });

  it('fits one Firestore "in" filter', () => {
    fc.assert(
      fc.property(cellArbitrary, (cell) => getNearbyAreaIds(cell).length <= 30),
      SEEDED_WITH_EDGES,
    );
  });
});
