/*
 * The ground at one scale, in blocks of 16 by 16 cells, each worked out when it is first needed.
 * Points here are in dp from the world's corner, as if symbols were of medium size.
 */
import { SPECK } from "@outcrop/geology";
import { eastOf, type Point } from "../camera";
import type { Fan, Figure } from "./fan";
import { discOutline, touches, type Footprint } from "./outline";
import { cellBitsAt, isAtOwnPlace } from "./own-place";
import type { Pin, PinIndex } from "./pins";
import { cutInto, squareAt, WORLD_BITS, type Square } from "./quadtree";

const BLOCK_CELL_BITS = 4;
/** With a quarter of its cells in use, a block has no room for a fan. */
const DENSE_FROM_CELLS = 4 ** BLOCK_CELL_BITS / 4;
const SPECK_OUTLINE = discOutline(SPECK.radiusDp + SPECK.casingDp + 0.5);

/** The records of one cell, at the place of the highest. Its outline is a symbol's or a speck's. */
export interface Cell extends Figure {
  readonly isSymbol: boolean;
  /** The hub of the outcrop in focus has none: it stands for itself alone. */
  readonly square: Square<Pin> | undefined;
}

export interface Block extends Point {
  /** From the highest down. */
  readonly cells: readonly Cell[];
  readonly symbols: readonly Cell[];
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

  function blockAt(column: number, row: number): Block | null {
    // East of the 180° meridian the columns count on, over the same records.
    const lap = Math.floor(column / blocksAround);
    const corner = {
      column: (column - lap * blocksAround) << blockBits,
      row: (row + blocksAround) << blockBits,
    };
    const isOnEarth = row >= -blocksAround && row < 2 * blocksAround;
    const whole = isOnEarth && squareAt(index.root, corner, blockBits);
    if (!whole) return null;

    const symbols: Cell[] = [];
    function cellOf(square: Square<Pin>): Cell {
      const pin = square.top;
      const x = (pin.x + lap) * scale;
      const y = pin.y * scale;
      const speck = {
        x,
        y,
        outline: SPECK_OUTLINE,
        pin,
        geometry: undefined,
        isSymbol: false,
        square,
      };
      if (!isAtOwnPlace(index, pin, scale)) return speck;
      const { geometry, outline } = index.lookOf(pin);
      const symbol = { x, y, outline, pin, geometry, isSymbol: true, square };
      if (focused && (focused.pins.has(pin) || touches(symbol, focused.clearing))) return speck;
      symbols.push(symbol);
      return symbol;
    }
    const cells = cutInto(whole, cellBits)
      .sort((a, b) => b.top.priority - a.top.priority)
      .map(cellOf);
    const [x, y] = [(column + 0.5) * blockDp, (row + 0.5) * blockDp];
    return { x, y, cells, symbols, count: whole.count, isDense: cells.length >= DENSE_FROM_CELLS };
  }

  /** Those that hold anything, of the blocks that reach into a box about a point. */
  function blocksNear({ x, y }: Point, across: number, down = across): Block[] {
    const found: Block[] = [];
    const first = Math.floor((x - across) / blockDp);
    for (let row = Math.floor((y - down) / blockDp); row * blockDp <= y + down; row++) {
      let known = blocksByRow.get(row);
      if (!known) blocksByRow.set(row, (known = new Map()));
      for (let column = first; column * blockDp <= x + across; column++) {
        let block = known.get(column);
        if (block === undefined) known.set(column, (block = blockAt(column, row)));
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
    cellBits,
    blockDp,
    blocksNear,
    near,
    symbolsNear: (point: Point, distance: number) => near(point, distance, symbolsOf),
    /** Where a pin lies that is close to a figure at its own place. */
    pointOf: (pin: Pin, { x, pin: { x: worldX } }: Figure): Point => ({
      x: x + eastOf(pin.x, worldX) * scale,
      y: pin.y * scale,
    }),
  };
}
