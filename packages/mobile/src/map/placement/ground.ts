/*
 * The ground at one scale, in blocks of 16 by 16 cells, each worked out when it is first needed.
 * Points here are in dp from the world's corner, as if symbols were of medium size.
 */
import { eastOf, type Point } from "../camera";
import { isSameCell, newCell, SPECK_LOOK, type Block, type Cell } from "./cell";
import type { Fan, Figure } from "./fan";
import { boxOutline, firstTouching, touches, type Footprint } from "./outline";
import { cellBitsAt, dependsWithin, isAtOwnPlace } from "./own-place";
import type { Pin, PinIndex } from "./pins";
import { cutInto, gapTo, share, squareAt, WORLD_BITS, type Square } from "./quadtree";
import { isSameList, type Revision } from "./revision";

const BLOCK_CELL_BITS = 4;
const CELLS_ACROSS = 2 ** BLOCK_CELL_BITS;
/** With this many of its cells in use, a block has no room for a fan. */
const DENSE_FROM_CELLS = 32;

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

/** Another lap of the world shows the same records, but not in focus. */
export function isInFocus({ focused, scale }: Ground, pin: Pin, near: Point): boolean {
  return !!focused && focused.pins.has(pin) && isWithinDp(focused.hub, near, scale / 2);
}

