import * as z from 'zod';

export interface Position {
  latitude: number;
  longitude: number;
}

/** The upper bounds of the bands, in km. */
export const DISTANCE_BANDS = [1, 5, 10, 25] as const;

export const MAX_DISTANCE_BAND = 25;

export const distanceBandSchema = z.literal(DISTANCE_BANDS);

export type DistanceBand = z.infer<typeof distanceBandSchema>;

const EARTH_RADIUS_KM = 6371;
export const CELL_SIZE_KM = 2.4;
export const ROW_COUNT = Math.round((Math.PI * EARTH_RADIUS_KM) / CELL_SIZE_KM);
const ROW_HEIGHT_DEGREES = 180 / ROW_COUNT;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function getRowLatitude(row: number): number {
  return (row + 0.5) * ROW_HEIGHT_DEGREES - 90;
}

/** Rows nearer a pole have fewer columns, so that a cell has the same size at every latitude. */
export function getColumnCount(row: number): number {
  const circumferenceKm = 2 * Math.PI * EARTH_RADIUS_KM * Math.cos(convertToRadians(getRowLatitude(row)));
  return Math.max(1, Math.round(circumferenceKm / CELL_SIZE_KM));
}

export function parseCellId(cellId: string): { row: number; column: number } {
  const [row = NaN, column = NaN] = cellId.slice(1).split('c').map(Number);
  return { row, column };
}

export function formatCellId(row: number, column: number): string {
  return `r${row}c${column}`;
}

/** Returns the index of the column that contains the longitude, in a row of columnCount equal columns. */
export function getColumnIndex(longitude: number, columnCount: number): number {
  return Math.floor(((longitude + 180) / 360) * columnCount) % columnCount;
}

function isCellInGrid(cellId: string): boolean {
  const { row, column } = parseCellId(cellId);
  return row < ROW_COUNT && column < getColumnCount(row);
}

export const cellIdSchema = z
  .string()
  .regex(/^r(0|[1-9]\d{0,3})c(0|[1-9]\d{0,4})$/)
  .refine(isCellInGrid, 'cellId is outside the grid.');

/** Returns the id of the cell that contains the position, as r{row}c{column}. */
export function getCellId({ latitude, longitude }: Position): string {
  const row = Math.min(ROW_COUNT - 1, Math.floor((latitude + 90) / ROW_HEIGHT_DEGREES));
  return formatCellId(row, getColumnIndex(longitude, getColumnCount(row)));
}

export function getCellCentre(cellId: string): Position {
  const { row, column } = parseCellId(cellId);
  return { latitude: getRowLatitude(row), longitude: ((column + 0.5) / getColumnCount(row)) * 360 - 180 };
}

/** Great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(convertToRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(convertToRadians(from.latitude)) *
      Math.cos(convertToRadians(to.latitude)) *
      Math.sin(convertToRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the band of the distance between the cell centres, or null from 25 km. */
export function getDistanceBand(cellIdA: string, cellIdB: string): DistanceBand | null {
  const distanceKm = calculateDistanceKm(getCellCentre(cellIdA), getCellCentre(cellIdB));
  return DISTANCE_BANDS.find((band) => distanceKm < band) ?? null;
}
