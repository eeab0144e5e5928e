/* What becomes of the records with no symbol: each is a speck, or lies under something drawn. */
import type { Point } from "../camera";
import { collectNear } from "./blocks";
import type { Cell } from "./cell";
import { isWithinDp, type Ground } from "./ground";
import type { Hubs } from "./hubs";
import { FAN_REACH_DP } from "./outcrops";
import { firstTouching, SPECK_REACH_DP, SYMBOL_REACH_DP } from "./outline";
import { createPatches, type Drawn, type Patch } from "./patches";
import type { Pin } from "./pins";
import type { Revision } from "./revision";

/** Two specks need this between their middles. */
const SPECK_PITCH_DP = 5;
/** A speck that gives way to one that has itself given way is still found within this. */
const HANDED_ON_DP = 4 * SPECK_PITCH_DP;

export type Specks = ReturnType<typeof createSpecks>;

export function createSpecks(ground: Ground, hubs: Hubs) {
  const { blockDp, cellsNear, isSymbol, isInCell } = ground;
  const patches = createPatches(ground, hubs);
  const { drawnAt } = patches;

  /** The symbol that hides a cell, by its own ink or its fan's, or that has taken its highest. */
  function coverOf(cell: Cell, { inks, taken }: Drawn): Cell | undefined {
    const hub = taken.length > 0 ? taken.find(({ pin }) => pin === cell.pin)?.hub : undefined;
    return hub ?? firstTouching(cell, inks)?.owner;
  }

  function tooCloseTo(cell: Cell): Cell[] {
    return cellsNear(cell, SPECK_PITCH_DP).filter(
      (other) => other !== cell && isWithinDp(other, cell, SPECK_PITCH_DP),
    );
  }

  const isOpen = (cell: Cell) =>
    cell.owner ? !cell.owner.isSymbol : !isSymbol(cell) && !coverOf(cell, drawnAt(cell));

  /** A cell with no cover gives way to the highest such cell that is too close. */
  function speckOver(cell: Cell, close: readonly Cell[]): Cell {
    let highest = cell;
    for (let at = 0; at < close.length; at++) {
      const other = close[at]!;
      if (other.pin.priority > highest.pin.priority && isOpen(other)) highest = other;
    }
    return highest === cell ? cell : ownerOf(highest);
  }

  function ownerOf(cell: Cell): Cell {
    if (cell.owner) return cell.owner;
    const { count } = cell;
    if (count === 1 && isSymbol(cell)) return (cell.owner = cell);
    const drawn = drawnAt(cell);
    const cover = isSymbol(cell) ? cell : coverOf(cell, drawn);
    const close = cover ? undefined : tooCloseTo(cell);
    const owner = cover ?? speckOver(cell, close!);
    cell.undrawnCount = owner === cell ? count - 1 : count;
    if (drawn.taken.length > 0)
      cell.undrawnCount -= drawn.taken.filter(({ pin }) => isInCell(pin, cell)).length;
    // With none close, nothing can be handed on to it.
    if (close?.length === 0) cell.hiddenCount = cell.undrawnCount;
    return (cell.owner = owner);
  }

  const isSpeck = (cell: Cell) => ownerOf(cell) === cell && !cell.isSymbol;
  const specksIn = (patch: Patch) => (patch.specks ??= patch.cells.filter(isSpeck));

  /** How far from a symbol or speck the records lie that it may hide. */
  function reachOf(owner: Cell): number {
    if (!owner.isSymbol) return HANDED_ON_DP;
    let reach = owner.outline.radius;
    hubs.fanOf(owner)?.footprints.forEach(({ x, y, outline }) => {
      reach = Math.max(reach, Math.hypot(x - owner.x, y - owner.y) + outline.radius);
    });
    return reach + SPECK_PITCH_DP;
  }

  /** Where fewer than `least` records lie round it, it gives 0 and works out no more ground. */
  function countUnder(owner: Cell, least = 1): number {
    if (owner.hiddenCount !== undefined) return owner.hiddenCount;
    const cells = cellsNear(owner, reachOf(owner));
    let most = owner.block ? -1 : 0;
    for (let at = 0; at < cells.length; at++) most += cells[at]!.count;
    let count = 0;
    for (let at = 0; most >= least && at < cells.length; at++) {
      const cell = cells[at]!;
      if ((cell.owner ?? ownerOf(cell)) === owner) count += cell.undrawnCount;
    }
    return (owner.hiddenCount = count);
  }

  function revise({ isNear, add }: Revision): void {
    const ownerReach = SPECK_REACH_DP + HANDED_ON_DP;
    patches.forget((block) => isNear(block, blockDp / 2 + ownerReach));
    const stale: Cell[] = [];
    for (const block of ground.knownBlocks) {
      const furthest = (block.isDense ? SYMBOL_REACH_DP : FAN_REACH_DP) + SPECK_PITCH_DP;
      if (!isNear(block, blockDp / 2 + furthest + ownerReach)) continue;
      block.cells?.forEach((cell) => {
        const mayHaveMoved = !!cell.owner && isNear(cell, ownerReach);
        if (mayHaveMoved) cell.owner = undefined;
        if (
          mayHaveMoved ||
          (cell.hiddenCount !== undefined && isNear(cell, reachOf(cell) + ownerReach))
        ) {
          cell.hiddenCount = undefined;
          stale.push(cell);
        }
      });
    }
    stale.forEach(add);
  }

  return {
    revise,
    isSpeck,
    countUnder,
    /** Those of its own patch, which are the cheapest to find. */
    specksBeside: (cell: Cell) => specksIn(patches.patchOf(cell)),
    /** Those that lie no further than a distance to any side of a point. */
    specksNear(point: Point, distance: number): Cell[] {
      const found: Cell[] = [];
      for (const patch of patches.patchesNear(point, distance))
        collectNear(found, specksIn(patch), point, distance);
      return found;
    },
    /** From the highest down. */
    pinsUnder(owner: Cell): Pin[] {
      return cellsNear(owner, reachOf(owner))
        .filter((cell) => ownerOf(cell) === owner)
        .flatMap((cell) => {
          const taken = new Set(drawnAt(cell).taken.map(({ pin }) => pin));
          return ground.pinsIn(cell).filter((pin) => pin !== owner.pin && !taken.has(pin));
        })
        .sort((a, b) => b.priority - a.priority);
    },
  };
}
