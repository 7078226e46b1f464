import {
  CELL_SIZE_KM,
  DISTANCE_BANDS,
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

/** An area is about 12 km square, which keeps the areas within 25 km under Firestore's 30 values per "in" filter. */
const CELLS_PER_AREA_SIDE = 5;

export const AREA_ROW_COUNT = Math.ceil(ROW_COUNT / CELLS_PER_AREA_SIDE);

/** A row with fewer columns is within about 150 km of a pole. */
const POLAR_ROW_COLUMN_COUNT = 400;

function getRowCandidates(row: number, longitude: number, band: DistanceBand): string[] {
  const columnCount = getColumnCount(row);
  // Near a pole a row is a small circle, and its part within range can be as long as the range's circumference.
  const radiusKm = columnCount < POLAR_ROW_COLUMN_COUNT ? Math.PI * band : band;
  const columnRadius = Math.ceil(radiusKm / CELL_SIZE_KM) + 2;
  const firstColumn = getColumnIndex(longitude, columnCount) - columnRadius;
  return Array.from({ length: Math.min(columnCount, 2 * columnRadius + 1) }, (_, index) =>
    formatCellId(row, (((firstColumn + index) % columnCount) + columnCount) % columnCount),
  );
}

/** Returns the cells of `band` that are in no nearer band: about 1, 13, 41 and 286 cells. */
export function getCellIdsInBand(cellId: string, band: DistanceBand): string[] {
  const { row: centreRow } = parseCellId(cellId);
  const { longitude } = getCellCentre(cellId);
  const rowRadius = Math.ceil(band / CELL_SIZE_KM);
  const lastRow = Math.min(ROW_COUNT - 1, centreRow + rowRadius);
  const candidateIds: string[] = [];

  for (let row = Math.max(0, centreRow - rowRadius); row <= lastRow; row++) {
    candidateIds.push(...getRowCandidates(row, longitude, band));
  }
  return candidateIds.filter((candidateId) => getDistanceBand(cellId, candidateId) === band);
}

export function getCellIdsByBand(cellId: string): Record<DistanceBand, string[]> {
  const getCellIds = (band: DistanceBand) => getCellIdsInBand(cellId, band);
  return { 1: getCellIds(1), 5: getCellIds(5), 10: getCellIds(10), 25: getCellIds(25) };
}

export function getAreaColumnCount(areaRow: number): number {
  const middleRow = Math.min(ROW_COUNT - 1, Math.floor((areaRow + 0.5) * CELLS_PER_AREA_SIDE));
  return Math.max(1, Math.floor(getColumnCount(middleRow) / CELLS_PER_AREA_SIDE));
}

export function formatAreaId(areaRow: number, areaColumn: number): string {
  return `a${areaRow}c${areaColumn}`;
}

/** Returns the id of the coarse area that contains the cell, as a{row}c{column}. */
export function getAreaId(cellId: string): string {
  const areaRow = Math.floor(parseCellId(cellId).row / CELLS_PER_AREA_SIDE);
  return formatAreaId(areaRow, getColumnIndex(getCellCentre(cellId).longitude, getAreaColumnCount(areaRow)));
}

/** Returns at most 30 areas that cover every cell up to `maxBand`. They also cover cells out of range. */
export function getNearbyAreaIds(cellId: string, maxBand: DistanceBand = MAX_DISTANCE_BAND): string[] {
  const cellIds = DISTANCE_BANDS.filter((band) => band <= maxBand).flatMap((band) => getCellIdsInBand(cellId, band));
  return [...new Set(cellIds.map(getAreaId))];
}
