import { eastOf, worldSizeDp, type Camera, type Viewport } from "../camera/camera-math";
import type { SymbolTable } from "./symbol-table";

/** Half a fingertip, plus a little, which also covers the longest strike line. */
const TAP_RADIUS_DP = 28;

export function levelAt({ levels }: SymbolTable, { zoom }: Camera): number {
  "worklet";
  return levels[Math.floor(zoom)]!;
}

/**
 * The rows within a box about the camera that are drawn from a level in the given range, oldest
 * first. `isAll` says that the box left none of them out. A plain scan beats a spatial index here.
 */
function scan(
  table: SymbolTable,
  camera: Camera,
  box: Viewport,
  leastLevel: number,
  mostLevel: number,
) {
  "worklet";
  const { count, worldX, worldY, shownFrom } = table;
  const { x, y } = camera;
  const halfWidth = box.width / 2 / worldSizeDp(camera.zoom);
  const halfHeight = box.height / 2 / worldSizeDp(camera.zoom);
  const rows: number[] = [];
  let isAll = true;
  for (let row = 0; row < count; row++) {
    const from = shownFrom[row]!;
    if (from > mostLevel || from < leastLevel) continue;
    const south = worldY[row]! - y;
    if (south < halfHeight && south > -halfHeight && Math.abs(eastOf(worldX[row]!, x)) < halfWidth)
      rows.push(row);
    else isAll = false;
  }
  return { rows, isAll };
}

/** Thins at an ever lower level until no more than `budget` rows are left. */
function withinBudget(
  rows: number[],
  { shownFrom }: SymbolTable,
  fromLevel: number,
  budget: number,
): number[] {
  "worklet";
  let kept = rows;
  for (let level = fromLevel; kept.length > budget && level > 0; level--) {
    kept = kept.filter((row) => shownFrom[row]! < level);
  }
  return kept;
}

/** The rows to draw in a box about the camera, lowest rank first. */
export function rowsToDraw(table: SymbolTable, camera: Camera, box: Viewport, budget: number) {
  "worklet";
  const level = levelAt(table, camera);
  const { rows, isAll } = scan(table, camera, box, 0, level);
  const byLayer: number[][] = [];
  for (const row of withinBudget(rows, table, level, budget))
    (byLayer[table.layers[row]!] ??= []).push(row);
  return { rows: byLayer.flat(), isAll };
}

export function hidesSymbols(table: SymbolTable, camera: Camera, viewport: Viewport): boolean {
  return scan(table, camera, viewport, levelAt(table, camera) + 1, Infinity).rows.length > 0;
}

/** The rows under a finger, drawn or thinned away: nearest first, and then from the top down. */
export function rowsUnder(table: SymbolTable, touch: Camera): number[] {
  const { worldX, worldY, layers } = table;
  const finger = { width: 2 * TAP_RADIUS_DP, height: 2 * TAP_RADIUS_DP };
  const distanceDp = (row: number) =>
    Math.hypot(eastOf(worldX[row]!, touch.x), worldY[row]! - touch.y) * worldSizeDp(touch.zoom);
  return scan(table, touch, finger, 0, Infinity)
    .rows.filter((row) => distanceDp(row) <= TAP_RADIUS_DP)
    .sort((a, b) => distanceDp(a) - distanceDp(b) || layers[b]! - layers[a]! || b - a);
}
