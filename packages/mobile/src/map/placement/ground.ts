/*
 * The ground at one scale, in blocks of 16 by 16 cells, each worked out when it is first needed.
 * Points here are in dp from the world's corner, as if symbols were of medium size.
 */
import { eastOf, type Point } from "../camera";
import type { Fan, Figure } from "./fan";
import { discOutline, firstTouching, SPECK_REACH_DP, touches, type Footprint } from "./outline";
import { cellBitsAt, isAtOwnPlace } from "./own-place";
import type { Look, Pin, PinIndex } from "./pins";
import { cutInto, share, squareAt, WORLD_BITS, type Square } from "./quadtree";

const BLOCK_CELL_BITS = 4;
const CELLS_ACROSS = 2 ** BLOCK_CELL_BITS;
/** With this many of its cells in use, a block has no room for a fan. */
const DENSE_FROM_CELLS = 32;
const SPECK_LOOK = { outline: discOutline(SPECK_REACH_DP) };

/** The records of one cell, at the place of the highest. Its outline is a symbol's or a speck's. */
export interface Cell extends Figure {
  readonly isSymbol: boolean;
  /** The hub of the outcrop in focus has neither: it stands for itself alone. */
  readonly square: Square<Pin> | undefined;
  readonly block: Block | undefined;
  /** The symbol that hides it, by its own ink or its fan's. */
  cover: Cell | undefined;
  /** The symbol or speck that its hidden records are counted under. */
  owner: Cell | undefined;
  /** How many of its records are drawn in fans. */
  fannedCount: number;
  /** How many records it hides. That is not yet all of them until it `isCounted`. */
  hiddenCount: number;
  isCounted: boolean;
}

export function newCell(
  pin: Pin,
  x: number,
  y: number,
  look: Look,
  square?: Square<Pin>,
  block?: Block,
): Cell {
  const { geometry, outline } = look;
  const isSymbol = look !== SPECK_LOOK;
  return {
    x,
    y,
    outline,
    pin,
    geometry,
    isSymbol,
    square,
    block,
    cover: undefined,
    owner: undefined,
    fannedCount: 0,
    hiddenCount: 0,
    isCounted: false,
  };
}

/** Its point is its middle. */
export interface Block extends Point {
  readonly column: number;
  readonly row: number;
  /** From the highest down. */
  readonly cells: Cell[];
  /** The same, row by row, with gaps. */
  readonly grid: (Cell | undefined)[];
  readonly symbols: Cell[];
  readonly count: number;
  readonly isDense: boolean;
}

/** The outcrop of the selected or just-saved record, which gets its room before anything else. */
export interface FocusedOutcrop {
  readonly hub: Cell;
  readonly fan?: Fan;
  readonly clearing: Footprint;
  /** The hub's and the fan's. */
  readonly pins: ReadonlySet<Pin>;
}

export type Ground = ReturnType<typeof createGround>;

export function isWithinDp(a: Point, b: Point, distance: number): boolean {
  const right = a.x - b.x;
  const down = a.y - b.y;
  return right * right + down * down <= distance * distance;
}

