import {
  AREA_ROW_COUNT,
  formatAreaId,
  getAreaColumnCount,
  getAreaId,
  getNearbyAreaIds,
  parseCellId,
  type DistanceBand,
} from '@nearlight/common';

/** A region is about 72 km square, so that the 25 km around any cell touch at most 4 regions. */
const AREAS_PER_REGION_SIDE = 6;

function listAreaRows(regionRow: number): number[] {
  const areaRows = Array.from(
    { length: AREAS_PER_REGION_SIDE },
    (_, index) => regionRow * AREAS_PER_REGION_SIDE + index,
  );
  return areaRows.filter((areaRow) => areaRow < AREA_ROW_COUNT);
}

/** Returns the function that maps an area column of `areaRow` to the column of its region. */
function createColumnMapper(areaRow: number): (areaColumn: number) => number {
  const areaRows = listAreaRows(Math.floor(areaRow / AREAS_PER_REGION_SIDE));
  const narrowestColumnCount = Math.min(...areaRows.map(getAreaColumnCount));
  const regionColumnCount = Math.max(1, Math.floor(narrowestColumnCount / AREAS_PER_REGION_SIDE));
  const areaColumnCount = getAreaColumnCount(areaRow);
  return (areaColumn) => Math.floor(((areaColumn + 0.5) / areaColumnCount) * regionColumnCount);
}

function getRegionIdOfArea(areaId: string): string {
  // Cell, area and region ids share the format {letter}{row}c{column}.
  const { row, column } = parseCellId(areaId);
  return `g${Math.floor(row / AREAS_PER_REGION_SIDE)}c${createColumnMapper(row)(column)}`;
}

/** Returns the id of the region that contains the cell. A region consists of whole areas. */
export function getRegionId(cell: string): string {
  return getRegionIdOfArea(getAreaId(cell));
}

export function getNearbyRegionIds(cell: string, maxBand: DistanceBand): string[] {
  return [...new Set(getNearbyAreaIds(cell, maxBand).map(getRegionIdOfArea))];
}

export function listRegionAreaIds(regionId: string): string[] {
  const region = parseCellId(regionId);
  return listAreaRows(region.row).flatMap((areaRow) => {
    const getRegionColumn = createColumnMapper(areaRow);
    return [...Array(getAreaColumnCount(areaRow)).keys()]
      .filter((areaColumn) => getRegionColumn(areaColumn) === region.column)
      .map((areaColumn) => formatAreaId(areaRow, areaColumn));
  });
}
