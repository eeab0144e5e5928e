/* Small pieces of ground, each with what is drawn over it, so that a cell has little to check. */
import type { Point } from "../camera";
import type { Block, Cell } from "./cell";
import type { Ground } from "./ground";
import type { Hubs } from "./hubs";
import { SPECK_REACH_DP, type Footprint } from "./outline";
import type { Pin } from "./pins";
import { remembered } from "./remembered";

/** A symbol, or a part of its fan. */
interface Ink extends Footprint {
  readonly owner: Cell;
}

/** A record that is drawn apart from its cell. */
interface Taken {
  readonly pin: Pin;
  readonly hub: Cell;
}

export interface Drawn {
  readonly inks: readonly Ink[];
  readonly taken: readonly Taken[];
}

/** A block, or a quarter of a dense one. Its point is its middle. */
export interface Patch extends Point {
  readonly half: number;
  readonly cells: Cell[];
  drawn: Drawn | undefined;
  specks: readonly Cell[] | undefined;
}

function patchIndexOf({ x, y, block }: Cell): number {
  return block!.isDense ? (x < block!.x ? 0 : 1) + (y < block!.y ? 0 : 2) : 0;
}

export function createPatches(ground: Ground, { fanOf, reaching }: Hubs) {
  const patchesOf = remembered((block: Block): readonly Patch[] => {
    const half = ground.blockDp / (block.isDense ? 4 : 2);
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
    const taken: Taken[] = [];
    const half = patch.half + 2 * SPECK_REACH_DP;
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

  return {
    patchOf,
    forget: patchesOf.forget,
    drawnAt(cell: Cell): Drawn {
      const patch = patchOf(cell);
      return (patch.drawn ??= drawnOver(patch));
    },
    /** Those that come within a distance to any side of a point. */
    patchesNear(point: Point, distance: number): Patch[] {
      const isNear = ({ x, y, half }: Patch) =>
        Math.abs(x - point.x) <= half + distance && Math.abs(y - point.y) <= half + distance;
      return ground.blocksNear(point, distance).flatMap((block) => patchesOf(block).filter(isNear));
    },
  };
}
