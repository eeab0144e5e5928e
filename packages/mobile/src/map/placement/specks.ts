/* What becomes of the records with no symbol: each is a speck, or lies under something drawn. */
import type { Fan } from "./fan";
import type { Block, Cell, Ground } from "./ground";
import { FAN_REACH_DP } from "./outcrops";
import { firstTouching, SYMBOL_REACH_DP, type Footprint } from "./outline";
import type { Pin } from "./pins";
import { itemsIn } from "./quadtree";
import { remembered } from "./remembered";

/** A symbol, or a part of its fan. */
interface Ink extends Footprint {
  readonly owner: Cell;
}

/** Two specks need this between their middles. It is less than a cell. */
const SPECK_PITCH_DP = 5;
/** A speck that gives way to one that has itself given way is still found within this. */
const HANDED_ON_DP = 4 * SPECK_PITCH_DP;

export type Specks = ReturnType<typeof createSpecks>;

export function createSpecks(ground: Ground, fanOf: (hub: Cell) => Fan | null) {
  const { focused, blockDp, cellBits } = ground;

  /** What is drawn over a block, and the hubs that have taken records away to draw them. */
  const overlayOf = remembered((block: Block) => {
    const half = blockDp / 2 + SPECK_PITCH_DP;
    const hubs = ground
      .blocksNear(block, half + (block.isDense ? SYMBOL_REACH_DP : FAN_REACH_DP))
      .flatMap(({ symbols }) => symbols);
    const inks: Ink[] = [];
    const takenBy = new Map<Pin, Cell>();
    if (focused) hubs.push(focused.hub);
    if (focused) takenBy.set(focused.hub.pin, focused.hub);

    function note({ x, y, outline }: Footprint, owner: Cell): void {
      const reach = half + outline.radius;
      if (Math.abs(x - block.x) < reach && Math.abs(y - block.y) < reach)
        inks.push({ x, y, outline, owner });
    }
    for (let at = 0; at < hubs.length; at++) {
      const hub = hubs[at]!;
      note(hub, hub);
      const fan = fanOf(hub);
      if (!fan) continue;
      for (const part of fan.footprints) note(part, hub);
      for (const { pin } of fan.figures) takenBy.set(pin, hub);
    }
    return { inks, takenBy };
  });

  /** A cell's place among its neighbours. Cells two blocks apart share a key, but never meet. */
  const keyOf = ({ column, row }: Pin) =>
    ((column >>> cellBits) & 31) + 32 * ((row >>> cellBits) & 31);

  /** Each cell's symbol, where one stands for it or covers it. The other cells are in the open. */
  const coverOf = remembered((block: Block) => {
    if (block.count === block.symbols.length) return { owners: block.cells, open: [] };
    const { inks, takenBy } = overlayOf(block);
    const owners = block.cells.map((cell) =>
      cell.isSymbol ? cell : (takenBy.get(cell.pin) ?? firstTouching(cell, inks)?.owner),
    );
    return { owners, open: block.cells.filter((_, at) => !owners[at]) };
  });

  /** For each open cell that is too close to a higher one, the highest of those. */
  const givingWayIn = remembered((block: Block) => {
    const givesWayTo = new Map<Cell, Cell>();
    if (coverOf(block).open.length === 0) return givesWayTo;
    const half = blockDp / 2 + SPECK_PITCH_DP;
    const open = ground
      .near(block, half, (each) => coverOf(each).open, true)
      .sort((a, b) => a.x - b.x);
    for (let first = 0; first < open.length; first++) {
      const a = open[first]!;
      for (let second = first + 1; second < open.length; second++) {
        const b = open[second]!;
        const right = b.x - a.x;
        if (right >= SPECK_PITCH_DP) break;
        const down = b.y - a.y;
        if (right * right + down * down >= SPECK_PITCH_DP * SPECK_PITCH_DP) continue;
        const [low, high] = a.pin.priority < b.pin.priority ? [a, b] : [b, a];
        if (high.pin.priority > (givesWayTo.get(low) ?? low).pin.priority)
          givesWayTo.set(low, high);
      }
    }
    return givesWayTo;
  });

  function speckOver(cell: Cell, block: Block): Cell {
    const higher = givingWayIn(block).get(cell);
    if (!higher) return cell;
    return speckOver(
      higher,
      ground.blocksNear(higher, 1).find(({ cells }) => cells.includes(higher))!,
    );
  }

  /** A block's specks, and for each symbol or speck the cells and the number of records under it. */
  const tallyOf = remembered((block: Block) => {
    const specks: Cell[] = [];
    const under = new Map<Cell, { cells: Cell[]; count: number }>();
    if (block.count === block.symbols.length) return { specks, under };
    const { owners } = coverOf(block);
    const takenCounts = new Map<number, number>();
    for (const [pin, hub] of overlayOf(block).takenBy) {
      const isNear = Math.abs(hub.x - block.x) < blockDp && Math.abs(hub.y - block.y) < blockDp;
      if (isNear && pin.record) takenCounts.set(keyOf(pin), (takenCounts.get(keyOf(pin)) ?? 0) + 1);
    }
    block.cells.forEach((cell, at) => {
      const owner = owners[at] ?? speckOver(cell, block);
      if (owner === cell && !cell.isSymbol) specks.push(cell);
      const taken = takenCounts.size > 0 ? (takenCounts.get(keyOf(cell.pin)) ?? 0) : 0;
      const count = cell.square!.count - taken - (owner === cell ? 1 : 0);
      if (count === 0) return;
      const tally = under.get(owner);
      if (!tally) under.set(owner, { cells: [cell], count });
      else {
        tally.cells.push(cell);
        tally.count += count;
      }
    });
    return { specks, under };
  });

  function talliesUnder(owner: Cell) {
    const parts = (owner.isSymbol && fanOf(owner)?.footprints) || [];
    const reach = parts.reduce(
      (most, { x, y, outline }) =>
        Math.max(most, Math.hypot(x - owner.x, y - owner.y) + outline.radius),
      owner.outline.radius,
    );
    return ground
      .blocksNear(owner, reach + (owner.isSymbol ? SPECK_PITCH_DP : HANDED_ON_DP))
      .map((block) => tallyOf(block).under.get(owner));
  }

  return {
    specksIn: (block: Block) => tallyOf(block).specks,
    countUnder: (owner: Cell) =>
      talliesUnder(owner).reduce((sum, tally) => sum + (tally?.count ?? 0), 0),
    /** From the highest down. */
    pinsUnder(owner: Cell): Pin[] {
      const hubs = ground.symbolsNear(owner, 2 * FAN_REACH_DP);
      const drawn = new Set([
        owner.pin,
        ...(focused?.pins ?? []),
        ...hubs.flatMap((hub) => fanOf(hub)?.figures.map(({ pin }) => pin) ?? []),
      ]);
      return talliesUnder(owner)
        .flatMap((tally) => tally?.cells ?? [])
        .flatMap(({ square }) => itemsIn(square!))
        .filter((pin) => !drawn.has(pin))
        .sort((a, b) => b.priority - a.priority);
    },
  };
}
