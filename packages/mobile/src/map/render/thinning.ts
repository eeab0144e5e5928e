/*
 * At each whole zoom level the world is cut into cells 8 dp across, and in each cell only the
 * newest symbol of each type is drawn. The cells of one level nest in those of the last, so a
 * symbol that has appeared stays as the user zooms in, and panning changes nothing. Where even
 * those cells are mostly full, the map is drawn with the larger cells of a lower level.
 */
import type { SymbolTable } from "./symbol-table";

export const ALWAYS_DRAWN_UP_TO = 2000;
/** From here on even symbols that share one point are all drawn. */
const ALL_SHOWN_FROM_ZOOM = 20;

/** Above the first, cells are doubled to 16 dp; above the second, again to 32 dp. */
const BLOTTING_GROWTHS = [1.4, 2.2];

/** Cells along a side of the world at zoom 25, the finest whose numbers fit in 32 bits. */
const FINEST_CELLS = 2 ** 30;
/** Two cell numbers that begin with this many equal bits are in one cell at zoom 0. */
const BITS_AT_ZOOM_0 = 7;

/** Adding 1 keeps the polar rows beyond the world's square positive. */
function cellOf(world: number): number {
  return ((world + 1) * FINEST_CELLS) | 0;
}

/** The zoom at which two points, whose cell numbers differ in these bits, get a cell each. */
function partingZoom(differingBits: number): number {
  return Math.max(0, Math.min(ALL_SHOWN_FROM_ZOOM, Math.clz32(differingBits) + 1 - BITS_AT_ZOOM_0));
}

/**
 * Fills in `shownFrom`: the zoom at which each symbol parts from the last of the newer ones.
 * Newest first, each walks down a quadtree of the symbols that hold its cell at ever finer levels.
 * A symbol's branches are kept in a list, each named by the depth and quarter where it splits off.
 */
export function thin({ count, worldX, worldY, layers, shownFrom }: SymbolTable): void {
  shownFrom.fill(0);
  if (count <= ALWAYS_DRAWN_UP_TO) return;
  const NONE = -1;
  const columns = new Int32Array(count);
  const rows = new Int32Array(count);
  const firstBranch = new Int32Array(count).fill(NONE);
  const nextBranch = new Int32Array(count);
  const branchNames = new Uint8Array(count);
  const roots: number[] = [];

  for (let symbol = count - 1; symbol >= 0; symbol--) {
    const column = (columns[symbol] = cellOf(worldX[symbol]!));
    const row = (rows[symbol] = cellOf(worldY[symbol]!));
    let holder = (roots[layers[symbol]!] ??= symbol);
    while (holder !== symbol) {
      const columnBits = column ^ columns[holder]!;
      const rowBits = row ^ rows[holder]!;
      const depth = Math.clz32(columnBits | rowBits);
      const name = depth * 4 + ((columnBits << depth) >>> 31) * 2 + ((rowBits << depth) >>> 31);
      let branch = firstBranch[holder]!;
      while (branch !== NONE && branchNames[branch] !== name) branch = nextBranch[branch]!;
      if (branch === NONE) {
        shownFrom[symbol] = partingZoom(columnBits | rowBits);
        // Symbols at one point are left out of the tree, where they would form one long chain.
        if (shownFrom[symbol] === ALL_SHOWN_FROM_ZOOM) break;
        branchNames[symbol] = name;
        nextBranch[symbol] = firstBranch[holder]!;
        branch = firstBranch[holder] = symbol;
      }
      holder = branch;
    }
  }
}

/** Gives what `thin` would, for a thinned table that has gained one row at its end. */
export function thinAroundNewest({ count, worldX, worldY, layers, shownFrom }: SymbolTable): void {
  const newest = count - 1;
  const column = cellOf(worldX[newest]!);
  const row = cellOf(worldY[newest]!);
  for (let symbol = 0; symbol < newest; symbol++) {
    if (layers[symbol] !== layers[newest]) continue;
    const parting = partingZoom(
      (column ^ cellOf(worldX[symbol]!)) | (row ^ cellOf(worldY[symbol]!)),
    );
    if (parting > shownFrom[symbol]!) shownFrom[symbol] = parting;
  }
}

/**
 * Fills in `levels`. Halving the cells brings out four times as many symbols where every cell is
 * full, and no more where the symbols stand apart, so that growth measures how solid the ink is.
 */
export function chooseLevels({ count, shownFrom, levels }: SymbolTable): void {
  const drawnAt = new Int32Array(levels.length);
  for (let symbol = 0; symbol < count; symbol++) drawnAt[shownFrom[symbol]!]!++;
  for (let zoom = 1; zoom < levels.length; zoom++) {
    drawnAt[zoom]! += drawnAt[zoom - 1]!;
    const growth = zoom < ALL_SHOWN_FROM_ZOOM ? drawnAt[zoom]! / drawnAt[zoom - 1]! : 1;
    const coarser = BLOTTING_GROWTHS.filter((blotting) => growth > blotting).length;
    levels[zoom] = Math.max(levels[zoom - 1]!, zoom - coarser);
  }
}
