import { getAreaId, getCellId } from '@nearlight/common';
import fc from 'fast-check';
import { getNearbyRegionIds, getRegionId, listRegionAreaIds } from './regions';

const PARAMETERS = { seed: 20_270_111, numRuns: 100 };

const cellArbitrary = fc
  .record({ latitude: fc.integer({ min: -9000, max: 9000 }), longitude: fc.integer({ min: -18_000, max: 18_000 }) })
  .map(({ latitude, longitude }) => getCellId({ latitude: latitude / 100, longitude: longitude / 100 }));

it('the 25 km around a cell touch at most 4 regions', () => {
  fc.assert(
    fc.property(cellArbitrary, (cell) => getNearbyRegionIds(cell, 25).length <= 4),
    PARAMETERS,
  );
});

it("a cell's region lists the cell's area", () => {
  fc.assert(
    fc.property(cellArbitrary, (cell) => listRegionAreaIds(getRegionId(cell)).includes(getAreaId(cell))),
    PARAMETERS,
  );
});