export function createGround(index: PinIndex, scale: number) {
  const cellBits = cellBitsAt(scale);
  const blockBits = cellBits + BLOCK_CELL_BITS;
  const blocksAround = 2 ** (WORLD_BITS - blockBits);
  const blockDp = scale / blocksAround;
  const blockOutline = boxOutline(blockDp, blockDp);
  const blocksByRow = new Map<number, Map<number, Block>>();
  const knownBlocks: Block[] = [];
  let followedChanges = index.changes.length;

  const gridIndexOf = ({ column, row }: Pin) =>
    ((column >>> cellBits) % CELLS_ACROSS) + CELLS_ACROSS * ((row >>> cellBits) % CELLS_ACROSS);
  const footprintOf = ({ x, y }: Block): Footprint => ({ x, y, outline: blockOutline });

  const givesWay = (symbol: Cell): boolean =>
    !!ground.focused &&
    (isInFocus(ground, symbol.pin, symbol) || touches(symbol, ground.focused.clearing));

  /** The block's higher symbols are known by now, and most records lie under or against one. */
  function cellOf(square: Square<Pin>, block: Block): Cell {
    const pin = square.top;
    const speck = newCell(
      pin,
      (pin.x + block.lap) * scale,
      pin.y * scale,
      SPECK_LOOK,
      square,
      block,
    );
    speck.hider = firstTouching(speck, block.symbols);
    if (speck.hider || !hasRoom(pin, block)) return speck;
    const symbol = newCell(pin, speck.x, speck.y, index.lookOf(pin), square, block);
    block.unfocusedSymbols.push(symbol);
    return givesWay(symbol) ? speck : symbol;
  }

  function hasRoom(pin: Pin, block: Block): boolean {
    const isShown = isAtOwnPlace(index, pin, scale, block.unfocusedSymbols);
    block.dependsWithin = Math.max(block.dependsWithin, dependsWithin(pin, scale));
    return isShown;
  }

  /** Works out a block's cells. Any that comes out as it was is kept, with all that is known of it. */
  function fill(block: Block): void {
    const isOnEarth = block.row >= -blocksAround && block.row < 2 * blocksAround;
    const whole = isOnEarth && squareAt(index.root, block.corner, blockBits);
    const squares = whole ? cutInto(whole, cellBits) : [];
    const before = block.grid;
    block.grid = whole ? new Array(CELLS_ACROSS ** 2) : [];
    block.symbols = [];
    block.unfocusedSymbols = [];
    block.isDense = squares.length >= DENSE_FROM_CELLS;
    block.cells = squares
      .sort((a, b) => b.top.priority - a.top.priority)
      .map((square) => {
        const at = gridIndexOf(square.top);
        const made = cellOf(square, block);
        const cell = before[at] && isSameCell(before[at], made) ? before[at] : made;
        if (cell.isSymbol) block.symbols.push(cell);
        return (block.grid[at] = cell);
      });
  }

  function refill(block: Block, revision: Revision): void {
    const { cells, grid, isDense } = block;
    fill(block);
    const gone = cells.filter((cell) => block.grid[gridIndexOf(cell.pin)] !== cell);
    const come = block.cells.filter((cell) => grid[gridIndexOf(cell.pin)] !== cell);
    for (const cell of gone) cell.isGone = true;
    revision.newCells.push(...come);
    [...gone, ...come].forEach(revision.add);
    if (block.isDense !== isDense) revision.add(footprintOf(block));
  }

  /** Whether changes outside a block have given one of its records room, or taken it away. */
  function isUpsetBy(changes: readonly Pin[], block: Block): boolean {
    const inWorld = {
      x: block.x / scale - block.lap,
      y: block.y / scale,
      half: 0.5 / blocksAround,
    };
    if (changes.every((pin) => gapTo(inWorld, pin) > block.dependsWithin)) return false;
    const hadRoom = new Set(block.unfocusedSymbols.map(({ pin }) => pin));
    return block.cells.some(({ pin, hider }) => !hider && hasRoom(pin, block) !== hadRoom.has(pin));
  }

  function newBlock(column: number, row: number): Block {
    const lap = Math.floor(column / blocksAround);
    const block: Block = {
      x: (column + 0.5) * blockDp,
      y: (row + 0.5) * blockDp,
      column,
      row,
      corner: {
        column: (column - lap * blocksAround) << blockBits,
        row: (row + blocksAround) << blockBits,
      },
      lap,
      cells: [],
      grid: [],
      symbols: [],
      unfocusedSymbols: [],
      isDense: false,
      dependsWithin: 0,
    };
    fill(block);
    knownBlocks.push(block);
    return block;
  }

  function blockAt(column: number, row: number): Block {
    let known = blocksByRow.get(row);
    if (!known) blocksByRow.set(row, (known = new Map()));
    let block = known.get(column);
    if (!block) known.set(column, (block = newBlock(column, row)));
    return block;
  }

  /** Those that hold anything, of the blocks that reach into a box about a point. */
  function blocksNear({ x, y }: Point, across: number, down = across): Block[] {
    const found: Block[] = [];
    const first = Math.floor((x - across) / blockDp);
    for (let row = Math.floor((y - down) / blockDp); row * blockDp <= y + down; row++) {
      for (let column = first; column * blockDp <= x + across; column++) {
        const block = blockAt(column, row);
        if (block.cells.length > 0) found.push(block);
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

  const ground = {
    index,
    scale,
    focused: undefined as FocusedOutcrop | undefined,
    knownBlocks: knownBlocks as readonly Block[],
    footprintOf,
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
      return block.grid[(column & (CELLS_ACROSS - 1)) + CELLS_ACROSS * (row & (CELLS_ACROSS - 1))];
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

    /** Catches up with the records that have come and gone. */
    followIndex(revision: Revision): void {
      const changes = index.changes.slice(followedChanges);
      followedChanges = index.changes.length;
      if (changes.length === 0) return;
      for (const block of knownBlocks) {
        const inside = changes.filter((pin) => share(pin, block.corner, blockBits));
        for (const { x, y } of inside)
          revision.add({ x: (x + block.lap) * scale, y: y * scale, ...SPECK_LOOK });
        if (inside.length > 0 || isUpsetBy(changes, block)) refill(block, revision);
      }
    },

    focusOn(outcrop: FocusedOutcrop | undefined, revision: Revision): void {
      if (ground.focused) ground.focused.hub.isGone = true;
      ground.focused = outcrop;
      for (const block of knownBlocks) {
        const staying = block.unfocusedSymbols.filter((symbol) => !givesWay(symbol));
        if (!isSameList(staying, block.symbols, (a, b) => a.pin === b.pin)) refill(block, revision);
      }
    },
  };
  return ground;
}
