/* What becomes of the records with no symbol: each is a speck, or lies under something drawn. */
import type { Block, Cell } from "./cell";
import type { Fan } from "./fan";
import { isInFocus, type Ground } from "./ground";
import { FAN_REACH_DP } from "./outcrops";
import { firstTouching, SPECK_REACH_DP, SYMBOL_REACH_DP, type Footprint } from "./outline";
import type { Pin } from "./pins";
import { itemsIn } from "./quadtree";
import { remembered } from "./remembered";
import type { Revision } from "./revision";

/** A symbol, or a part of its fan. */
interface Ink extends Footprint {
  readonly owner: Cell;
}

/** Two specks need this between their middles. */
const SPECK_PITCH_DP = 5;
/** A speck that gives way to one that has itself given way is still found within this. */
const HANDED_ON_DP = 4 * SPECK_PITCH_DP;

export type Specks = ReturnType<typeof createSpecks>;

export function createSpecks(ground: Ground, fanOf: (hub: Cell) => Fan | null) {
  const { blockDp, cellDp, cellAt } = ground;
  const half = blockDp / 2 + SPECK_PITCH_DP;

  /** What is drawn over a block, and the cell of each of its records that a fan has taken. */
  function inksOver(block: Block) {
    const { focused } = ground;
    const inks: Ink[] = [];
    const takenFrom: Cell[] = [];
    function note({ x, y, outline }: Footprint, owner: Cell): void {
      const reach = half + outline.radius;
      const right = x - block.x;
      const down = y - block.y;
      if (right < reach && right > -reach && down < reach && down > -reach)
        inks.push({ x, y, outline, owner });
    }
    function take(pin: Pin, hub: Cell): void {
      const cell = pin.record && ground.cellHolding(pin, block);
      if (!cell) return;
      takenFrom.push(cell);
      if (cell.pin === pin) cell.cover = hub;
    }
    function noteHub(hub: Cell): void {
      note(hub, hub);
      const fan = fanOf(hub);
      if (!fan) return;
      fan.footprints.forEach((part) => note(part, hub));
      fan.figures.forEach(({ pin }) => take(pin, hub));
    }
    const reach = half + (block.isDense ? SYMBOL_REACH_DP : FAN_REACH_DP);
    ground.near(block, reach, (each) => each.symbols, true).forEach(noteHub);
    if (focused && isInFocus(ground, focused.hub.pin, block)) {
      noteHub(focused.hub);
      take(focused.hub.pin, focused.hub);
    }
    return { inks, takenFrom };
  }

  /** Gives each of a block's cells its cover. A cell with none, that is no symbol, is open. */
  const coverCells = remembered((block: Block): { readonly takenFrom: readonly Cell[] } => {
    if (block.cells.every(({ isSymbol, square }) => isSymbol && square!.count === 1))
      return { takenFrom: [] };
    const { inks, takenFrom } = inksOver(block);
    block.cells.forEach((cell) => {
      if (cell.cover === undefined && !cell.isSymbol)
        cell.cover = cell.hider ?? firstTouching(cell, inks)?.owner ?? null;
    });
    return { takenFrom };
  });

  /** An open cell gives way to the highest open one that is too close. */
  function speckOver(cell: Cell): Cell {
    const { x, y } = cell;
    const firstColumn = Math.floor((x - SPECK_PITCH_DP) / cellDp);
    let highest = cell;
    for (
      let row = Math.floor((y - SPECK_PITCH_DP) / cellDp);
      row * cellDp < y + SPECK_PITCH_DP;
      row++
    ) {
      for (let column = firstColumn; column * cellDp < x + SPECK_PITCH_DP; column++) {
        const other = cellAt(column, row, cell.block!);
        if (!other || other.isSymbol || other.pin.priority <= highest.pin.priority) continue;
        const right = other.x - x;
        const down = other.y - y;
        if (right * right + down * down >= SPECK_PITCH_DP * SPECK_PITCH_DP) continue;
        coverCells(other.block!);
        if (!other.cover) highest = other;
      }
    }
    return highest === cell ? cell : speckOver(highest);
  }

  /** A block's specks, and how many of its records each symbol or speck hides. */
  const tallyOf = remembered((block: Block) => {
    const { takenFrom } = coverCells(block);
    const hidden = new Map<Cell, number>();
    const specks = block.cells.filter((cell) => {
      const owner = (cell.owner ??= cell.isSymbol ? cell : (cell.cover ?? speckOver(cell)));
      hidden.set(owner, (hidden.get(owner) ?? 0) + cell.square!.count - (owner === cell ? 1 : 0));
      return owner === cell && !cell.isSymbol;
    });
    for (const { owner } of takenFrom) hidden.set(owner!, hidden.get(owner!)! - 1);
    return { specks, hidden };
  });

  /** The blocks in which a symbol or speck may hide something. */
  function blocksUnder(owner: Cell): Block[] {
    let reach = owner.outline.radius;
    if (owner.isSymbol)
      fanOf(owner)?.footprints.forEach(({ x, y, outline }) => {
        reach = Math.max(reach, Math.hypot(x - owner.x, y - owner.y) + outline.radius);
      });
    return ground.blocksNear(owner, owner.isSymbol ? reach + SPECK_PITCH_DP : HANDED_ON_DP);
  }

  function revise({ newCells, isNear, add }: Revision): void {
    const ownerReach = SPECK_REACH_DP + HANDED_ON_DP;
    const isStale = (block: Block) => isNear(block, half + ownerReach);
    for (const { cells } of coverCells.forget(isStale).keys()) {
      cells.forEach((cell) => {
        if (!isNear(cell, ownerReach)) return;
        cell.owner = undefined;
        if (isNear(cell, SPECK_REACH_DP)) cell.cover = undefined;
      });
    }
    const tallies = tallyOf.forget(isStale);
    for (const block of new Set([...tallies.keys(), ...newCells.map((cell) => cell.block!)])) {
      const [before, now] = [tallies.get(block)?.hidden, tallyOf(block).hidden];
      const compare = (_: number, owner: Cell) => {
        if (before?.get(owner) === now.get(owner)) return;
        owner.hiddenCount = undefined;
        add(owner);
      };
      before?.forEach(compare);
      now.forEach(compare);
    }
  }

  return {
    revise,
    specksIn: (block: Block) => tallyOf(block).specks,
    countUnder: (owner: Cell): number =>
      (owner.hiddenCount ??= blocksUnder(owner).reduce(
        (sum, block) => sum + (tallyOf(block).hidden.get(owner) ?? 0),
        0,
      )),
    /** From the highest down. */
    pinsUnder(owner: Cell): Pin[] {
      const hubs = ground.symbolsNear(owner, 2 * FAN_REACH_DP);
      const drawn = new Set([
        owner.pin,
        ...hubs.flatMap((hub) => fanOf(hub)?.figures.map(({ pin }) => pin) ?? []),
      ]);
      return blocksUnder(owner)
        .filter((block) => tallyOf(block).hidden.has(owner))
        .flatMap(({ cells }) => cells.filter((cell) => cell.owner === owner))
        .flatMap(({ square }) => itemsIn(square!))
        .filter((pin) => !drawn.has(pin) && !isInFocus(ground, pin, owner))
        .sort((a, b) => b.priority - a.priority);
    },
  };
}
