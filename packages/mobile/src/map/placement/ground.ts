/*
 * Which cells are symbols at one scale. That is most of the work of placing, so it is found out
 * only for the cells that somebody asks about, and not for the rest of their blocks.
 */
import { eastOf, type Point } from "../camera";
import { collectNear, createBlocks } from "./blocks";
import { makeSymbol, newCell, SPECK_OUTLINE, type Block, type Cell } from "./cell";
import type { Fan, Figure } from "./fan";
import { firstTouching, touches, type Footprint } from "./outline";
import { dependsWithin, isAtOwnPlace } from "./own-place";
import type { Pin, PinIndex } from "./pins";
import { gapTo } from "./quadtree";
import { isSameList, type Revision } from "./revision";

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

function addByRank(symbols: Cell[], symbol: Cell): void {
  let at = symbols.length;
  for (; at > 0 && symbols[at - 1]!.pin.priority < symbol.pin.priority; at--)
    symbols[at] = symbols[at - 1]!;
  symbols[at] = symbol;
}

export function createGround(index: PinIndex, scale: number) {
  const { reset, isInBlock, ...blocks } = createBlocks(index, scale);
  const { blocksNear, cellsOf, knownBlocks } = blocks;
  let followedChanges = index.changes.length;

  const givesWay = (symbol: Cell): boolean =>
    !!ground.focused &&
    (isInFocus(ground, symbol.pin, symbol) || touches(symbol, ground.focused.clearing));

  /** Most records lie under or against a symbol of their block that is known by now. */
  function hasRoom(cell: Cell, block: Block): boolean {
    const { pin } = cell;
    const cover = firstTouching(cell, block.unfocusedSymbols);
    if (cover && cover.pin !== pin) return false;
    const isShown = isAtOwnPlace(index, pin, scale, block.unfocusedSymbols);
    block.dependsWithin = Math.max(block.dependsWithin, dependsWithin(pin, scale));
    return isShown;
  }

  function isSymbol(cell: Cell): boolean {
    if (cell.isSymbol !== undefined) return cell.isSymbol;
    const { pin, x, y, count, block } = cell;
    cell.isSymbol = false;
    if (!hasRoom(cell, block!)) return false;
    const symbol = makeSymbol(newCell(pin, x, y, count, block), index.lookOf(pin));
    addByRank(block!.unfocusedSymbols, symbol);
    if (!givesWay(symbol)) addByRank(block!.symbols, makeSymbol(cell, symbol));
    return cell.isSymbol;
  }

  function decideNear(block: Block, point: Point, distance: number): void {
    const waiting = (block.undecided ??= cellsOf(block));
    const near: Cell[] = [];
    collectNear(near, waiting, point, distance);
    if (near.length === 0) return;
    near.forEach(isSymbol);
    block.undecided = waiting.filter((cell) => cell.isSymbol === undefined);
  }

  function searchOf(list: "symbols" | "unfocusedSymbols", looksInDense: boolean) {
    return (point: Point, distance: number): Cell[] => {
      const found: Cell[] = [];
      const near = blocksNear(point, distance);
      for (let at = 0; at < near.length; at++) {
        const block = near[at]!;
        if (block.isDense && !looksInDense) continue;
        if (block.undecided?.length !== 0) decideNear(block, point, distance);
        collectNear(found, block[list], point, distance);
      }
      return found;
    };
  }

  /** Each finds the symbols that lie no further than a distance to any side of a point. */
  const searchesOf = (list: "symbols" | "unfocusedSymbols") => ({
    symbolsNear: searchOf(list, true),
    /** Leaves out those on dense ground, which have no fans. */
    hubsNear: searchOf(list, false),
  });

  /** Any cell that comes out as it was is kept, with all that is known of it. */
  function redo(block: Block, revision: Revision): void {
    const { cells: before, isDense } = block;
    reset(block);
    if (block.isDense !== isDense) revision.add(blocks.footprintOf(block));
    if (!before) return;
    decideNear(block, block, Infinity);
    const gone = new Map(before.map((cell) => [cell.pin, cell]));
    for (const cell of [...cellsOf(block)]) {
      const old = gone.get(cell.pin);
      if (!old || old.count !== cell.count || old.isSymbol !== cell.isSymbol) {
        revision.newCells.push(cell);
        revision.add(cell);
        continue;
      }
      gone.delete(cell.pin);
      for (const list of [cellsOf(block), block.grid ?? [], block.symbols]) {
        const at = list.indexOf(cell);
        if (at >= 0) list[at] = old;
      }
    }
    for (const cell of gone.values()) {
      cell.isGone = true;
      revision.add(cell);
    }
  }

  /** Whether changes outside a block have given one of its records room, or taken it away. */
  function isUpsetBy(changes: readonly Pin[], block: Block): boolean {
    const half = blocks.blockDp / 2 / scale;
    const inWorld = { x: block.x / scale - block.lap, y: block.y / scale, half };
    if (!block.cells || changes.every((pin) => gapTo(inWorld, pin) > block.dependsWithin))
      return false;
    const hadRoom = new Set(block.unfocusedSymbols.map(({ pin }) => pin));
    return block.cells.some(
      (cell) => cell.isSymbol !== undefined && hasRoom(cell, block) !== hadRoom.has(cell.pin),
    );
  }

  const ground = {
    ...blocks,
    ...searchesOf("symbols"),
    unfocusedSearches: searchesOf("unfocusedSymbols"),
    index,
    scale,
    isSymbol,
    focused: undefined as FocusedOutcrop | undefined,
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
        const inside = changes.filter((pin) => isInBlock(pin, block));
        for (const { x, y } of inside)
          revision.add({ x: (x + block.lap) * scale, y: y * scale, outline: SPECK_OUTLINE });
        if (inside.length > 0 || isUpsetBy(changes, block)) redo(block, revision);
      }
    },

    focusOn(outcrop: FocusedOutcrop | undefined, revision: Revision): void {
      if (ground.focused) ground.focused.hub.isGone = true;
      ground.focused = outcrop;
      for (const block of knownBlocks) {
        const staying = block.unfocusedSymbols.filter((symbol) => !givesWay(symbol));
        if (!isSameList(staying, block.symbols, (a, b) => a.pin === b.pin)) redo(block, revision);
      }
    },
  };
  return ground;
}
