/*
 * The records at one scale, in blocks of 16 by 16 cells, each cut when it is first needed. Points
 * here are in dp from the world's corner, as if symbols were of medium size.
 */
import type { Point } from "../camera";
import { newCell, type Block, type Cell } from "./cell";
import { boxOutline, type Footprint } from "./outline";
import { cellBitsAt } from "./own-place";
import type { Pin, PinIndex } from "./pins";
import { fillsAtLeast, forEachCrowd, itemsIn, share, squareAt, WORLD_BITS } from "./quadtree";

const BLOCK_CELL_BITS = 4;
const CELLS_ACROSS = 2 ** BLOCK_CELL_BITS;
const LAST_CELL = CELLS_ACROSS - 1;
const DENSE_FROM_CELLS = 32;

/** Adds to `found` those that lie no further than `distance` to any side of a point. */
export function collectNear<Item extends Point>(
  found: Item[],
  items: readonly Item[],
  { x, y }: Point,
  distance: number,
): void {
  const left = x - distance;
  const right = x + distance;
  const top = y - distance;
  const bottom = y + distance;
  for (let at = 0, { length } = items; at < length; at++) {
    const item = items[at]!;
    if (item.x >= left && item.x <= right && item.y >= top && item.y <= bottom) found.push(item);
  }
}

export function createBlocks(index: PinIndex, scale: number) {
  const cellBits = cellBitsAt(scale);
  const blockBits = cellBits + BLOCK_CELL_BITS;
  const blocksAround = 2 ** (WORLD_BITS - blockBits);
  const blockDp = scale / blocksAround;
  const cellDp = blockDp / CELLS_ACROSS;
  const blockOutline = boxOutline(blockDp, blockDp);
  const blocksByRow = new Map<number, Map<number, Block>>();
  const knownBlocks: Block[] = [];

  /** Takes a block's records from the index, and forgets all else about it. */
  function reset(block: Block): Block {
    const isOnEarth = block.row >= -blocksAround && block.row < 2 * blocksAround;
    block.square = isOnEarth ? squareAt(index.root, block.corner, blockBits) : undefined;
    block.isDense = !!block.square && fillsAtLeast(block.square, cellBits, DENSE_FROM_CELLS);
    block.cells = block.grid = block.undecided = undefined;
    block.symbols = [];
    block.unfocusedSymbols = [];
    return block;
  }

  function newBlock(column: number, row: number): Block {
    const lap = Math.floor(column / blocksAround);
    const block = reset({
      x: (column + 0.5) * blockDp,
      y: (row + 0.5) * blockDp,
      column,
      row,
      corner: {
        column: (column - lap * blocksAround) << blockBits,
        row: (row + blocksAround) << blockBits,
      },
      lap,
      square: undefined,
      isDense: false,
      cells: undefined,
      grid: undefined,
      undecided: undefined,
      symbols: [],
      unfocusedSymbols: [],
      dependsWithin: 0,
    });
    knownBlocks.push(block);
    return block;
  }

  function cellsOf(block: Block): Cell[] {
    if (block.cells) return block.cells;
    const { square, lap } = block;
    const tops = new Array<Pin | undefined>(CELLS_ACROSS ** 2);
    const counts = new Uint32Array(tops.length);
    const inUse: number[] = [];
    if (square) {
      forEachCrowd(square, cellBits, (pin, count) => {
        const at =
          ((pin.column >>> cellBits) & LAST_CELL) +
          CELLS_ACROSS * ((pin.row >>> cellBits) & LAST_CELL);
        const top = tops[at];
        if (!top) inUse.push(at);
        if (!top || pin.priority > top.priority) tops[at] = pin;
        counts[at]! += count;
      });
    }
    const grid = (block.grid = block.isDense ? new Array(tops.length) : undefined);
    return (block.cells = inUse
      .sort((a, b) => tops[b]!.priority - tops[a]!.priority)
      .map((at) => {
        const pin = tops[at]!;
        const cell = newCell(pin, (pin.x + lap) * scale, pin.y * scale, counts[at], block);
        if (grid) grid[at] = cell;
        return cell;
      }));
  }

  /** Those that hold anything, of the blocks that reach into a box about a point. */
  function blocksNear({ x, y }: Point, across: number, down = across): Block[] {
    const found: Block[] = [];
    const firstColumn = Math.floor((x - across) / blockDp);
    const lastColumn = (x + across) / blockDp;
    const lastRow = (y + down) / blockDp;
    for (let row = Math.floor((y - down) / blockDp); row <= lastRow; row++) {
      let known = blocksByRow.get(row);
      if (!known) blocksByRow.set(row, (known = new Map()));
      for (let column = firstColumn; column <= lastColumn; column++) {
        let block = known.get(column);
        if (!block) known.set(column, (block = newBlock(column, row)));
        if (block.square) found.push(block);
      }
    }
    return found;
  }

  function collectFromGrid(found: Cell[], block: Block, point: Point, distance: number): void {
    const grid = block.grid!;
    const column = point.x / cellDp - block.column * CELLS_ACROSS;
    const row = point.y / cellDp - block.row * CELLS_ACROSS;
    const reach = distance / cellDp;
    const left = column > reach ? (column - reach) | 0 : 0;
    const right = column + reach < LAST_CELL ? (column + reach) | 0 : LAST_CELL;
    const bottom = row + reach < LAST_CELL ? (row + reach) | 0 : LAST_CELL;
    for (let down = row > reach ? (row - reach) | 0 : 0; down <= bottom; down++) {
      for (let at = down * CELLS_ACROSS + left, last = at + right - left; at <= last; at++) {
        const cell = grid[at];
        if (cell) found.push(cell);
      }
    }
  }

  /** All that lie no further than `distance` to any side of a point, and maybe a cell beyond. */
  function cellsNear(point: Point, distance: number): Cell[] {
    const found: Cell[] = [];
    const blocks = blocksNear(point, distance);
    for (let at = 0; at < blocks.length; at++) {
      const block = blocks[at]!;
      const cells = block.cells ?? cellsOf(block);
      if (block.grid) collectFromGrid(found, block, point, distance);
      else collectNear(found, cells, point, distance);
    }
    return found;
  }

  return {
    blockDp,
    cellDp,
    knownBlocks: knownBlocks as readonly Block[],
    reset,
    cellsOf,
    blocksNear,
    cellsNear,
    footprintOf: ({ x, y }: Block): Footprint => ({ x, y, outline: blockOutline }),
    pinsIn: ({ pin }: Cell) => itemsIn(squareAt(index.root, pin, cellBits)!),
    isInBlock: (pin: Pin, block: Block) => share(pin, block.corner, blockBits),
    isInCell: (pin: Pin, cell: Cell) => share(pin, cell.pin, cellBits),
  };
}