export function createGround(index: PinIndex, scale: number, focused?: FocusedOutcrop) {
  const cellBits = cellBitsAt(scale);
  const blockBits = cellBits + BLOCK_CELL_BITS;
  const blocksAround = 2 ** (WORLD_BITS - blockBits);
  const blockDp = scale / blocksAround;
  const blocksByRow = new Map<number, Map<number, Block | null>>();

  const gridIndexOf = ({ column, row }: Pin) =>
    ((column >>> cellBits) % CELLS_ACROSS) + CELLS_ACROSS * ((row >>> cellBits) % CELLS_ACROSS);

  /** The block's higher symbols are known by now, and most records lie under or against one. */
  function cellOf(square: Square<Pin>, block: Block, lap: number): Cell {
    const pin = square.top;
    const speck = newCell(pin, (pin.x + lap) * scale, pin.y * scale, SPECK_LOOK, square, block);
    speck.cover = firstTouching(speck, block.symbols);
    if (speck.cover || !isAtOwnPlace(index, pin, scale, block.symbols)) return speck;
    const symbol = newCell(pin, speck.x, speck.y, index.lookOf(pin), square, block);
    const givesWay = focused && (focused.pins.has(pin) || touches(symbol, focused.clearing));
    return givesWay ? speck : symbol;
  }

  function newBlock(column: number, row: number): Block | null {
    // East of the 180° meridian the columns count on, over the same records.
    const lap = Math.floor(column / blocksAround);
    const corner = {
      column: (column - lap * blocksAround) << blockBits,
      row: (row + blocksAround) << blockBits,
    };
    const isOnEarth = row >= -blocksAround && row < 2 * blocksAround;
    const whole = isOnEarth && squareAt(index.root, corner, blockBits);
    if (!whole) return null;

    const squares = cutInto(whole, cellBits).sort((a, b) => b.top.priority - a.top.priority);
    const block: Block = {
      x: (column + 0.5) * blockDp,
      y: (row + 0.5) * blockDp,
      column,
      row,
      cells: [],
      grid: new Array(CELLS_ACROSS ** 2),
      symbols: [],
      count: whole.count,
      isDense: squares.length >= DENSE_FROM_CELLS,
    };
    squares.forEach((square) => {
      const cell = cellOf(square, block, lap);
      block.cells.push(cell);
      block.grid[gridIndexOf(cell.pin)] = cell;
      if (cell.isSymbol) block.symbols.push(cell);
    });
    return block;
  }

  function blockAt(column: number, row: number): Block | null {
    let known = blocksByRow.get(row);
    if (!known) blocksByRow.set(row, (known = new Map()));
    let block = known.get(column);
    if (block === undefined) known.set(column, (block = newBlock(column, row)));
    return block;
  }

  /** Those that hold anything, of the blocks that reach into a box about a point. */
  function blocksNear({ x, y }: Point, across: number, down = across): Block[] {
    const found: Block[] = [];
    const first = Math.floor((x - across) / blockDp);
    for (let row = Math.floor((y - down) / blockDp); row * blockDp <= y + down; row++) {
      for (let column = first; column * blockDp <= x + across; column++) {
        const block = blockAt(column, row);
        if (block) found.push(block);
      }
    }
    return found;
  }

  /** What `listOf` gives for each block, as far as it lies within a circle, or a square. */
  function near<Item extends Point>(
    point: Point,
    distance: number,
    listOf: (block: Block) => readonly Item[],
    isSquare = false,
  ): Item[] {
    const { x, y } = point;
    const found: Item[] = [];
    const blocks = blocksNear(point, distance);
    for (let block = 0; block < blocks.length; block++) {
      const items = listOf(blocks[block]!);
      for (let at = 0; at < items.length; at++) {
        const item = items[at]!;
        const right = item.x - x;
        const down = item.y - y;
        if (right > distance || right < -distance || down > distance || down < -distance) continue;
        if (isSquare || right * right + down * down <= distance * distance) found.push(item);
      }
    }
    return found;
  }

  const symbolsOf = (block: Block) => block.symbols;

  return {
    index,
    scale,
    focused,
    blockDp,
    cellDp: blockDp / CELLS_ACROSS,
    blocksNear,
    near,
    symbolsNear: (point: Point, distance: number) => near(point, distance, symbolsOf),
    /** Cells are numbered from the world's corner. `likely` is the block to look in first. */
    cellAt(column: number, row: number, likely: Block): Cell | undefined {
      const blockColumn = column >> BLOCK_CELL_BITS;
      const blockRow = row >> BLOCK_CELL_BITS;
      const isLikely = blockColumn === likely.column && blockRow === likely.row;
      const block = isLikely ? likely : blockAt(blockColumn, blockRow);
      return block?.grid[(column & (CELLS_ACROSS - 1)) + CELLS_ACROSS * (row & (CELLS_ACROSS - 1))];
    },
    cellHolding(pin: Pin, { grid }: Block): Cell | undefined {
      const cell = grid[gridIndexOf(pin)];
      return cell && share(cell.pin, pin, cellBits) ? cell : undefined;
    },
    /** Where a pin lies that is close to a figure at its own place. */
    pointOf: (pin: Pin, { x, pin: { x: worldX } }: Figure): Point => ({
      x: x + eastOf(pin.x, worldX) * scale,
      y: pin.y * scale,
    }),
  };
}
