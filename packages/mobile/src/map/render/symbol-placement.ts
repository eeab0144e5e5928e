import {
  eastOf,
  toScreen,
  worldSizeDp,
  type Camera,
  type Point,
  type Viewport,
} from "../camera/camera-math";
import { LOOK, type SymbolTable } from "./symbol-table";

/** Symbols on the screen, lowest first, as parallel lists. */
export interface Placement {
  readonly rows: readonly number[];
  readonly x: Float32Array;
  readonly y: Float32Array;
  /** 1 where the symbol keeps its dip number. */
  readonly isNumbered: Uint8Array;
}

const CELL_DP = 4;
const INK = 1;
const TEXT = 2;
const TEXT_HALF_WIDTH_DP = 10;
const TEXT_HALF_HEIGHT_DP = 6;
/** A number may graze the tip of another symbol, but not hide its middle. */
const INK_REACH_DP = 12;
/** No part of a symbol, its labels included, lies further than this from its position. */
export const SYMBOL_REACH_DP = 44;

/** A grid of what is taken, over a box about the camera. Its cells are fixed to the ground. */
function createClaims(camera: Camera, box: Viewport) {
  "worklet";
  const size = worldSizeDp(camera.zoom);
  const padDp = SYMBOL_REACH_DP + 2 * CELL_DP;
  const left = padDp + ((camera.x * size) % CELL_DP);
  const top = padDp + ((camera.y * size) % CELL_DP);
  const columns = Math.ceil((box.width + 2 * padDp) / CELL_DP);
  const cells = new Uint8Array(columns * Math.ceil((box.height + 2 * padDp) / CELL_DP));
  const cellAt = (x: number, y: number) =>
    (((y + top) / CELL_DP) | 0) * columns + (((x + left) / CELL_DP) | 0);

  /** Adds `claim` to every cell of a rectangle, and gives the claims that were there before. */
  const sweep = (x: number, y: number, halfWidth: number, halfHeight: number, claim: number) => {
    const first = cellAt(x - halfWidth, y - halfHeight);
    const across = cellAt(x + halfWidth, y - halfHeight) - first;
    const last = cellAt(x - halfWidth, y + halfHeight);
    let found = 0;
    for (let start = first; start <= last; start += columns) {
      for (let cell = start; cell <= start + across; cell++) {
        found |= cells[cell]!;
        cells[cell]! |= claim;
      }
    }
    return found;
  };
  return { cells, cellAt, sweep };
}

/**
 * Places the rows in a box about the camera, and picks the numbers to show. From the top symbol
 * down, a number stays if it covers no other text and no higher symbol. None is put near
 * `clearing`, where the highlighted symbol is drawn.
 */
export function placeSymbols(
  table: SymbolTable,
  rows: readonly number[],
  camera: Camera,
  box: Viewport,
  clearing: Point | undefined,
): Placement {
  "worklet";
  const { worldX, worldY, looks } = table;
  const size = worldSizeDp(camera.zoom);
  const placement = {
    rows,
    x: new Float32Array(rows.length),
    y: new Float32Array(rows.length),
    isNumbered: new Uint8Array(rows.length),
  };
  const { cells, cellAt, sweep } = createClaims(camera, box);

  if (clearing) {
    const { x, y } = toScreen(clearing, camera, box);
    const reach = SYMBOL_REACH_DP - 2 * CELL_DP;
    if (x >= 0 && x <= box.width && y >= 0 && y <= box.height) sweep(x, y, reach, reach, TEXT);
  }

  for (let index = rows.length - 1; index >= 0; index--) {
    const row = rows[index]!;
    const at = row * LOOK.stride;
    const x = (placement.x[index] = eastOf(worldX[row]!, camera.x) * size + box.width / 2);
    const y = (placement.y[index] = (worldY[row]! - camera.y) * size + box.height / 2);

    const textX = x + looks[at + LOOK.dipLabel + 1]!;
    const textY = y + looks[at + LOOK.dipLabel + 2]!;
    const fits =
      looks[at + LOOK.dipLabel] !== 0 &&
      cells[cellAt(textX, textY)] === 0 &&
      sweep(textX, textY, CELL_DP, CELL_DP / 2, 0) === 0 &&
      (sweep(textX, textY, TEXT_HALF_WIDTH_DP, TEXT_HALF_HEIGHT_DP, 0) & TEXT) === 0;
    if (fits) {
      placement.isNumbered[index] = 1;
      sweep(textX, textY, TEXT_HALF_WIDTH_DP, TEXT_HALF_HEIGHT_DP, TEXT);
    }
    // A custom type's initial is always drawn: without it the symbol would read as bedding.
    if (looks[at + LOOK.typeLabel] !== 0) {
      sweep(
        x + looks[at + LOOK.typeLabel + 1]!,
        y + looks[at + LOOK.typeLabel + 2]!,
        TEXT_HALF_WIDTH_DP,
        TEXT_HALF_HEIGHT_DP,
        TEXT,
      );
    }
    const sin = looks[at + LOOK.sin]!;
    const cos = looks[at + LOOK.cos]!;
    for (let along = -INK_REACH_DP; along <= INK_REACH_DP; along += INK_REACH_DP / 2) {
      cells[cellAt(x + along * sin, y - along * cos)]! |= INK;
    }
  }
  return placement;
}
