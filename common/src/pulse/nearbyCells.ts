import {
  CELL_SIZE_KM,
  formatCellId,
  getCellCentre,
  getColumnCount,
  getColumnIndex,
  getDistanceBand,
  MAX_DISTANCE_BAND,
  parseCellId,
  ROW_COUNT,
  type DistanceBand,
} from './grid';

const ROW_SEARCH_RADIUS = Math.ceil(MAX_DISTANCE_BAND / CELL_SIZE_KM);
// Near a pole a row is a small circle, and its part within range can be as long as the range's circumference.
const COLUMN_SEARCH_RADIUS = Math.ceil((Math.PI * MAX_DISTANCE_BAND) / CELL_SIZE_KM) + 1;

/** An area is about 12 km square, which keeps the areas within 25 km under Firestore's 30 values per "in" filter. */
const CELLS_PER_AREA_SIDE = 5;

function getRowCandidates(row: number, longitude: number): string[] {
  const columnCount = getColumnCount(row);
  const firstColumn = getColumnIndex(longitude, columnCount) - COLUMN_SEARCH_RADIUS;
  return Array.from({ length: Math.min(columnCount, 2 * COLUMN_SEARCH_RADIUS + 1) }, (_, index) =>
    formatCellId(row, (((firstColumn + index) % columnCount) + columnCount) % columnCount),
  );
}

/** Returns the cells within 25 km, each under its own band only: about 1, 13, 41 and 286 cells. */
export function getCellIdsByBand(cellId: string): Record<DistanceBand, string[]> {
  const { row: centreRow } = parseCellId(cellId);
  const { longitude } = getCellCentre(cellId);
  const lastRow = Math.min(ROW_COUNT - 1, centreRow + ROW_SEARCH_RADIUS);
  const cellIdsByBand: Record<DistanceBand, string[]> = { 1: [], 5: [], 10: [], 25: [] };

  for (let row = Math.max(0, centreRow - ROW_SEARCH_RADIUS); row <= lastRow; row++) {
    for (const candidateId of getRowCandidates(row, longitude)) {
      const band = getDistanceBand(cellId, candidateId);
      if (band !== null) cellIdsByBand[band].push(candidateId);
    }
  }
  return cellIdsByBand;
}

/** Returns the id of the coarse area that contains the cell, as a{row}c{column}. */
export function getAreaId(cellId: string): string {
  const areaRow = Math.floor(parseCellId(cellId).row / CELLS_PER_AREA_SIDE);
  const middleRow = Math.min(ROW_COUNT - 1, Math.floor((areaRow + 0.5) * CELLS_PER_AREA_SIDE));
  const areaColumnCount = Math.max(1, Math.floor(getColumnCount(middleRow) / CELLS_PER_AREA_SIDE));
  return `a${areaRow}c${getColumnIndex(getCellCentre(cellId).longitude, areaColumnCount)}`;
}

/** Returns at most 30 areas that cover every cell within 25 km. They also cover cells out of range. */
export function getNearbyAreaIds(cellId: string): string[] {
  return [...new Set(Object.values(getCellIdsByBand(cellId)).flat().map(getAreaId))];
}
