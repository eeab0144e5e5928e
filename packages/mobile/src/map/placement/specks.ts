/* What becomes of the records with no symbol: each is a speck, or lies under something drawn. */
import type { Point } from "../camera";
import { collectNear } from "./blocks";
import type { Block, Cell } from "./cell";
import { isWithinDp, type Ground } from "./ground";
import { FAN_REACH_DP, type Hubs } from "./outcrops";
import { firstTouching, SPECK_REACH_DP, SYMBOL_REACH_DP, type Footprint } from "./outline";
import type { Pin } from "./pins";
import { remembered } from "./remembered";
import type { Revision } from "./revision";

/** A symbol, or a part of its fan. */
interface Ink extends Footprint {
  readonly owner: Cell;
}

interface Drawn {
  readonly inks: readonly Ink[];
  /** The records that are drawn apart from their cells, each with the hub that has taken it. */
  readonly taken: readonly { readonly pin: Pin; readonly hub: Cell }[];
}

/** A block, or a quarter of a dense one. Its point is its middle. */
interface Patch extends Point {
  readonly half: number;
  readonly cells: Cell[];
  drawn: Drawn | undefined;
  specks: readonly Cell[] | undefined;
}

/** Two specks need this between their middles. */
const SPECK_PITCH_DP = 5;
/** A speck that gives way to one that has itself given way is still found within this. */
const HANDED_ON_DP = 4 * SPECK_PITCH_DP;

function patchIndexOf({ x, y, block }: Cell): number {
  return block!.isDense ? (x < block!.x ? 0 : 1) + (y < block!.y ? 0 : 2) : 0;
}

export type Specks = ReturnType<typeof createSpecks>;

export function createSpecks(ground: Ground, { fanOf, reaching }: Hubs) {
  const { blockDp, cellDp, cellsNear, isSymbol, isInCell } = ground;

  const patchesOf = remembered((block: Block): readonly Patch[] => {
    const half = blockDp / (block.isDense ? 4 : 2);
    const offsets = block.isDense ? [-half, half] : [0];
    const patches = offsets.flatMap((down) =>
      offsets.map((right): Patch => {
        const [x, y] = [block.x + right, block.y + down];
        return { x, y, half, cells: [], drawn: undefined, specks: undefined };
      }),
    );
    ground.cellsOf(block).forEach((cell) => patches[patchIndexOf(cell)]!.cells.push(cell));
    return patches;
  });
  const patchOf = (cell: Cell) => patchesOf(cell.block!)[patchIndexOf(cell)]!;

  function drawnOver(patch: Patch): Drawn {
    const inks: Ink[] = [];
    const taken: Drawn["taken"][number][] = [];
    const half = patch.half + SPECK_PITCH_DP;
    function note({ x, y, outline }: Footprint, owner: Cell): void {
      const reach = half + outline.radius;
      const right = x - patch.x;
      const down = y - patch.y;
      if (right < reach && right > -reach && down < reach && down > -reach)
        inks.push({ x, y, outline, owner });
    }
    function take(pin: Pin, hub: Cell): void {
      const { x, y } = ground.pointOf(pin, hub);
      if (pin.record && Math.abs(x - patch.x) < half && Math.abs(y - patch.y) < half)
        taken.push({ pin, hub });
    }
    reaching(patch, half).forEach((hub) => {
      note(hub, hub);
      if (hub === ground.focused?.hub) take(hub.pin, hub);
      const fan = fanOf(hub);
      fan?.footprints.forEach((part) => note(part, hub));
      fan?.figures.forEach(({ pin }) => take(pin, hub));
    });
    return { inks, taken };
  }

  function drawnAt(cell: Cell): Drawn {
    const patch = patchOf(cell);
    return (patch.drawn ??= drawnOver(patch));
  }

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
    if (close?.length === 0) cell.hiddenCount = cell.undrawnCount;
    return (cell.owner = owner);
  }

  const isSpeck = (cell: Cell) => ownerOf(cell) === cell && !cell.isSymbol;
  const specksIn = (patch: Patch) => (patch.specks ??= patch.cells.filter(isSpeck));

  /** How far from a symbol or speck the records lie that it may hide. */
  function reachOf(owner: Cell): number {
    if (!owner.isSymbol) return HANDED_ON_DP;
    let reach = owner.outline.radius;
    fanOf(owner)?.footprints.forEach(({ x, y, outline }) => {
      reach = Math.max(reach, Math.hypot(x - owner.x, y - owner.y) + outline.radius);
    });
    return reach + SPECK_PITCH_DP;
  }

  /** `least` lets it answer 0, and work out no more ground, where there are fewer records all told. */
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
    patchesOf.forget((block) => isNear(block, blockDp / 2 + ownerReach));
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
    specksBeside: (cell: Cell) => specksIn(patchOf(cell)),
    /** Those that lie no further than a distance to any side of a point. */
    specksNear(point: Point, distance: number): Cell[] {
      const found: Cell[] = [];
      for (const block of ground.blocksNear(point, distance)) {
        for (const patch of patchesOf(block)) {
          const reach = patch.half + distance;
          if (Math.abs(patch.x - point.x) <= reach && Math.abs(patch.y - point.y) <= reach)
            collectNear(found, specksIn(patch), point, distance);
        }
      }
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
