/* A grid over the Earth, so that the records near a place are found without going through the rest. */
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from "../distance";
import type { LatLon } from "../entities";

/** No cell is narrower or shorter than this. */
export const NEARBY_M = 300;

const ROW_DEG = NEARBY_M / METRES_PER_DEGREE;
const MOST_COLUMNS = Math.floor(360 / ROW_DEG);
const STEPS = [-1, 0, 1];

const rowOf = (lat: number) => Math.floor(lat / ROW_DEG);

/** Rows have fewer columns toward the poles, and go round the antimeridian. */
function cellIn(row: number, lon: number, columnsEast: number): number {
  const polewardRad = (Math.abs(row) + 2) * ROW_DEG * RADIANS_PER_DEGREE;
  const columns = Math.max(1, Math.floor(MOST_COLUMNS * Math.cos(polewardRad)));
  const column = Math.floor(((lon + 180) / 360) * columns) + columnsEast;
  return row * MOST_COLUMNS + ((column + columns) % columns);
}

export function gridCellOf({ lat, lon }: LatLon): number {
  return cellIn(rowOf(lat), lon, 0);
}

/** Between them, these hold everything within `NEARBY_M` of the place. */
export function gridCellsAround({ lat, lon }: LatLon): number[] {
  const cells = STEPS.flatMap((north) =>
    STEPS.map((east) => cellIn(rowOf(lat) + north, lon, east)),
  );
  return [...new Set(cells)];
}
