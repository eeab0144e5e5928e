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

/** Two specks need this between their middles. */
const SPECK_PITCH_DP = 5;
/** A speck that gives way to one that has itself given way is still found within this. */
const HANDED_ON_DP = 4 * SPECK_PITCH_DP;

export type Specks = ReturnType<typeof createSpecks>;

export function createSpecks(ground: Ground, fanOf: (hub: Cell) => Fan | null) {
  const { focused, blockDp, cellDp, cellAt } = ground;
  const half = blockDp / 2 + SPECK_PITCH_DP;

  /** What is drawn over a block. It also notes which of the block's records a fan has taken. */
  function inksOver(block: Block): Ink[] {
    const inks: Ink[] = [];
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
      cell.fannedCount++;
      if (cell.pin === pin) cell.cover = hub;
    }
    function noteHub(hub: Cell): void {
      note(hub, hub);
      const fan = fanOf(hub);
      if (!fan) return;
      fan.footprints.forEach((part) => note(part, hub));
      fan.figures.forEach(({ pin }) => take(pin, hub));
    }
    ground
      .near(
        block,
        half + (block.isDense ? SYMBOL_REACH_DP : FAN_REACH_DP),
        (each) => each.symbols,
        true,
      )
      .forEach(noteHub);
    if (focused) {
      noteHub(focused.hub);
      take(focused.hub.pin, focused.hub);
    }
    return inks;
  }

  /** The cells that no symbol stands for or covers. */
  const openCellsIn = remembered((block: Block) => {
    if (block.count === block.symbols.length) return [];
    const inks = inksOver(block);
    return block.cells.filter(
      (cell) => !cell.isSymbol && !(cell.cover ??= firstTouching(cell, inks)?.owner),
    );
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
        openCellsIn(other.block!);
        if (!other.cover) highest = other;
      }
    }
    return highest === cell ? cell : speckOver(highest);
  }

  /** It also adds each of the block's hidden records to the symbol or speck that hides it. */
  const specksIn = remembered((block: Block) => {
    openCellsIn(block);
    return block.cells.filter((cell) => {
      const owner = (cell.owner = cell.isSymbol ? cell : (cell.cover ?? speckOver(cell)));
      owner.hiddenCount += cell.square!.count - cell.fannedCount - (owner === cell ? 1 : 0);
      return owner === cell && !cell.isSymbol;
    });
  });

  /** The blocks in which a symbol or speck may hide something. */
  function blocksUnder(owner: Cell): Block[] {
    let reach = owner.outline.radius;
    if (owner.isSymbol)
      fanOf(owner)?.footprints.forEach(({ x, y, outline }) => {
        reach = Math.max(reach, Math.hypot(x - owner.x, y - owner.y) + outline.radius);
      });
    const blocks = ground.blocksNear(owner, owner.isSymbol ? reach + SPECK_PITCH_DP : HANDED_ON_DP);
    blocks.forEach(specksIn);
    return blocks;
  }

  return {
    specksIn,
    countUnder(owner: Cell): number {
      if (!owner.isCounted) blocksUnder(owner);
      owner.isCounted = true;
      return owner.hiddenCount;
    },
    /** From the highest down. */
    pinsUnder(owner: Cell): Pin[] {
      const hubs = ground.symbolsNear(owner, 2 * FAN_REACH_DP);
      const drawn = new Set([
        owner.pin,
        ...(focused?.pins ?? []),
        ...hubs.flatMap((hub) => fanOf(hub)?.figures.map(({ pin }) => pin) ?? []),
      ]);
      return blocksUnder(owner)
        .flatMap(({ cells }) => cells.filter((cell) => cell.owner === owner))
        .flatMap(({ square }) => itemsIn(square!))
        .filter((pin) => !drawn.has(pin))
        .sort((a, b) => b.priority - a.priority);
    },
  };
}
